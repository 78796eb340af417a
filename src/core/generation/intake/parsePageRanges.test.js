import fc from 'fast-check';

import { countRangePages, parsePageRanges } from './parsePageRanges';

const PAGE_COUNT = 100;

function listPages(pageRanges) {
  return pageRanges.flatMap(({ firstPage, lastPage }) =>
    Array.from({ length: lastPage - firstPage + 1 }, (_, index) => firstPage + index),
  );
}

test.each(['3-5, 9', '9 3 – 5', '3-4;5,9,', '３〜５、９', '٣-٥، ٩'])('parses "%s"', (text) => {
  expect(parsePageRanges(text, PAGE_COUNT).pageRanges).toEqual([
    { firstPage: 3, lastPage: 5 },
    { firstPage: 9, lastPage: 9 },
  ]);
});

test('ends an open range at the last page', () => {
  expect(parsePageRanges('90-', PAGE_COUNT).pageRanges).toEqual([{ firstPage: 90, lastPage: 100 }]);
});

test.each([
  ['', 'invalid'],
  ['iv', 'invalid'],
  ['1-2-3', 'invalid'],
  ['9-3', 'invalid'],
  ['0-3', 'outOfRange'],
  ['101-', 'outOfRange'],
])('rejects "%s" as %s', (text, errorCode) => {
  expect(parsePageRanges(text, PAGE_COUNT)).toEqual({ errorCode });
});

test('returns each typed page exactly once, in order', () => {
  const pageNumber = fc.integer({ min: 1, max: PAGE_COUNT });
  const range = fc
    .tuple(pageNumber, pageNumber)
    .map((bounds) => ({ firstPage: Math.min(...bounds), lastPage: Math.max(...bounds) }));

  fc.assert(
    fc.property(fc.array(range, { minLength: 1 }), (typedRanges) => {
      const text = typedRanges.map(({ firstPage, lastPage }) => `${firstPage}-${lastPage}`).join();
      const expectedPages = [...new Set(listPages(typedRanges))].sort((a, b) => a - b);

      const { pageRanges } = parsePageRanges(text, PAGE_COUNT);

      expect(listPages(pageRanges)).toEqual(expectedPages);
      expect(countRangePages(pageRanges)).toBe(expectedPages.length);
    }),
    { seed: 1 },
  );
});
