import { removeTerminalEscapes } from '../../content/removeTerminalEscapes';

const LINE_BREAK_PATTERN = /\r\n?|[\n\v\f\u0085\u2028\u2029]/;
/** Controls other than tab, lone surrogates, soft hyphens and byte order marks. */
const INVISIBLE_PATTERN = /(?!\t)[\p{Cc}\p{Cs}\u00AD\uFEFF]/gu;
const LONG_WHITESPACE_PATTERN = /(\s{40})\s+/g;

function normalizeLine(line) {
  return line.replace(INVISIBLE_PATTERN, '').replace(LONG_WHITESPACE_PATTERN, '$1').trimEnd();
}

/**
 * Removes the differences that editors and clipboards add to a text, and bounds every run of
 * whitespace so that no chunk is blank. It applies NFC, never NFKC, which turns `10⁶` into `106`.
 *
 * @param {string} text
 * @returns {string}
 */
export function normalizeSourceText(text) {
  return removeTerminalEscapes(text)
    .split(LINE_BREAK_PATTERN)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
}
