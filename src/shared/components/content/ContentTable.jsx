import { useContext, useMemo } from 'react';
import { View } from 'react-native';

import { HorizontalScroller } from './HorizontalScroller';
import { ContentStyleContext } from './useContentStyle';
import { measureBlocks } from '../../../core/content/layout/measureBlocks';
import { getBlocksDirection } from '../../../core/content/parseContent';
import { sumProperty } from '../../../platform/sumProperty';
import { CORNER_RADII, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';

const TEXT_SIZE_RATIO = 0.88;
/** The mean advance of a letter, in ems. */
const CHARACTER_WIDTH = 0.6;
const MAX_COLUMN_LENGTH = 24;

/** A column is at least as wide as its longest word, and shares the rest by its longest text. */
function measureColumns(rows, fontSize) {
  const columns = [];
  for (const { columnIndex, columnSpan, blocks } of rows.flat()) {
    const { textLength, maxWordLength } = measureBlocks(blocks);
    const wordWidth = Math.min(maxWordLength + 1, MAX_COLUMN_LENGTH) * CHARACTER_WIDTH * fontSize;
    for (let index = columnIndex; index < columnIndex + columnSpan; index++) {
      columns[index] = {
        width: Math.max(columns[index]?.width ?? 0, wordWidth / columnSpan + 2 * SPACING.small),
        flexGrow: Math.max(
          columns[index]?.flexGrow ?? 1,
          (textLength - maxWordLength) / columnSpan,
        ),
      };
    }
  }
  return columns;
}

function sumColumns(columns) {
  return { width: sumProperty(columns, 'width'), flexGrow: sumProperty(columns, 'flexGrow') };
}

/** @param {import('./TextBlocks').BlockProps} props */
export function ContentTable({ rows, renderBlocks }) {
  const styles = useStyleSheet(defineStyles);
  const contentStyle = useContext(ContentStyleContext);
  const fontSize = contentStyle.fontSize * TEXT_SIZE_RATIO;
  const lineHeight = contentStyle.lineHeight * TEXT_SIZE_RATIO;
  const columns = useMemo(() => measureColumns(rows, fontSize), [rows, fontSize]);
  const direction = getBlocksDirection(rows.flat().flatMap((cell) => cell.blocks));

  function renderCell({ columnIndex, columnSpan, isHeader, blocks }) {
    const size = sumColumns(columns.slice(columnIndex, columnIndex + columnSpan));
    return (
      <View key={columnIndex} style={[styles.cell, isHeader && styles.headerCell, size]}>
        {renderBlocks(blocks)}
      </View>
    );
  }

  return (
    <ContentStyleContext value={{ ...contentStyle, fontSize, lineHeight, isCentered: false }}>
      <HorizontalScroller minWidth={sumColumns(columns).width} direction={direction}>
        <View style={styles.table}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex > 0 && styles.laterRow]}>
              {cells.map(renderCell)}
              <View style={sumColumns(columns.slice(sumProperty(cells, 'columnSpan')))} />
            </View>
          ))}
        </View>
      </HorizontalScroller>
    </ContentStyleContext>
  );
}

const defineStyles = (palette) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: CORNER_RADII.small,
    borderColor: palette.outline,
  },
  row: { flexDirection: 'row' },
  laterRow: { borderTopWidth: 1, borderColor: palette.outline },
  cell: { paddingHorizontal: SPACING.small, paddingVertical: SPACING.compact },
  headerCell: { backgroundColor: palette.surfaceContainer },
});
