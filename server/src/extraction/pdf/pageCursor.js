const NEXT_INDEX_SLOT = 0;
const REMAINING_BYTES_SLOT = 1;

/**
 * Allocates consecutive indexes of a page list to the threads that work on it. A thread finishes
 * every page that it claims, so their results together have no gap.
 *
 * @typedef {object} PageCursor
 * @property {Int32Array} counters In shared memory.
 * @property {number} deadline Epoch milliseconds.
 */

/**
 * @param {{ maxBytes: number, deadline: number }} options
 * @returns {PageCursor}
 */
export function createPageCursor({ maxBytes, deadline }) {
  const counters = new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
  counters[REMAINING_BYTES_SLOT] = maxBytes;
  return { counters, deadline };
}

/**
 * Claims the next index. Index 0 is allocated even past `deadline`, so that no reply is empty.
 *
 * @param {PageCursor} cursor
 * @param {{ pageCount: number, now: number }} state `now` is in epoch milliseconds.
 * @returns {number | null} `null` once `pageCount`, `maxBytes` or `deadline` is reached.
 */
export function claimPageIndex({ counters, deadline }, { pageCount, now }) {
  const hasProgress = Atomics.load(counters, NEXT_INDEX_SLOT) > 0;
  const isExhausted = now >= deadline || Atomics.load(counters, REMAINING_BYTES_SLOT) <= 0;
  if (hasProgress && isExhausted) {
    return null;
  }
  const index = Atomics.add(counters, NEXT_INDEX_SLOT, 1);
  return index < pageCount ? index : null;
}

/**
 * Deducts `byteCount` from the cursor's `maxBytes`.
 *
 * @param {PageCursor} cursor
 * @param {number} byteCount
 */
export function recordBytes({ counters }, byteCount) {
  Atomics.sub(counters, REMAINING_BYTES_SLOT, byteCount);
}

/**
 * Makes the threads stop after their current page.
 *
 * @param {PageCursor} cursor
 */
export function closeCursor({ counters }) {
  Atomics.store(counters, REMAINING_BYTES_SLOT, 0);
}

/**
 * Drops the pages past `maxBytes` of JSON, except for the first.
 *
 * @param {import('./extractPdfPages.js').ExtractedPage[]} pages In order.
 * @param {number} maxBytes
 * @returns {import('./extractPdfPages.js').ExtractedPage[]}
 */
export function selectReplyPages(pages, maxBytes) {
  const replyPages = [];
  let byteCount = 0;
  for (const page of pages) {
    byteCount += Buffer.byteLength(JSON.stringify(page));
    if (byteCount > maxBytes && replyPages.length > 0) {
      break;
    }
    replyPages.push(page);
  }
  return replyPages;
}
