import fc from 'fast-check';

import { applySelection } from './applySelection';
import { buildChapters } from './buildChapters';

function createOutline(...entries) {
  return entries.map(([title, pageNumber, level = 1]) => ({ title, pageNumber, level }));
}

function describeChapters(type, document) {
  return buildChapters({ type }, document).map(
    ({ title, firstPage, lastPage }) => `${title} ${firstPage}-${lastPage}`,
  );
}

function listPageNumbers(ranges) {
  return ranges.flatMap(({ firstPage, lastPage }) =>
    Array.from({ length: lastPage - firstPage + 1 }, (_, index) => firstPage + index),
  );
}

test('uses the top level of the outline, after an untitled front matter', () => {
  const outline = createOutline(['A', 9], ['A.1', 15, 2], ['B', 30], ['Index', 59]);

  expect(describeChapters('pdf', { outline, pageCount: 60 })).toEqual([
    'null 1-8',
    'A 9-29',
    'B 30-58',
    'Index 59-60',
  ]);
});

test('uses the chapters of a book that has parts', () => {
  const outline = createOutline(
    ['Part I', 1],
    ['A', 1, 2],
    ['B', 21, 2],
    ['Part II', 41],
    ['C', 41, 2],
  );

  expect(describeChapters('pdf', { outline, pageCount: 60 })).toEqual([
    'A 1-20',
    'B 21-40',
    'C 41-60',
  ]);
});

test('groups slides by at least six', () => {
  const outline = createOutline(...[...'ABCDEFGHIJKLM'].map((title, index) => [title, index + 1]));

  expect(describeChapters('pptx', { outline, pageCount: 13 })).toEqual(['A … F 1-6', 'G … M 7-13']);
});

test('gives title, agenda and references slides no chapter of their own', () => {
  const outline = createOutline(
    ['Lecture 3', 1],
    ['Agenda', 2],
    ['A', 3],
    ['References', 10],
    ['B', 11],
  );

  expect(describeChapters('pptx', { outline, pageCount: 20, isSlideDeck: true })).toEqual([
    'A 1-10',
    'B 11-20',
  ]);
});

test('falls back to page ranges', () => {
  expect(describeChapters('pdf', { outline: [], pageCount: 45 })).toEqual([
    'null 1-20',
    'null 21-45',
  ]);
});

test("joins a document's title to its first chapter", () => {
  const outline = createOutline(['Notes', 1], ['A', 2, 2], ['B', 3, 2]);
  const pages = [5, 2000, 2000].map((length) => ({ text: 'x'.repeat(length) }));

  expect(describeChapters('docx', { outline, pageCount: 3, pages })).toEqual(['A 1-2', 'B 3-3']);
});

describe('for any document', () => {
  const documentArbitrary = fc.integer({ min: 1, max: 120 }).chain((pageCount) => {
    const pageNumber = fc.integer({ min: 1, max: pageCount });
    const entry = fc.record({
      title: fc.constantFrom('A', 'B', 'Index'),
      level: fc.integer({ min: 1, max: 3 }),
      pageNumber,
    });
    return fc.record({
      type: fc.constantFrom('pdf', 'docx'),
      pageCount: fc.constant(pageCount),
      outline: fc
        .array(entry)
        .map((entries) => entries.sort((a, b) => a.pageNumber - b.pageNumber)),
      pages: fc.array(
        fc.nat(2000).map((length) => ({ text: 'x'.repeat(length) })),
        { maxLength: pageCount },
      ),
      pageRanges: fc.array(fc.record({ firstPage: pageNumber, lastPage: pageNumber })),
    });
  });

  test('every page is in exactly one chapter', () => {
    fc.assert(
      fc.property(documentArbitrary, (document) => {
        expect(listPageNumbers(buildChapters(document, document))).toEqual(
          listPageNumbers([{ firstPage: 1, lastPage: document.pageCount }]),
        );
      }),
    );
  });

  test('page ranges select exactly their pages', () => {
    fc.assert(
      fc.property(documentArbitrary, ({ pageRanges, ...document }) => {
        const chapters = applySelection(buildChapters(document, document), { pageRanges });

        expect(new Set(listPageNumbers(chapters.filter((chapter) => chapter.isSelected)))).toEqual(
          new Set(listPageNumbers(pageRanges)),
        );
      }),
    );
  });
});
