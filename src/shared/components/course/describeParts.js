import i18next from 'i18next';

import { hasPageNumbers } from '../../../core/generation/sourceTypes';
import { formatNumberRanges } from '../../../platform/i18n/formatNumberRanges';

const MAX_NAMED_RANGE_COUNT = 12;
const PAGE_UNITS = { photo: 'photo', pptx: 'slide' };

/** @typedef {'page' | 'slide' | 'photo' | 'section'} PartUnit */

/**
 * @param {{ type: string }} source
 * @returns {PartUnit} What the interface calls the pages of `source`.
 */
export function getPageUnit({ type }) {
  return PAGE_UNITS[type] ?? 'page';
}

/**
 * @param {PartUnit} unit
 * @param {number[]} numbers Ascending.
 * @param {number} [maxRangeCount] An ellipsis replaces the ranges beyond it.
 * @returns {string} Such as "Pages 1–3, 7".
 */
export function describePartNumbers(unit, numbers, maxRangeCount = MAX_NAMED_RANGE_COUNT) {
  return i18next.t(`courseList.part.${unit}.${numbers.length === 1 ? 'single' : 'multiple'}`, {
    numbers: formatNumberRanges(numbers, maxRangeCount),
  });
}

/**
 * @param {{ type: string }} source
 * @param {{ firstPage: number | null, lastPage: number | null }} range
 * @returns {string | null} Null if the student's file shows no page numbers.
 */
export function describePageRange(source, { firstPage, lastPage }) {
  if (firstPage === null || !hasPageNumbers(source)) {
    return null;
  }
  const numbers = Array.from({ length: lastPage - firstPage + 1 }, (_, index) => firstPage + index);
  return describePartNumbers(getPageUnit(source), numbers);
}

/**
 * @param {{ type: string }} source
 * @param {number | null} pageCount
 * @returns {string | null} Such as "13 slides"; null as for `describePageRange`.
 */
export function describePageCount(source, pageCount) {
  return pageCount && hasPageNumbers(source)
    ? i18next.t(`courseList.partCount.${getPageUnit(source)}`, { count: pageCount })
    : null;
}

/**
 * @param {{ type: string }} source
 * @param {{ chapterIndex: number, title: string | null } & Parameters<typeof describePageRange>[1]} chapter
 * @returns {{ title: string, pages: string | null }} An untitled chapter is named by its pages.
 */
export function describeChapter(source, chapter) {
  const pages = describePageRange(source, chapter);
  if (chapter.title) {
    return { title: chapter.title, pages };
  }
  const number = chapter.chapterIndex + 1;
  return { title: pages ?? i18next.t('import.chapters.untitled', { number }), pages: null };
}
