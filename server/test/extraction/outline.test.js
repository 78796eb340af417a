import fc from 'fast-check';
import { PDFHexString, PDFName } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../src/contract.js';
import { normalizeOutline } from '../../src/extraction/normalizeOutline.js';
import { expectToMatchContract } from '../support/assertions.js';
import { createSlide } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT, FRENCH_TEXT, GERMAN_TEXT } from './fixtures/sampleTexts.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

const { extractPdf } = startPdfExtraction();

function createSectionPage(heading, size, bodyText) {
  return (page) => {
    page.drawText(heading, { x: 72, y: 680, size });
    page.drawText(bodyText, { x: 72, y: 600, size: 11, lineHeight: 14 });
  };
}

const SECTION_PAGES = [
  createSectionPage('Cells', 20, ENGLISH_TEXT),
  createSectionPage('The nucleus', 14, FRENCH_TEXT),
  createSectionPage('Tissues', 20, GERMAN_TEXT),
  createSectionPage('Muscle', 14, ENGLISH_TEXT),
];

// Returns the reference of the first bookmark. With `isCyclic`, the last one links back to it.
function registerBookmarks(document, bookmarks, isCyclic) {
  const { context } = document;
  const references = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, pageNumber, children = [] }, index) => {
    const bookmark = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: pageNumber && [document.getPage(pageNumber - 1).ref, 'Fit'],
      First: registerBookmarks(document, children),
      Next: references[isCyclic ? (index + 1) % references.length : index + 1],
    });
    context.assign(references[index], bookmark);
  });
  return references[0];
}

async function extractOutline(pages, bookmarks, { isCyclic } = {}) {
  function editDocument(document) {
    const First = registerBookmarks(document, bookmarks, isCyclic);
    document.catalog.set(PDFName.of('Outlines'), document.context.obj({ First }));
  }
  return (await extractPdf(pages, { editDocument })).outline;
}

describe('bookmarks', () => {
  test('are preferred to headings, and a part takes the page of its first child', async () => {
    const bookmarks = [
      { title: 'Préface', pageNumber: 1 },
      { title: 'Part I', children: [{ title: '細胞', pageNumber: 3 }] },
    ];

    expect(await extractOutline(SECTION_PAGES, bookmarks)).toEqual([
      { title: 'Préface', pageNumber: 1, level: 1 },
      { title: 'Part I', pageNumber: 3, level: 1 },
      { title: '細胞', pageNumber: 3, level: 2 },
    ]);
  });

  test('are read once if they form a cycle', async () => {
    const bookmarks = [1, 2].map((pageNumber) => ({ title: 'Unit', pageNumber }));

    expect(await extractOutline(SECTION_PAGES, bookmarks, { isCyclic: true })).toHaveLength(2);
  });

  test('are ignored if they do not divide the document', async () => {
    const [entry] = await extractOutline(SECTION_PAGES, [{ title: 'notes.doc', pageNumber: 1 }]);

    expect(entry.title).toBe('Cells');
  });
});

test('headings cover the whole document, whatever the page range', async () => {
  expect(await extractPdf(SECTION_PAGES, { firstPage: 2, lastPage: 2 })).toMatchObject({
    isSlideDeck: false,
    outline: [
      { title: 'Cells', pageNumber: 1, level: 1 },
      { title: 'The nucleus', pageNumber: 2, level: 2 },
      { title: 'Tissues', pageNumber: 3, level: 1 },
      { title: 'Muscle', pageNumber: 4, level: 2 },
    ],
  });
});

describe('slides', () => {
  const slides = [
    createSlide({ title: 'Cells', bullets: [ENGLISH_TEXT] }),
    createSlide({ title: 'Cells', bullets: [FRENCH_TEXT] }),
    createSlide({ title: 'Tissues', bullets: [GERMAN_TEXT] }),
  ];
  const expectedOutline = [
    { title: 'Cells', pageNumber: 1, level: 1 },
    { title: 'Tissues', pageNumber: 3, level: 1 },
  ];

  test('give one entry for consecutive slides with the same title', async () => {
    expect(await extractPdf(slides)).toMatchObject({ isSlideDeck: true, outline: expectedOutline });
  });

  test('ignore bookmarks that only number the slides', async () => {
    const bookmarks = [1, 2, 3].map((pageNumber) => ({ title: `Folie ${pageNumber}`, pageNumber }));

    expect(await extractOutline(slides, bookmarks)).toEqual(expectedOutline);
  });

  test('do not include a landscape page in small print', async () => {
    const reply = await extractPdf([
      (page) => {
        page.setSize(792, 612);
        page.drawText(ENGLISH_TEXT, { x: 72, y: 400, size: 9 });
      },
    ]);

    expect(reply.isSlideDeck).toBe(false);
  });
});

describe('normalizeOutline', () => {
  test('drops the deepest level of an outline past the limit', () => {
    const chapter = { title: 'Chapter', pageNumber: 2, level: 1 };
    const sections = Array(LIMITS.maxOutlineEntryCount).fill({
      title: 'Section',
      pageNumber: 1,
      level: 2,
    });

    expect(normalizeOutline([...sections, chapter])).toEqual([chapter]);
  });

  test('returns an entry that matches the contract, for any title', () => {
    const title = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

    fc.assert(
      fc.property(title, fc.integer({ min: 1, max: 9 }), (text, level) => {
        const [entry] = normalizeOutline([{ title: `A${text}`, pageNumber: 1, level }]);

        expectToMatchContract(entry, 'OutlineEntry');
      }),
      { seed: 1 },
    );
  });
});
