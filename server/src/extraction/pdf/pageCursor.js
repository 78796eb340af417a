const NEXT_PAGE_INDEX = 0;
const REMAINING_BYTES_INDEX = 1;

/**
 * Allocates consecutive page numbers to the threads that work on one reply. A thread finishes
 * every page that it claims, so their results together have no gap.
 *
 * @typedef {object} PageCursor
 * @property {Int32Array} counters In shared memory.
 * @property {number} firstPage
 * @property {number} deadline Epoch milliseconds.
 */

/**
 * @param {{ firstPage: number, maxBytes: number, deadline: number }} options
 * @returns {PageCursor}
 */
export function createPageCursor({ firstPage, maxBytes, deadline }) {
  const counters = new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
  counters[NEXT_PAGE_INDEX] = firstPage;
  counters[REMAINING_BYTES_INDEX] = maxBytes;
  return { counters, firstPage, deadline };
}

/**
 * Claims the next page. `firstPage` is allocated even past `deadline`, so that no reply is empty.
 *
 * @param {PageCursor} cursor
 * @param {{ pageCount: number, now: number }} state `now` is in epoch milliseconds.
 * @returns {number | null} `null` once `pageCount`, `maxBytes` or `deadline` is reached.
 */
export function claimPageNumber({ counters, firstPage, deadline }, { pageCount, now }) {
  const hasProgress = Atomics.load(counters, NEXT_PAGE_INDEX) > firstPage;
  const isExhausted = now >= deadline || Atomics.load(counters, REMAINING_BYTES_INDEX) <= 0;
  if (hasProgress && isExhausted) {
    return null;
  }
  const pageNumber = Atomics.add(counters, NEXT_PAGE_INDEX, 1);
  return pageNumber <= pageCount ? pageNumber : null;
}

/**
 * Deducts the size of `page` from the cursor's `maxBytes`.
 *
 * @param {PageCursor} cursor
 * @param {import('./extractPage.js').ExtractedPage} page
 */
export function recordPage({ counters }, page) {
  Atomics.sub(counters, REMAINING_BYTES_INDEX, measureJsonBytes(page));
}

/**
 * Makes the threads stop after their current page.
 *
 * @param {PageCursor} cursor
 */
export function closeCursor({ counters }) {
  Atomics.store(counters, REMAINING_BYTES_INDEX, 0);
}

/**
 * Sorts the threads' pages and drops those past `maxBytes`, except for the first.
 *
 * @param {import('./extractPage.js').ExtractedPage[]} pages
 * @param {number} maxBytes
 * @returns {import('./extractPage.js').ExtractedPage[]}
 */
export function selectReplyPages(pages, maxBytes) {
  const replyPages = [];
  let byteCount = 0;
  for (const page of pages.toSorted((left, right) => left.pageNumber - right.pageNumber)) {
    byteCount += measureJsonBytes(page);
    if (byteCount > maxBytes && replyPages.length > 0) {
      break;
    }
    replyPages.push(page);
  }
  return replyPages;
}

function measureJsonBytes(page) {
  return Buffer.byteLength(JSON.stringify(page));
}
