import fc from 'fast-check';

import { chunkDocumentPages, restoreChunkPages } from './chunkDocumentPages';
import { classifyHeading } from './classifyHeading';
import { createLectureNotes } from '../../../../dev/seeds/createLectureNotes';

const PROSE = createLectureNotes(900);
const createLines = (lineCount, createLine) =>
  Array.from({ length: lineCount }, (_, index) => createLine(index + 1)).join('\n');

const CONTENTS_ENTRIES = createLines(
  8,
  (number) => `${number} The next part of the cell ${number * 9}`,
);
const DOTTED_ENTRIES = createLines(
  8,
  (number) => `${number}.1 Organelles . . . . . . ${number * 9}`,
);
const INDEX_ENTRIES = createLines(
  20,
  (number) => `membrane, outer, ${number * 7}, ${number + 140}`,
);
const REFERENCE_ENTRIES = createLines(
  4,
  (number) =>
    `${number}. Author, A. B. Transport across the membranes of\nplant cells. Cell Reports ${number}, 10–19 (2019).`,
);
const LICENCE = `Copyright © 2024 University Press. All rights reserved.
This work is licensed under a Creative Commons Attribution 4.0 International License.
ISBN 978-0-00-000000-2`;

function createPages(...texts) {
  return texts.map((text, index) => ({ pageNumber: index + 1, heading: null, text }));
}

function listReasons(...texts) {
  return chunkDocumentPages(createPages(...texts)).map((chunk) => chunk.exclusionReason);
}

test.each([
  ['REFERENCES', 'references'],
  ['7. Literaturverzeichnis', 'references'],
  ['IV. Список литературы:', 'references'],
  ['参 考 文 献', 'references'],
  ['Table des matières', 'contents'],
  ['İÇİNDEKİLER', 'contents'],
  ['المحتويات', 'contents'],
  ['INDEX', 'index'],
  ['References and pointers', null],
  ['Refractive index', null],
])('the heading %j is of kind %s', (heading, expectedKind) => {
  expect(classifyHeading(heading)).toBe(expectedKind);
});

test.each([
  ['contents', `Contents\n${CONTENTS_ENTRIES}`],
  ['contents', DOTTED_ENTRIES],
  ['references', `Bibliographie\n${REFERENCE_ENTRIES}`],
  ['references', REFERENCE_ENTRIES],
  ['index', `索引\n${INDEX_ENTRIES}`],
  ['licence', LICENCE],
])('excludes a page as %s', (expectedReason, text) => {
  expect(listReasons(text)).toEqual([expectedReason]);
});

test.each([
  ['prose under the heading References', `References\n${PROSE}`],
  [
    'a table of contents by weight',
    `Contents\n${createLines(8, (number) => `Grams of nutrient in milk ${90 - number}`)}`,
  ],
  [
    'a timeline',
    createLines(8, (number) => `The assembly meets again . . . . . . ${1788 + number}`),
  ],
  ['a list of numbers without a heading', INDEX_ENTRIES],
  [
    'a literature review',
    `Literatur\n${createLines(5, () => 'Die Studie (2019) zeigt, dass Zellen sich teilen.')}`,
  ],
  [
    'a lesson on copyright',
    createLines(4, () => 'Copyright reserves reproduction, and a licence gives permission.'),
  ],
  ['a slide with a copyright footer', `${PROSE}\n© 2024 University Press. All rights reserved.`],
])('keeps %s', (_, text) => {
  expect(listReasons(text)).toEqual([null]);
});

test('keeps the text before and after references on one page', () => {
  const chunks = chunkDocumentPages(
    createPages(`${PROSE}\nReferences\n${REFERENCE_ENTRIES}\n${PROSE}`),
  );

  expect(chunks.filter((chunk) => !chunk.exclusionReason).map((chunk) => chunk.text)).toEqual([
    PROSE,
    PROSE,
  ]);
});

test('starts a paragraph at a slide that begins in lower case', () => {
  const slides = createPages(`${PROSE}\n• names help`, 'hours = 35');

  const [chunk] = chunkDocumentPages(slides, { isSlideDeck: true });

  expect(chunk.text).toContain('names help\n\nhours');
});

test('follows references onto the next page', () => {
  expect(listReasons(`References\n${REFERENCE_ENTRIES}`, REFERENCE_ENTRIES, PROSE)).toEqual([
    'references',
    null,
  ]);
});

test('excludes the end of a long index when it is chunked again', () => {
  const pages = createPages(`Index\n${INDEX_ENTRIES}`, ...Array(12).fill(INDEX_ENTRIES));
  const lastChunk = chunkDocumentPages(pages).at(-1);

  expect(chunkDocumentPages(restoreChunkPages(lastChunk, pages))).toMatchObject([
    { exclusionReason: 'index' },
  ]);
});

test('the chunks of any pages hold all their text, in order', () => {
  const block = fc.constantFrom(
    PROSE,
    'Index',
    'References',
    'x',
    INDEX_ENTRIES,
    REFERENCE_ENTRIES,
    DOTTED_ENTRIES,
    LICENCE,
  );
  const pageText = fc
    .array(block, { minLength: 1, maxLength: 4 })
    .map((blocks) => blocks.join('\n\n'));
  const joinTexts = (records) => records.map((record) => record.text.replace(/\s/g, '')).join('');

  fc.assert(
    fc.property(
      fc.array(pageText, { minLength: 1 }),
      fc.record({ isSlideDeck: fc.boolean(), hasMorePages: fc.boolean() }),
      (texts, options) => {
        const pages = createPages(...texts);

        expect(joinTexts(chunkDocumentPages(pages, options))).toBe(joinTexts(pages));
      },
    ),
  );
});
