import { useContext } from 'react';
import { View } from 'react-native';

import { ContentText } from './ContentText';
import { HorizontalScroller } from './HorizontalScroller';
import { ContentStyleContext } from './useContentStyle';
import { WordFlow } from './WordFlow';
import { getBlocksDirection } from '../../../core/content/parseContent';
import { CORNER_RADII, GAP, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';

/**
 * @typedef {import('../../../core/content/parseContent').Block & {
 *   renderBlocks: (blocks: import('../../../core/content/parseContent').Block[]) => import('react').ReactNode,
 * }} BlockProps
 */

/** @param {BlockProps} props */
export function DisplayFormula({ spans }) {
  return <WordFlow spans={spans} direction="ltr" alignment="center" />;
}

/** @param {BlockProps} props */
export function ContentList({ items, renderBlocks }) {
  const styles = useStyleSheet(defineStyles);
  const contentStyle = useContext(ContentStyleContext);
  const direction = getBlocksDirection(items.flatMap((item) => item.blocks));
  const markerLength = items.reduce((length, { marker }) => Math.max(length, marker.length), 1);
  const markerStyle = {
    minWidth: contentStyle.fontSize * markerLength * 0.5,
    writingDirection: direction,
  };
  return (
    <ContentStyleContext value={{ ...contentStyle, isCentered: false }}>
      <View style={[styles.list, { direction }]}>
        {items.map(({ marker, blocks }, itemIndex) => (
          <View key={itemIndex} style={styles.row}>
            <ContentText style={markerStyle}>{marker}</ContentText>
            <View style={styles.body}>{renderBlocks(blocks)}</View>
          </View>
        ))}
      </View>
    </ContentStyleContext>
  );
}

/** @param {BlockProps} props */
export function QuoteBlock({ blocks, renderBlocks }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <View style={[styles.row, { direction: getBlocksDirection(blocks) }]}>
      <View style={styles.quoteBar} />
      <View style={styles.body}>{renderBlocks(blocks)}</View>
    </View>
  );
}

/** @param {BlockProps} props */
export function CodeBlock({ spans }) {
  const styles = useStyleSheet(defineStyles);
  return (
    <View style={styles.codeBox}>
      <HorizontalScroller>
        <ContentText marks={{ isCode: true }} style={styles.code}>
          {spans.map(({ text, marks }, spanIndex) => (
            <ContentText key={spanIndex} marks={marks}>
              {text}
            </ContentText>
          ))}
        </ContentText>
      </HorizontalScroller>
    </View>
  );
}

/** A horizontal line. */
export function RuleBlock() {
  return <View style={useStyleSheet(defineStyles).rule} />;
}

const defineStyles = (palette) => ({
  list: { gap: SPACING.tiny },
  row: { flexDirection: 'row', gap: SPACING.small },
  body: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  quoteBar: { width: 3, borderRadius: CORNER_RADII.pill, backgroundColor: palette.primaryMuted },
  codeBox: {
    overflow: 'hidden',
    borderRadius: CORNER_RADII.small,
    backgroundColor: palette.surfaceContainer,
  },
  code: { padding: GAP, writingDirection: 'ltr' },
  rule: { height: 1, backgroundColor: palette.outline },
});
