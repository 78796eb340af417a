import { formatScript } from './formatScript';
import { convertTexToText } from './formulas/convertTexToText';
import { parseContent } from './parseContent';

/** @typedef {import('./parseContent').ContentFormat} ContentFormat */

function formatSpan({ text, formula, reading, marks }, { isSpoken }) {
  if (formula) {
    return isSpoken ? convertTexToText(formula.tex) : text;
  }
  if (reading && !isSpoken) {
    return `${text}(${reading})`;
  }
  return marks.script ? formatScript(text, marks.script) : text;
}

function formatBlock(block, options) {
  const formatContainer = ({ blocks }) => formatBlocks(blocks, options);
  switch (block.type) {
    case 'paragraph':
    case 'formula':
    case 'code':
      return block.spans.map((span) => formatSpan(span, options)).join('');
    case 'list':
      return block.items.map((item) => `${item.marker} ${formatContainer(item)}`.trim()).join('\n');
    case 'table':
      return block.rows.map((cells) => cells.map(formatContainer).join(' | ')).join('\n');
    case 'quote':
      return formatContainer(block);
    case 'hint':
      return options.isSpoken ? '' : formatContainer(block);
    default:
      return '';
  }
}

/**
 * @param {import('./parseContent').Block[]} blocks
 * @param {{ isSpoken: boolean }} options Selects between `getSpokenText` and `getVisibleText`.
 * @returns {string}
 */
export function formatBlocks(blocks, options) {
  return blocks
    .map((block) => ({ block, text: formatBlock(block, options) }))
    .filter(({ text }) => text !== '')
    .map(({ block, text }, index) => (index > 0 && block.isAfterEmptyLine ? `\n${text}` : text))
    .join('\n');
}

/**
 * Returns all the text of an item's field without markup. Formulas keep their TeX and delimiters,
 * a ruby reading follows its base in parentheses, and hints are open.
 *
 * @param {string} text
 * @param {ContentFormat} [contentFormat]
 * @returns {string}
 */
export function getVisibleText(text, contentFormat) {
  return contentFormat === 'html'
    ? formatBlocks(parseContent(text, 'html'), { isSpoken: false })
    : text;
}

/**
 * Returns the text as it is read aloud or typed: formulas as symbols, and no readings or hints.
 *
 * @param {string} text
 * @param {ContentFormat} [contentFormat]
 * @returns {string}
 */
export function getSpokenText(text, contentFormat = 'plain') {
  return contentFormat === 'plain'
    ? text
    : formatBlocks(parseContent(text, contentFormat), { isSpoken: true });
}
