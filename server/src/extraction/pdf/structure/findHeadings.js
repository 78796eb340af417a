const MIN_HEADING_SIZE_RATIO = 1.15;
// OCR software estimates a size for each line, so body lines vary.
const MIN_SCAN_HEADING_SIZE_RATIO = 1.6;
const MAX_HEADING_LENGTH = 150;
const MAX_LEVEL = 3;
// A size that is more frequent is that of emphasized text or of labels.
const MAX_HEADINGS_PER_PAGE = 8;
const SLIDE_TITLE_AREA_FRACTION = 0.3;

const WORD = /[\p{L}\p{M}]{3}|[\p{sc=Han}\p{sc=Hang}]{2}/u;
const CHAPTER_NUMBER = /^\p{L}+ (?:\d+|[IVX]+|[A-Z])[.:]?$/u;

/**
 * @typedef {import('../content/readPageContent.js').PageContent} PageContent
 * @typedef {import('./measureTypography.js').Typography} Typography
 */

/**
 * @param {import('../content/groupBlocks.js').TextBlock} block
 * @param {Typography} typography
 * @returns {boolean}
 */
export function hasHeadingSize({ fontSize }, { bodyFontSize }) {
  return fontSize >= MIN_HEADING_SIZE_RATIO * bodyFontSize;
}

/**
 * Returns the largest text at the top of a slide, or else that of a title or section slide.
 *
 * @param {PageContent} page
 * @param {Typography} typography
 * @returns {string | undefined}
 */
export function findSlideTitle(page, typography) {
  const candidates = listShortBlocks(page.blocks)
    .filter((block) => block.fontSize >= typography.bodyFontSize)
    .sort((first, second) => second.fontSize - first.fontSize || first.top - second.top);
  const title =
    candidates.find(
      (block) =>
        block.top <= SLIDE_TITLE_AREA_FRACTION * page.height &&
        (block.margin || block.fontSize > typography.bodyFontSize),
    ) ?? candidates.find((block) => hasHeadingSize(block, typography));
  return title?.text;
}

/**
 * Lists the short blocks in the largest font sizes. Each size is a level.
 *
 * @param {PageContent[]} pages
 * @param {Typography} typography
 * @returns {import('../../normalizeOutline.js').OutlineEntry[]}
 */
export function findHeadings(pages, typography) {
  const headings = pages.flatMap((page) => listPageHeadings(page, typography));
  const pageNumbersByFontSize = new Map();
  for (const { fontSize, pageNumber } of headings) {
    const pageNumbers = pageNumbersByFontSize.get(fontSize) ?? [];
    pageNumbers.push(pageNumber);
    pageNumbersByFontSize.set(fontSize, pageNumbers);
  }

  const styles = [...pageNumbersByFontSize]
    .map(([fontSize, pageNumbers]) => ({ fontSize, pageNumbers }))
    .filter(({ pageNumbers }) => pageNumbers.length <= MAX_HEADINGS_PER_PAGE * pages.length);
  // A size that only one page has is that of the title, the authors or a figure.
  const recurringStyles = styles.filter(({ pageNumbers }) => pageNumbers[0] !== pageNumbers.at(-1));
  const fontSizes = (recurringStyles.length > 0 ? recurringStyles : styles)
    .map((style) => style.fontSize)
    .sort((first, second) => second - first)
    .slice(0, MAX_LEVEL);

  return headings
    .map(({ fontSize, ...entry }) => ({ ...entry, level: fontSizes.indexOf(fontSize) + 1 }))
    .filter((entry) => entry.level > 0);
}

function listPageHeadings(page, typography) {
  const minScanFontSize = MIN_SCAN_HEADING_SIZE_RATIO * typography.bodyFontSize;
  const blocks = page.blocks.filter((block) =>
    page.isScan ? block.fontSize >= minScanFontSize : hasHeadingSize(block, typography),
  );
  const headings = [];
  for (const { text, fontSize } of listShortBlocks(blocks)) {
    const previous = headings.at(-1);
    // "Chapter 3" above the chapter's title, which is larger.
    if (previous && previous.fontSize < fontSize && CHAPTER_NUMBER.test(previous.title)) {
      Object.assign(previous, { title: `${previous.title} ${text}`, fontSize });
    } else {
      headings.push({ title: text, pageNumber: page.pageNumber, fontSize });
    }
  }
  return headings;
}

// Each line in a margin is a block, so the lines of a wrapped title are joined again.
function listShortBlocks(blocks) {
  const mergedBlocks = [];
  for (const [index, block] of blocks.entries()) {
    if (index > 0 && isWrappedLine(block, blocks[index - 1])) {
      mergedBlocks.at(-1).text += `\n${block.text}`;
    } else {
      mergedBlocks.push({ ...block });
    }
  }
  return mergedBlocks
    .filter(({ text }) => text.length <= MAX_HEADING_LENGTH && WORD.test(text))
    .map((block) => ({ ...block, text: removeTrailingFragments(block.text) }));
}

function isWrappedLine(block, previous) {
  const lineSpacing = block.top - previous.top;
  return (
    previous.margin &&
    block.fontSize === previous.fontSize &&
    lineSpacing > 0 &&
    lineSpacing < 1.6 * block.fontSize
  );
}

function removeTrailingFragments(text) {
  const lines = text.split('\n');
  return lines.slice(0, lines.findLastIndex((line) => WORD.test(line)) + 1).join(' ');
}
