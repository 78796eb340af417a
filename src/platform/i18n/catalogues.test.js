import { CATALOGUES } from './catalogues';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const TRANSLATED_LANGUAGES = Object.keys(CATALOGUES).filter((language) => language !== 'en');

function flattenStrings(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

function getStrings(language) {
  return Object.fromEntries(flattenStrings(CATALOGUES[language].translation));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.+?}}/g))].sort();
}

const englishStrings = getStrings('en');

describe.each(TRANSLATED_LANGUAGES)('the %s catalogue', (language) => {
  const strings = getStrings(language);

  test('has the English keys, with the plural categories of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(Object.keys(strings).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders', () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      // These categories may spell the number as a word.
      const optionalCount = /_(zero|one|two)$/.test(key) ? '{{count, number}}' : '';
      const englishText = englishStrings[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
      return (
        listPlaceholders(strings[key] + optionalCount).join() !==
        listPlaceholders(englishText + optionalCount).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });
});
