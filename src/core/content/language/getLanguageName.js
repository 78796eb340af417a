import i18next from 'i18next';

import { getBaseLanguage } from '../../../platform/i18n/languageTags';

/**
 * Hermes has no `Intl.DisplayNames`, so the names are in the string catalogues.
 *
 * @param {string} languageTag
 * @returns {string} Its name in the language of the interface, or the tag if it is not listed.
 */
export function getLanguageName(languageTag) {
  const keys = [languageTag, getBaseLanguage(languageTag)].map(
    (tag) => `import.languageNames.${tag}`,
  );
  return i18next.t(keys, { defaultValue: languageTag });
}
