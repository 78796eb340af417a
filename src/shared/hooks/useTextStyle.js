import { useTranslation } from 'react-i18next';

import { getWritingDirection, needsSystemFont } from '../../platform/i18n/languageTags';
import { getFontStyle } from '../theme/textVariants';

/**
 * Returns the font and direction for text in `language`.
 *
 * @param {import('../theme/textVariants').TextVariant} variant
 * @param {string | null} [language] BCP 47 tag; defaults to the language of the interface.
 * @returns {import('react-native').TextStyle}
 */
export function useTextStyle(variant, language) {
  const { i18n } = useTranslation();
  const languageTag = language ?? i18n.language;
  const direction = getWritingDirection(languageTag);
  // iOS orders a paragraph by `writingDirection`; Android aligns it by the layout `direction`.
  return {
    ...getFontStyle(variant, needsSystemFont(languageTag)),
    direction,
    writingDirection: direction,
  };
}
