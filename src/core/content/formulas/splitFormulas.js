/** Also matches `\\`, so that the line break in `\\[2pt]` is not read as a delimiter. */
const DELIMITER_PATTERN = /\\[\\()[\]]/g;
const CLOSING_DELIMITERS = { '\\(': '\\)', '\\[': '\\]' };

/**
 * @typedef {object} TextSegment
 * @property {string} text The source, including a formula's delimiters.
 * @property {{ tex: string, isDisplay: boolean }} [formula]
 */

function listFormulaRanges(text) {
  const lastClosingIndexes = { '\\(': text.lastIndexOf('\\)'), '\\[': text.lastIndexOf('\\]') };
  const ranges = [];
  let opening = null;
  for (const { 0: delimiter, index } of text.matchAll(DELIMITER_PATTERN)) {
    if (opening && delimiter === CLOSING_DELIMITERS[opening.delimiter]) {
      ranges.push([opening.index, index + delimiter.length]);
      opening = null;
    } else if (index < lastClosingIndexes[delimiter]) {
      const isNested = opening && opening.delimiter !== delimiter;
      opening = isNested ? opening : { delimiter, index };
    }
  }
  return ranges;
}

/**
 * Splits text at its `\(…\)` and `\[…\]` formulas. Dollar signs and unpaired delimiters are text.
 *
 * @param {string} text
 * @returns {TextSegment[]} Their `text` values concatenate to the input.
 */
export function splitFormulas(text) {
  const segments = [];
  let offset = 0;
  for (const [startIndex, endIndex] of text.includes('\\') ? listFormulaRanges(text) : []) {
    const source = text.slice(startIndex, endIndex);
    segments.push(
      { text: text.slice(offset, startIndex) },
      { text: source, formula: { tex: source.slice(2, -2), isDisplay: source[1] === '[' } },
    );
    offset = endIndex;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

/**
 * @param {string} text
 * @returns {boolean}
 */
export function hasFormula(text) {
  return splitFormulas(text).some((segment) => segment.formula);
}
