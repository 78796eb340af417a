import fc from 'fast-check';

import { findQuotePage, splitPagesIntoChunks } from './pagedChunks';

test('every word is attributed to the page that holds it', () => {
  const wordCounts = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 1 });
  fc.assert(
    fc.property(wordCounts, (counts) => {
      const pages = counts.map((length, pageIndex) => {
        const pageNumber = 2 * pageIndex + 1;
        const words = Array.from({ length }, (_, wordIndex) => `<${pageNumber}:${wordIndex}>`);
        return { pageNumber, text: words.join(' ') };
      });

      const misattributedWords = splitPagesIntoChunks(pages).flatMap((chunk) =>
        chunk.text
          .match(/\S+/g)
          .filter((word) => !word.startsWith(`<${findQuotePage(chunk, word)}:`)),
      );

      expect(misattributedWords).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test('a sentence that continues on the next page stays in one paragraph', () => {
  const pages = ['Cells divide by', 'mitosis.', 'Meiosis differs.'].map((text, pageIndex) => ({
    pageNumber: pageIndex + 1,
    text,
  }));

  expect(splitPagesIntoChunks(pages)[0].text).toBe('Cells divide by\nmitosis.\n\nMeiosis differs.');
});

test('a quote that is not in the chunk has no page', () => {
  const [chunk] = splitPagesIntoChunks([{ pageNumber: 1, text: 'Cells divide.' }]);

  expect(findQuotePage(chunk, 'Atoms bond.')).toBeNull();
});
