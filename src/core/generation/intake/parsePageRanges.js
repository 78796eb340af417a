const ARABIC_INDIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;
const DASH_PATTERN = /\s*[\p{Pd}~−ー]\s*/gu;
const SEPARATOR_PATTERN = /[\s,;、،؛]+/;
const RANGE_PATTERN = /^(\d+)(?:-(\d*))?$/;

/** @typedef {{ firstPage: number, lastPage: number }} PageRange */

function normalizeRangeText(text) {
  return (
    text
      .normalize('NFKC')
      // Both blocks of digits start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16)
      .replace(DASH_PATTERN, '-')
  );
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges.sort((first, second) => first.firstPage - second.firstPage)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.firstPage <= previousRange.lastPage + 1) {
      previousRange.lastPage = Math.max(previousRange.lastPage, range.lastPage);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/**
 * @param {string} text Such as "12-30, 45". "90-" runs to the last page.
 * @param {number} pageCount
 * @returns {{ pageRanges: PageRange[] } | { errorCode: 'invalid' | 'outOfRange' }} The ranges are
 *   ascending and neither overlap nor touch.
 */
export function parsePageRanges(text, pageCount) {
  const matches = normalizeRangeText(text)
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .map((token) => token.match(RANGE_PATTERN));
  if (matches.length === 0 || matches.includes(null)) {
    return { errorCode: 'invalid' };
  }
  const ranges = matches.map(([, firstText, lastText = firstText]) => ({
    firstPage: Number(firstText),
    lastPage: lastText === '' ? pageCount : Number(lastText),
  }));
  if (
    ranges.flatMap(Object.values).some((pageNumber) => pageNumber < 1 || pageNumber > pageCount)
  ) {
    return { errorCode: 'outOfRange' };
  }
  if (ranges.some(({ firstPage, lastPage }) => firstPage > lastPage)) {
    return { errorCode: 'invalid' };
  }
  return { pageRanges: mergeRanges(ranges) };
}

/**
 * @param {PageRange[]} pageRanges They must not overlap.
 * @returns {number}
 */
export function countRangePages(pageRanges) {
  return pageRanges.reduce((sum, { firstPage, lastPage }) => sum + lastPage - firstPage + 1, 0);
}
