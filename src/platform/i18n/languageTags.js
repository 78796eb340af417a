const RIGHT_TO_LEFT_LANGUAGES = new Set('ar ckb dv fa he ps sd ug ur yi'.split(' '));

/** Vietnamese is listed because the heading font lacks its diacritics. */
const OTHER_NON_LATIN_LANGUAGES = new Set(
  'am be bg bn el gu hi hy ja ka kk km kn ko ky lo mk ml mn mr my ne pa ru si sr ta te tg th tt uk vi zh'.split(
    ' ',
  ),
);

/**
 * @param {string} languageTag BCP 47 tag, such as `fr-CA`.
 * @returns {string} Its primary subtag, such as `fr`.
 */
export function getBaseLanguage(languageTag) {
  return languageTag.split('-')[0].toLowerCase();
}

/**
 * @param {string} languageTag
 * @returns {'ltr' | 'rtl'}
 */
export function getWritingDirection(languageTag) {
  return RIGHT_TO_LEFT_LANGUAGES.has(getBaseLanguage(languageTag)) ? 'rtl' : 'ltr';
}

/**
 * @param {string} languageTag
 * @returns {boolean} Whether the bundled fonts lack the language's script.
 */
export function needsSystemFont(languageTag) {
  const language = getBaseLanguage(languageTag);
  return RIGHT_TO_LEFT_LANGUAGES.has(language) || OTHER_NON_LATIN_LANGUAGES.has(language);
}
