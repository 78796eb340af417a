import { useContext } from 'react';

import { ContentText } from './ContentText';
import { ContentStyleContext } from './useContentStyle';
import { WordFlow } from './WordFlow';

const LEADING_LATIN_PATTERN = /^\P{L}*[a-z]/iu;
const RIGHT_TO_LEFT_MARK = '\u200F';

/**
 * @param {{
 *   spans: import('../../../core/content/parseContent').Span[],
 *   direction: 'ltr' | 'rtl',
 *   numberOfLines?: number,
 * }} props
 */
export function Paragraph({ spans, direction, numberOfLines }) {
  const { isCentered, language, role } = useContext(ContentStyleContext);

  if (spans.some((span) => span.formula || span.reading || span.marks.script)) {
    return <WordFlow spans={spans} direction={direction} isCentered={isCentered} />;
  }
  return (
    <ContentText
      role={role}
      accessibilityLanguage={language ?? undefined}
      numberOfLines={numberOfLines}
      style={{
        direction,
        writingDirection: direction,
        textAlign: isCentered ? 'center' : undefined,
      }}
    >
      {/* Android ignores `writingDirection`, and orders a paragraph by its first letter. */}
      {direction === 'rtl' && LEADING_LATIN_PATTERN.test(spans[0].text) && RIGHT_TO_LEFT_MARK}
      {spans.map(({ text, marks }, spanIndex) => (
        <ContentText key={spanIndex} marks={marks}>
          {text}
        </ContentText>
      ))}
    </ContentText>
  );
}
