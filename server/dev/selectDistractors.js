const DISTRACTOR_COUNT = 3;

const getComparisonKey = (text) => text.toUpperCase().toLowerCase().normalize('NFC');

function matchLetterCase(text, term) {
  if (/^\P{Ll}*\p{Lu}{2}\P{Ll}*$/u.test(term)) {
    return text.toUpperCase();
  }
  const lowercaseText = text.toLowerCase();
  return /^\p{Lu}/u.test(term)
    ? lowercaseText.replace(/^./u, (letter) => letter.toUpperCase())
    : lowercaseText;
}

/**
 * Selects other terms that look like the answer: of similar length, and in its letter case.
 * Numbered variants are added if the text has too few.
 *
 * @param {import('./findClozes.js').Cloze} cloze
 * @param {import('./findClozes.js').Cloze[]} clozes
 * @returns {string[]}
 */
export function selectDistractors({ term, context }, clozes) {
  const measureDifference = ({ term: otherTerm, score }) =>
    Math.abs(otherTerm.length - term.length) +
    (matchLetterCase(otherTerm, term) === otherTerm ? 0 : 5) +
    (context.includes(otherTerm) ? 10 : 0) +
    (score > 0 ? 0 : 20);
  const otherTerms = clozes
    .map((cloze) => ({ text: cloze.term, difference: measureDifference(cloze) }))
    .sort((first, second) => first.difference - second.difference)
    .map(({ text }) => matchLetterCase(text, term));
  const variants = Array.from({ length: DISTRACTOR_COUNT }, (_, index) => `${term} ${index + 2}`);
  const termsByKey = new Map(
    [...otherTerms, ...variants].map((text) => [getComparisonKey(text), text]),
  );
  termsByKey.delete(getComparisonKey(term));
  return [...termsByKey.values()].slice(0, DISTRACTOR_COUNT);
}
