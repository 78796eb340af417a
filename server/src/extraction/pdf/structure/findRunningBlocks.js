import { hasHeadingSize } from './findHeadings.js';

const MIN_REPEAT_COUNT = 3;
// A row of the margin is a header or footer if this fraction of the pages uses it, and this
// fraction of its lines is repeated.
const MIN_ROW_PAGE_FRACTION = 0.3;
const MIN_ROW_REPEATED_FRACTION = 0.6;
const MAX_RUNNING_LENGTH = 300;

// Western, Arabic and Persian digits. The low four bits of each code are its value.
const NUMBERS = /[0-9٠-٩۰-۹]{1,4}/g;
const LONE_WORD = /^[\s\p{P}]{0,2}(\S{1,10}?)[\s\p{P}]{0,2}$/u;

/** A number with no other text than punctuation, as in "- 12 -". */
export const LONE_NUMBER = /^[\s\p{P}]*\d{1,4}[\s\p{P}]*$/u;

/** @typedef {import('../content/groupBlocks.js').TextBlock} TextBlock */

/**
 * Finds running headers, footers and page numbers: lines in a margin that recur at one position,
 * unchanged or with a number that increases with the page or the slide.
 *
 * @param {import('../content/readPageContent.js').PageContent[][]} slides From `groupOverlays`.
 * @param {import('./measureTypography.js').Typography} typography
 * @returns {Set<TextBlock>}
 */
export function findRunningBlocks(slides, typography) {
  const lines = slides.flatMap((pages, slideIndex) =>
    pages.flatMap((page) =>
      page.blocks
        .filter((block) => mayBeRunning(block, typography))
        .map((block) => ({ block, page, slideIndex })),
    ),
  );
  const minRowLineCount = Math.max(2, MIN_ROW_PAGE_FRACTION * slides.flat().length);
  const rows = groupLines(lines, ({ block: { margin, fontSize } }) => [
    `${margin.edge} ${margin.baseline} ${fontSize}`,
  ]);
  const runningLines = [
    ...findPageNumbers(lines),
    ...rows.flatMap((row) => findRunningLines(row, minRowLineCount, typography)),
  ];
  return new Set(runningLines.map((line) => line.block));
}

function mayBeRunning(block, typography) {
  const { margin, fontSize, text } = block;
  if (!margin || text.length > MAX_RUNNING_LENGTH) {
    return false;
  }
  if (fontSize < typography.bodyFontSize || (margin.isSeparated && LONE_NUMBER.test(text))) {
    return true;
  }
  // On a slide, a line of the body's size is a title or a bullet.
  return margin.isSeparated && !typography.isSlideDeck;
}

function findRunningLines(row, minRowLineCount, typography) {
  const [{ block }] = row;
  // Large numbered lines at the top are headings, such as "Exercise 1" and "Exercise 2".
  const mayBeHeading = block.margin.edge === 'top' && hasHeadingSize(block, typography);
  const numberedGroups = mayBeHeading
    ? []
    : groupLines(row, listNumberingKeys).filter(hasDistinctTexts);
  const identicalGroups = groupLines(row, (line) => [line.block.text]).filter(
    (group) => countSlides(group) > 1,
  );
  const repeatedLines = [...new Set([...numberedGroups, ...identicalGroups].flat())];

  if (
    row.length >= minRowLineCount &&
    repeatedLines.length >= MIN_ROW_REPEATED_FRACTION * row.length
  ) {
    // The header of a one-page section is not repeated. In a footer, such a line may be a footnote.
    const isHeader = block.margin.edge === 'top' && !mayBeHeading && !typography.isSlideDeck;
    return isHeader && repeatedLines.length > MIN_REPEAT_COUNT ? row : repeatedLines;
  }
  // In any other row an unchanged line may be content, so its first occurrence stays.
  return [
    ...numberedGroups.filter((group) => group.length >= MIN_REPEAT_COUNT).flat(),
    ...identicalGroups
      .filter((group) => countSlides(group) >= MIN_REPEAT_COUNT && isOnNearbyPages(group))
      .flatMap((group) => group.filter((line) => line.slideIndex !== group[0].slideIndex)),
  ];
}

// The first page of a chapter often has its number in another position than the other pages.
function findPageNumbers(lines) {
  const numberLines = lines.filter(
    ({ block }) => block.margin.isSeparated && LONE_NUMBER.test(block.text),
  );
  const sequences = groupLines(numberLines, listNumberingKeys).filter(
    (group) => group.length >= MIN_REPEAT_COUNT && hasDistinctTexts(group),
  );
  const labelLines = lines.filter(
    ({ block, page }) =>
      block.margin.isSeparated &&
      [page.label, String(page.pageNumber)].includes(LONE_WORD.exec(block.text)?.[1]),
  );
  return [...sequences.flat(), ...labelLines];
}

// Lines share a key if they differ only in one number, by as much as their pages or slides do.
function listNumberingKeys({ block: { text }, page, slideIndex }) {
  return [...text.matchAll(NUMBERS)].flatMap(({ 0: digits, index }) => {
    const template = `${text.slice(0, index)}\n${text.slice(index + digits.length)}`;
    const number = Number(digits.replace(/./g, (digit) => digit.charCodeAt(0) & 0xf));
    return [
      `page ${number - page.pageNumber} ${template}`,
      `slide ${number - slideIndex} ${template}`,
    ];
  });
}

function groupLines(lines, listKeys) {
  const groupByKey = new Map();
  for (const line of lines) {
    for (const key of listKeys(line)) {
      const group = groupByKey.get(key) ?? [];
      group.push(line);
      groupByKey.set(key, group);
    }
  }
  return [...groupByKey.values()];
}

function hasDistinctTexts(group) {
  return group.some((line) => line.block.text !== group[0].block.text);
}

function countSlides(group) {
  return new Set(group.map((line) => line.slideIndex)).size;
}

// A header is on every page or on every second one.
function isOnNearbyPages(group) {
  return group.at(-1).slideIndex - group[0].slideIndex < 3 * countSlides(group);
}
