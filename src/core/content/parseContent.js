import { createBlockBuilder } from './createBlockBuilder';
import { splitFormulas } from './formulas/splitFormulas';
import { parseHtmlBlocks } from './html/parseHtmlBlocks';

/**
 * `plain` is literal text. `tex` adds formulas in `\(…\)` and `\[…\]`. `html` is the output of
 * `sanitizeHtml`, with the same formulas.
 *
 * @typedef {'plain' | 'tex' | 'html'} ContentFormat
 */

/**
 * @typedef {Partial<Record<
 *   'isBold' | 'isItalic' | 'isUnderlined' | 'isStruckThrough' | 'isCode' | 'isHighlighted' | 'isCloze',
 *   boolean
 * >> & { script?: 'sub' | 'sup', colorName?: import('./getColorName').ColorName }} Marks
 */

/**
 * @typedef {import('./formulas/splitFormulas').TextSegment & { marks: Marks, reading?: string }} Span
 *   `reading` is the ruby text above it.
 */

/** @typedef {{ columnIndex: number, columnSpan: number, isHeader: boolean, blocks: Block[] }} TableCell */

/**
 * @typedef {{ isAfterEmptyLine: boolean } & (
 *   | { type: 'paragraph', spans: Span[], direction: 'ltr' | 'rtl' }
 *   | { type: 'formula' | 'code', spans: Span[] }
 *   | { type: 'list', items: { marker: string, blocks: Block[] }[] }
 *   | { type: 'table', rows: TableCell[][] }
 *   | { type: 'quote', blocks: Block[] }
 *   | { type: 'hint', label: string, blocks: Block[] }
 *   | { type: 'image', mediaName: string, description?: string, overlayName?: string,
 *       masks: import('./html/occlusionMasks').OcclusionMask[] }
 *   | { type: 'sound', mediaName: string }
 *   | { type: 'rule' }
 * )} Block
 */

/**
 * @param {string} text
 * @param {ContentFormat} [contentFormat]
 * @returns {Block[]} Each line of text is a paragraph.
 */
export function parseContent(text, contentFormat = 'plain') {
  if (contentFormat === 'html') {
    return parseHtmlBlocks(text);
  }
  const builder = createBlockBuilder();
  for (const segment of contentFormat === 'tex' ? splitFormulas(text) : [{ text }]) {
    const lines = segment.formula ? [segment.text] : segment.text.split('\n');
    lines.forEach((line, lineIndex) => {
      if (lineIndex > 0) {
        builder.breakLine();
      }
      builder.addSegment({ ...segment, text: line }, {});
    });
  }
  return builder.listBlocks();
}

/**
 * @param {Block[]} blocks
 * @returns {Block[]} `blocks` and all the blocks inside them, in reading order.
 */
export function flattenBlocks(blocks) {
  return blocks.flatMap((block) => {
    const containers = block.items ?? block.rows?.flat() ?? [block];
    return [block, ...containers.flatMap((container) => flattenBlocks(container.blocks ?? []))];
  });
}

/**
 * @param {Block[]} blocks
 * @returns {'ltr' | 'rtl'} The direction of their first paragraph.
 */
export function getBlocksDirection(blocks) {
  return flattenBlocks(blocks).find((block) => block.direction)?.direction ?? 'ltr';
}

/**
 * @param {string} text
 * @param {ContentFormat} [contentFormat]
 * @returns {boolean} Whether it has no visible text, picture or sound.
 */
export function isContentEmpty(text, contentFormat) {
  if (contentFormat !== 'html') {
    return text.trim() === '';
  }
  return !/(^|>)\s*[^<\s]|<(img|audio) /.test(text);
}
