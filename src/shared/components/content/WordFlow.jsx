import { useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentText } from './ContentText';
import { FormulaDrawing } from './FormulaDrawing';
import { ContentStyleContext } from './useContentStyle';
import { formatBlocks } from '../../../core/content/getVisibleText';
import { splitIntoWords } from '../../../core/content/layout/splitIntoWords';

// In ems of the paragraph.
const SPACE_WIDTH = 0.24;
const READING_SIZE = 0.5;
const SCRIPT_SIZE = 0.7;
const SCRIPT_OFFSETS = { sup: -0.28, sub: 0.3 };
const MIN_READING_FONT_SIZE = 10;

function FragmentView({ fragment: { text, marks, reading, formulaPart }, direction, style }) {
  const { fontSize, lineHeight, palette } = useContext(ContentStyleContext);

  if (formulaPart) {
    return <FormulaDrawing part={formulaPart} marks={marks} style={style} />;
  }
  if (reading) {
    const readingSize = Math.max(fontSize * READING_SIZE, MIN_READING_FONT_SIZE);
    const readingStyle = {
      fontSize: readingSize,
      lineHeight: readingSize * 1.3,
      marginBottom: (fontSize - lineHeight) / 2,
      color: palette.onSurfaceVariant,
    };
    return (
      <View style={[styles.ruby, style]}>
        <ContentText style={readingStyle}>{reading}</ContentText>
        <ContentText marks={marks}>{text}</ContentText>
      </View>
    );
  }
  const writingDirection = marks.isCode ? 'ltr' : direction;
  const scriptStyle = marks.script && {
    top: fontSize * SCRIPT_OFFSETS[marks.script],
    fontSize: fontSize * SCRIPT_SIZE,
  };
  return (
    <ContentText marks={marks} style={[styles.text, { writingDirection }, scriptStyle, style]}>
      {/* Without the mark, Android puts the punctuation of a Latin word on its right. */}
      {writingDirection === 'rtl' ? `\u200F${text}` : text}
    </ContentText>
  );
}

function WordView({ word: { fragments, hasTrailingSpace }, direction, alignItems }) {
  const { fontSize } = useContext(ContentStyleContext);
  const spacing = hasTrailingSpace && {
    [direction === 'rtl' ? 'marginLeft' : 'marginRight']: fontSize * SPACE_WIDTH,
  };
  if (fragments.length === 1) {
    return <FragmentView fragment={fragments[0]} direction={direction} style={spacing} />;
  }
  const wordDirection = fragments.some(({ marks, formulaPart }) => marks.script || formulaPart)
    ? 'ltr'
    : direction;
  const flexWrap = wordDirection === direction ? 'nowrap' : 'wrap';
  return (
    <View style={[styles.word, { direction: wordDirection, alignItems, flexWrap }, spacing]}>
      {fragments.map((fragment, fragmentIndex) => (
        <FragmentView key={fragmentIndex} fragment={fragment} direction={wordDirection} />
      ))}
    </View>
  );
}

/**
 * Lays out a paragraph word by word. Native text cannot shift a span off the baseline, and a view
 * inside it neither reaches below the baseline nor makes its line taller, so formulas, scripts and
 * ruby need a wrapping row. Every item of the row is centered on a line of text, which aligns their
 * baselines; ruby is taller only above, so its rows align at the bottom.
 *
 * @param {{
 *   spans: import('../../../core/content/parseContent').Span[],
 *   direction: 'ltr' | 'rtl',
 *   alignment?: 'center' | 'right',
 * }} props
 */
export function WordFlow({ spans, direction, alignment }) {
  const { language, role } = useContext(ContentStyleContext);
  const words = useMemo(() => splitIntoWords(spans, direction), [spans, direction]);
  const alignItems = spans.some((span) => span.reading) ? 'flex-end' : 'center';

  return (
    <View
      accessible
      role={role}
      aria-label={formatBlocks([{ type: 'paragraph', spans }], { isSpoken: true })}
      accessibilityLanguage={language ?? undefined}
      style={[styles.paragraph, { direction, alignItems }, styles[alignment]]}
    >
      {words.map((word, wordIndex) => (
        <WordView key={wordIndex} word={word} direction={direction} alignItems={alignItems} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', flexWrap: 'wrap' },
  center: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
  word: { flexDirection: 'row', maxWidth: '100%' },
  text: { flexShrink: 1, maxWidth: '100%' },
  ruby: { alignItems: 'center' },
});
