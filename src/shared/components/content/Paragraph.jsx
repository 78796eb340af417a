import { useContext } from 'react';

import { ContentText } from './ContentText';
import { ContentStyleContext } from './useContentStyle';
import { WordFlow } from './WordFlow';
import { markExpressions } from '../../../core/content/layout/markExpressions';
import { getWritingDirection } from '../../../platform/i18n/languageTags';

const LEADING_LATIN_PATTERN = /^\P{L}*[a-z]/iu;
const RIGHT_TO_LEFT_MARK = '\u200F';
const WORD_PATTERN = /\p{L}{4}/u;

/** In a right-to-left course, a number, formula or abbreviation lines up with the text around it. */
function getAlignment(spans, direction, { isCentered, language }) {
  if (isCentered) {
    return 'center';
  }
  const isOpposite = direction === 'ltr' && language && getWritingDirection(language) === 'rtl';
  const hasWord = spans.some((span) => !span.formula && WORD_PATTERN.test(span.text));
  return isOpposite && !hasWord ? 'right' : undefined;
}

/**
 * @param {{
 *   spans: import('../../../core/content/parseContent').Span[],
 *   direction: 'ltr' | 'rtl',
 *   numberOfLines?: number,
 * }} props
 */
export function Paragraph({ spans, direction, numberOfLines }) {
  const contentStyle = useContext(ContentStyleContext);
  const { language, role } = contentStyle;
  const alignment = getAlignment(spans, direction, contentStyle);

  if (spans.some((span) => span.formula || span.reading || span.marks.script)) {
    return <WordFlow spans={spans} direction={direction} alignment={alignment} />;
  }
  return (
    <ContentText
      role={role}
      accessibilityLanguage={language ?? undefined}
      numberOfLines={numberOfLines}
      style={{
        direction,
        writingDirection: direction,
        textAlign: alignment,
      }}
    >
      {/* Android ignores `writingDirection`, and orders a paragraph by its first letter. */}
      {direction === 'rtl' && LEADING_LATIN_PATTERN.test(spans[0].text) && RIGHT_TO_LEFT_MARK}
      {spans.map(({ text, marks }, spanIndex) => (
        <ContentText key={spanIndex} marks={marks}>
          {direction === 'rtl' ? markExpressions(text) : text}
        </ContentText>
      ))}
    </ContentText>
  );
}
