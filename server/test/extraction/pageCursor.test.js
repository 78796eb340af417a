import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  claimPageNumber,
  closeCursor,
  createPageCursor,
  recordPage,
  selectReplyPages,
} from '../../src/extraction/pdf/pageCursor.js';

const DEADLINE = 1000;

function createCursor(options) {
  return createPageCursor({ firstPage: 1, maxBytes: 500, deadline: DEADLINE, ...options });
}

function claimThreePages(cursor, now = 0) {
  return [1, 2, 3].map(() => claimPageNumber(cursor, { pageCount: 5, now }));
}

test('allocates each page from firstPage to pageCount once', () => {
  expect(claimThreePages(createCursor({ firstPage: 4 }))).toEqual([4, 5, null]);
});

test('allocates only firstPage at the deadline', () => {
  expect(claimThreePages(createCursor(), DEADLINE)).toEqual([1, null, null]);
});

test('stops once maxBytes are recorded', () => {
  const cursor = createCursor();
  claimThreePages(cursor);

  recordPage(cursor, { pageNumber: 1, text: 'é'.repeat(250) });

  expect(claimThreePages(cursor)).toEqual([null, null, null]);
});

test('stops once it is closed', () => {
  const cursor = createCursor();
  claimThreePages(cursor);

  closeCursor(cursor);

  expect(claimThreePages(cursor)).toEqual([null, null, null]);
});

test('selects a first page that alone exceeds maxBytes', () => {
  const pages = [2, 1].map((pageNumber) => ({ pageNumber, text: 'a'.repeat(100) }));

  expect(selectReplyPages(pages, 10)).toEqual([pages[1]]);
});

test('selects consecutive pages within maxBytes', () => {
  const textLengths = fc.array(fc.nat(200), { minLength: 1 });

  fc.assert(
    fc.property(textLengths, fc.integer({ min: 250, max: 1500 }), (lengths, maxBytes) => {
      const pages = lengths.map((length, index) => ({
        pageNumber: index + 1,
        text: 'a'.repeat(length),
      }));

      const replyPages = selectReplyPages(pages.toReversed(), maxBytes);

      expect(replyPages).toEqual(pages.slice(0, Math.max(1, replyPages.length)));
      const json = replyPages.map((page) => JSON.stringify(page)).join('');
      expect(json.length).toBeLessThanOrEqual(maxBytes);
    }),
    { seed: 1 },
  );
});
