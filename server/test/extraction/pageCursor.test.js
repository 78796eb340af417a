import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  claimPageIndex,
  closeCursor,
  createPageCursor,
  recordBytes,
  selectReplyPages,
} from '../../src/extraction/pdf/pageCursor.js';

const DEADLINE = 1000;

function createCursor() {
  return createPageCursor({ maxBytes: 500, deadline: DEADLINE });
}

function claimThreePages(cursor, now = 0) {
  return [1, 2, 3].map(() => claimPageIndex(cursor, { pageCount: 5, now }));
}

test('allocates each index below pageCount once', () => {
  const cursor = createCursor();

  expect([...claimThreePages(cursor), ...claimThreePages(cursor)]).toEqual([0, 1, 2, 3, 4, null]);
});

test('allocates only index 0 at the deadline', () => {
  expect(claimThreePages(createCursor(), DEADLINE)).toEqual([0, null, null]);
});

test('stops once maxBytes are recorded', () => {
  const cursor = createCursor();
  claimThreePages(cursor);

  recordBytes(cursor, 500);

  expect(claimThreePages(cursor)).toEqual([null, null, null]);
});

test('stops once it is closed', () => {
  const cursor = createCursor();
  claimThreePages(cursor);

  closeCursor(cursor);

  expect(claimThreePages(cursor)).toEqual([null, null, null]);
});

test('selects a first page that alone exceeds maxBytes', () => {
  const pages = [1, 2].map((pageNumber) => ({ pageNumber, text: 'a'.repeat(100) }));

  expect(selectReplyPages(pages, 10)).toEqual([pages[0]]);
});

test('selects consecutive pages within maxBytes', () => {
  const textLengths = fc.array(fc.nat(200), { minLength: 1 });

  fc.assert(
    fc.property(textLengths, fc.integer({ min: 250, max: 1500 }), (lengths, maxBytes) => {
      const pages = lengths.map((length, index) => ({
        pageNumber: index + 1,
        text: 'a'.repeat(length),
      }));

      const replyPages = selectReplyPages(pages, maxBytes);

      expect(replyPages).toEqual(pages.slice(0, Math.max(1, replyPages.length)));
      const json = replyPages.map((page) => JSON.stringify(page)).join('');
      expect(json.length).toBeLessThanOrEqual(maxBytes);
    }),
    { seed: 1 },
  );
});
