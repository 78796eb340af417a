import { escapeHtml } from './escapeHtml';
import { splitFormulas } from '../formulas/splitFormulas';

/**
 * @param {string} html In which line breaks and repeated spaces are significant.
 * @returns {string} HTML that shows them.
 */
export function preserveWhitespace(html) {
  return html
    .replace(/(?<=\n) +| {2,}/g, (spaces) => '\u00A0'.repeat(spaces.length))
    .replace(/\r?\n/g, '<br>');
}

/**
 * @param {string} text
 * @param {import('../parseContent').ContentFormat} contentFormat
 * @returns {string} HTML with the same text, formulas, line breaks and indentation.
 */
export function convertToHtml(text, contentFormat) {
  if (contentFormat === 'html') {
    return text;
  }
  return splitFormulas(escapeHtml(text))
    .map((segment) => (segment.formula ? segment.text : preserveWhitespace(segment.text)))
    .join('');
}
