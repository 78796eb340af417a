import i18next from 'i18next';

import { foldSearchText } from '../foldSearchText';
import { getLanguageName } from './getLanguageName';
import { NATIVE_LANGUAGE_NAMES } from './nativeLanguageNames';

/**
 * @param {string} query Matched against both names, ignoring case and accents.
 * @param {string[]} preferredTags These come first; each group is in alphabetical order.
 * @returns {{ tag: string, name: string, nativeName: string }[]}
 */
export function searchLanguages(query, preferredTags) {
  const foldedQuery = foldSearchText(query);
  const collator = new Intl.Collator(i18next.language);
  const getRank = ({ tag }) => (preferredTags.includes(tag) ? 0 : 1);
  return Object.entries(NATIVE_LANGUAGE_NAMES)
    .map(([tag, nativeName]) => ({ tag, name: getLanguageName(tag), nativeName }))
    .filter(({ name, nativeName }) =>
      foldSearchText(`${name}\n${nativeName}`).includes(foldedQuery),
    )
    .sort(
      (left, right) => getRank(left) - getRank(right) || collator.compare(left.name, right.name),
    );
}
