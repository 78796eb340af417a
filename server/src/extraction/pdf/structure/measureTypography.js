// 12 points on a slide of 540. A landscape study sheet or table has a smaller font.
const MIN_SLIDE_FONT_FRACTION = 1 / 46;
// Two book pages side by side have more characters.
const MAX_MEAN_SLIDE_LENGTH = 1500;

/**
 * @typedef {object} Typography
 * @property {number} bodyFontSize The size of most characters.
 * @property {boolean} isSlideDeck
 */

/**
 * @param {import('../content/readPageContent.js').PageContent[]} pages
 * @returns {Typography}
 */
export function measureTypography(pages) {
  const lengthByFontSize = new Map();
  for (const { fontSize, text } of pages.flatMap(listBodyBlocks)) {
    lengthByFontSize.set(fontSize, (lengthByFontSize.get(fontSize) ?? 0) + text.length);
  }
  const [bodyFontSize = 0] = [...lengthByFontSize.keys()].sort(
    (first, second) => lengthByFontSize.get(second) - lengthByFontSize.get(first),
  );

  const textPages = pages.filter((page) => page.blocks.length > 0);
  const totalLength = [...lengthByFontSize.values()].reduce((total, length) => total + length, 0);
  const isSlideDeck =
    2 * textPages.filter(hasSlideFormat).length > textPages.length &&
    totalLength <= MAX_MEAN_SLIDE_LENGTH * textPages.length;
  return { bodyFontSize, isSlideDeck };
}

function listBodyBlocks({ blocks }) {
  return blocks.filter((block) => !block.margin);
}

function hasSlideFormat({ width, height, blocks }) {
  const sumLengths = (list) => list.reduce((total, block) => total + block.text.length, 0);
  const largeBlocks = blocks.filter((block) => block.fontSize >= MIN_SLIDE_FONT_FRACTION * height);
  return width > height && 3 * sumLengths(largeBlocks) >= sumLengths(blocks);
}
