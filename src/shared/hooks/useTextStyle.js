import { useAppLanguage } from './useAppLanguage';
import { useSystemFontFamily } from './useSystemFontFamily';
import { getTextDirection } from '../../core/content/getTextDirection';
import { getWritingDirection, needsSystemFont } from '../../platform/i18n/languageTags';
import { getFontStyle } from '../theme/textVariants';

/** A text field can hold a whole document, of which the start is enough. */
const MAX_SAMPLE_LENGTH = 500;

/**
 * Returns the font and direction for text in `language`.
 *
 * @param {import('../theme/textVariants').TextVariant} variant
 * @param {string | null} [language] BCP 47 tag of course text; undefined for interface text.
 * @param {unknown} [content] If it is course text, its own characters decide the direction.
 * @returns {import('react-native').TextStyle}
 */
export function useTextStyle(variant, language, content) {
  const appLanguage = useAppLanguage();
  const languageTag = language ?? appLanguage;
  const isCourseText = language !== undefined && typeof content === 'string';
  const sample = isCourseText ? content.slice(0, MAX_SAMPLE_LENGTH) : '';
  const fontFamily = useSystemFontFamily(language, sample);
  const direction = sample ? getTextDirection(sample) : getWritingDirection(languageTag);
  // iOS orders a paragraph by `writingDirection`; Android aligns it by the layout `direction`.
  return {
    ...getFontStyle(variant, Boolean(fontFamily) || needsSystemFont(languageTag)),
    ...(fontFamily && { fontFamily }),
    direction,
    writingDirection: direction,
  };
}
