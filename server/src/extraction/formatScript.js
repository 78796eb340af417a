const PLAIN_CHARACTERS = '0123456789+-−–';
const NOTATIONS = {
  superscript: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻', operator: '^' },
  subscript: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋', operator: '_' },
};
const ORDINAL_SUFFIX = /^(?:st|nd|rd|th|e|er|re|ère|ème|o)$/;

/**
 * Numbers use the Unicode forms (10⁻⁷, H₂O), and anything else uses `^` or `_` (2^n, a_(t+1)).
 *
 * @param {{ position: 'baseline' | 'superscript' | 'subscript', text: string }} segment
 * @returns {string}
 */
export function formatScript({ position, text }) {
  if (position === 'baseline' || (position === 'superscript' && ORDINAL_SUFFIX.test(text))) {
    return text;
  }
  const { characters, operator } = NOTATIONS[position];
  const indexes = [...text].map((character) => PLAIN_CHARACTERS.indexOf(character));
  if (!indexes.includes(-1)) {
    return indexes.map((index) => characters[index]).join('');
  }
  // Primes, asterisks and trademark signs read correctly as they are.
  if (!/[\p{L}\p{N}]/u.test(text)) {
    return text;
  }
  return indexes.length === 1 ? `${operator}${text}` : `${operator}(${text})`;
}
