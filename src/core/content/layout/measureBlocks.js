import { formatBlocks } from '../getVisibleText';

const WIDE_CHARACTER_PATTERN = /[\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFF60]/g;

/**
 * Estimates the size of text in Latin characters. A Chinese, Japanese or Korean character counts as
 * two, and a line can break after it.
 *
 * @param {import('../parseContent').Block[]} blocks
 * @returns {{ textLength: number, maxWordLength: number }}
 */
export function measureBlocks(blocks) {
  const text = formatBlocks(blocks, { isSpoken: true }).replace(WIDE_CHARACTER_PATTERN, 'x ');
  const maxWordLength = text.split(/\s/).reduce((length, word) => Math.max(length, word.length), 0);
  return { textLength: text.length, maxWordLength };
}
