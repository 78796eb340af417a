import { hasPageNumbers } from '../sourceTypes';
import { classifyHeading } from '../text/classifyHeading';

const MIN_CHAPTER_COUNT = 3;
/** A longer mean marks a level of parts or volumes, whose chapters are one level down. */
const MAX_MEAN_CHAPTER_PAGES = 80;
/** Each chapter is chunked separately, so a shorter one would get too many items for its text. */
const MIN_CHAPTER_PAGES = 6;
const MIN_CHAPTER_LENGTH = 1500;
/** Up to this length, the text under a heading only introduces the next heading. */
const MAX_INTRODUCTION_LENGTH = 200;
const MAX_INTRODUCTION_SLIDES = 2;
const PAGES_PER_RANGE = 20;

/** @typedef {{ title: string, level: number, pageNumber: number }} OutlineEntry */
/** @typedef {{ title: string | null, firstPage: number, lastPage: number }} ChapterRange */

/**
 * @param {{ title: string | null }} chapter
 * @returns {boolean} Whether its title names a licence, contents, references or an index.
 */
export function hasLittleToLearn({ title }) {
  return classifyHeading(title) !== null;
}

/** Keeps one entry per page: the first of the deepest level, so a chapter and not its part. */
function listEntriesToLevel(outline, level) {
  const entriesByPage = new Map();
  for (const entry of outline.filter((candidate) => candidate.level <= level)) {
    if (entry.level > (entriesByPage.get(entry.pageNumber)?.level ?? 0)) {
      entriesByPage.set(entry.pageNumber, entry);
    }
  }
  return [...entriesByPage.values()];
}

function selectChapterEntries(outline, pageCount) {
  const levels = [...new Set(outline.map((entry) => entry.level))].sort((a, b) => a - b);
  const candidates = levels.map((level) => listEntriesToLevel(outline, level));
  const minCount = Math.max(MIN_CHAPTER_COUNT, pageCount / MAX_MEAN_CHAPTER_PAGES);
  return candidates.find((entries) => entries.length >= minCount) ?? candidates.at(-1) ?? [];
}

function listPageRangeEntries(pageCount) {
  const rangeCount = Math.max(1, Math.round(pageCount / PAGES_PER_RANGE));
  return Array.from({ length: rangeCount }, (_, rangeIndex) => ({
    title: null,
    pageNumber: rangeIndex * PAGES_PER_RANGE + 1,
  }));
}

function convertToRanges(entries, pageCount) {
  const starts =
    entries[0]?.pageNumber === 1 ? entries : [{ title: null, pageNumber: 1 }, ...entries];
  return starts.map(({ title, pageNumber }, index) => ({
    title,
    firstPage: pageNumber,
    lastPage: (starts[index + 1]?.pageNumber ?? pageCount + 1) - 1,
  }));
}

function joinRanges(ranges) {
  const titles = ranges.map((range) => range.title).filter(Boolean);
  return {
    title: [...new Set([titles[0], titles.at(-1)])].join(' … ') || null,
    firstPage: ranges[0].firstPage,
    lastPage: ranges.at(-1).lastPage,
  };
}

function mergeShortRanges(ranges, isShort) {
  const canMerge = (range) => isShort(range) && !hasLittleToLearn(range);
  const groups = [];
  for (const range of ranges) {
    const group = groups.at(-1);
    if (group && canMerge(range) && canMerge(joinRanges(group))) {
      group.push(range);
    } else {
      groups.push([range]);
    }
  }
  const [previousGroup, lastGroup] = groups.slice(-2).map(joinRanges);
  if (lastGroup && canMerge(lastGroup) && !hasLittleToLearn(previousGroup)) {
    groups.push(groups.splice(-2).flat());
  }
  return groups.map(joinRanges);
}

/** Removes the ranges that `isKept` refuses, apart from the last. Their pages join the next range. */
function joinIntroductions(ranges, isKept) {
  const keptRanges = ranges.filter((range) => range === ranges.at(-1) || isKept(range));
  return keptRanges.map((range, index) => ({
    ...range,
    firstPage: (keptRanges[index - 1]?.lastPage ?? 0) + 1,
  }));
}

/** A title, agenda or references slide is too short to be a chapter. */
function buildPagedChapters({ outline, pageCount, isSlideDeck }) {
  if (pageCount < 2 * MIN_CHAPTER_PAGES) {
    return convertToRanges([], pageCount);
  }
  const entries = selectChapterEntries(
    outline.filter((entry) => !(isSlideDeck && hasLittleToLearn(entry))),
    pageCount,
  );
  const ranges = convertToRanges(
    entries.length > 1 ? entries : listPageRangeEntries(pageCount),
    pageCount,
  );
  return mergeShortRanges(
    joinIntroductions(ranges, ({ lastPage }) => !isSlideDeck || lastPage > MAX_INTRODUCTION_SLIDES),
    ({ firstPage, lastPage }) => lastPage - firstPage + 1 < MIN_CHAPTER_PAGES,
  );
}

/** An untitled or very short range joins the next one, because no page number could name it. */
function buildHeadingChapters({ outline, pageCount, pages }) {
  const textOffsets = [0];
  pages.forEach((page) => textOffsets.push(textOffsets.at(-1) + page.text.length));
  const measureLength = ({ firstPage, lastPage }) =>
    lastPage <= pages.length ? textOffsets[lastPage] - textOffsets[firstPage - 1] : Infinity;

  const ranges = convertToRanges(selectChapterEntries(outline, pageCount), pageCount);
  return mergeShortRanges(
    joinIntroductions(
      ranges,
      (range) => range.title && measureLength(range) > MAX_INTRODUCTION_LENGTH,
    ),
    (range) => measureLength(range) < MIN_CHAPTER_LENGTH,
  );
}

/**
 * Divides a document by its outline, else, if it has page numbers, into ranges of about 20 pages.
 *
 * @param {{ type: string }} source
 * @param {{ outline: OutlineEntry[], pageCount: number, pages: { text: string }[], isSlideDeck?: boolean }} document
 *   `outline` is in page order, and `pages` are the first pages.
 * @returns {ChapterRange[]} Every page is in exactly one.
 */
export function buildChapters(source, document) {
  return hasPageNumbers(source) ? buildPagedChapters(document) : buildHeadingChapters(document);
}

/**
 * @param {OutlineEntry[]} outline In page order.
 * @param {number} pageNumber
 * @returns {string | null} The title of the first entry on the page, else of the last before it.
 */
export function findPageHeading(outline, pageNumber) {
  const entry =
    outline.find((candidate) => candidate.pageNumber === pageNumber) ??
    outline.findLast((candidate) => candidate.pageNumber < pageNumber);
  return entry?.title ?? null;
}
