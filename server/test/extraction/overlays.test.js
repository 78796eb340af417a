import fc from 'fast-check';
import { PDFName, PDFString } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { removeRepeatedPassages } from '../../src/extraction/pdf/structure/overlays.js';
import { createTextImage } from './fixtures/imageFixtures.js';
import { createSlide, drawScan } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT, FRENCH_TEXT } from './fixtures/sampleTexts.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

const BULLETS = ENGLISH_TEXT.split('\n');
const QUESTION = 'What comes next?';

const { extractPdf, extractTexts } = startPdfExtraction();

function createSlides(bulletLists) {
  return bulletLists.map((bullets, index) =>
    createSlide({ title: 'Cells', bullets, footer: `Biology 101, slide ${index + 1}` }),
  );
}

describe('a slide that builds up', () => {
  const slides = createSlides([1, 2, 5].map((count) => BULLETS.slice(0, count)));

  test('has its text on the last page only', async () => {
    expect((await extractPdf(slides)).pages).toEqual([
      { pageNumber: 1, text: '', isRepeated: true },
      { pageNumber: 2, text: '', isRepeated: true },
      { pageNumber: 3, text: `Cells\n${ENGLISH_TEXT}` },
    ]);
  });

  test('gives the same page in a range that ends within the slide', async () => {
    const { pages } = await extractPdf(slides, { firstPage: 2, lastPage: 2 });

    expect(pages).toEqual([{ pageNumber: 2, text: '', isRepeated: true }]);
  });
});

test('keeps the line that only an early overlay shows', async () => {
  const slides = createSlides([[...BULLETS.slice(0, 3), QUESTION], BULLETS]);

  expect(await extractTexts(slides)).toEqual([QUESTION, `Cells\n${ENGLISH_TEXT}`]);
});

describe('two pages that share only a title and one bullet', () => {
  const slides = createSlides([BULLETS.slice(0, 3), BULLETS.slice(2)]);

  test('both keep their text', async () => {
    const [text] = await extractTexts(slides);

    expect(text).toBe(['Cells', ...BULLETS.slice(0, 3)].join('\n'));
  });

  test('are one slide if they have the same page label', async () => {
    const editDocument = ({ catalog, context }) =>
      catalog.set(PDFName.of('PageLabels'), context.obj({ Nums: [0, { P: PDFString.of('7') }] }));

    const [text] = await extractTexts(slides, { editDocument });

    expect(text).toBe(BULLETS.slice(0, 2).join('\n'));
  });
});

test('renders every page of a scan whose pages have the same watermark', async () => {
  const scanBuffers = await Promise.all([ENGLISH_TEXT, FRENCH_TEXT].map(createTextImage));

  const { pages } = await extractPdf(
    scanBuffers.map((scanBuffer) => async (page) => {
      await drawScan(page, scanBuffer);
      page.drawText('DRAFT COPY', { x: 200, y: 200, size: 12 });
    }),
  );

  expect(pages.map((page) => typeof page.imageBase64)).toEqual(['string', 'string']);
});

test('renders every drawn page of a notebook whose pages have the same footer', async () => {
  const { pages } = await extractPdf(
    [100, 150].map((size) => (page) => {
      page.drawCircle({ x: 300, y: 400, size });
      page.drawText('My notebook', { x: 72, y: 20, size: 9 });
    }),
  );

  expect(pages.map((page) => typeof page.imageBase64)).toEqual(['string', 'string']);
});

describe('removeRepeatedPassages', () => {
  test.each([
    ['removes a line that the next overlay completes', 'The sum is', 'The sum is 12', ''],
    ['ignores other line breaks', 'Terms: a, ar\n2', 'Terms: a, ar 2', ''],
    ['keeps a line that differs within a word', 'reversible', 'irreversible', 'reversible'],
    ['keeps a line that differs within a number', 'Mass is 1', 'Mass is 1.5', 'Mass is 1'],
    ['keeps a changed fraction whole', 'Area\na + b\n2', 'Area\na × h\n2', 'a + b\n2'],
  ])('%s', (_, text, laterText, expectedText) => {
    expect(removeRepeatedPassages([text, laterText])).toEqual([expectedText, laterText]);
  });

  test('keeps every line of any overlay exactly once', () => {
    const overlays = fc.array(fc.shuffledSubarray([...BULLETS, QUESTION]), { minLength: 1 });

    fc.assert(
      fc.property(overlays, (lineLists) => {
        const texts = removeRepeatedPassages(lineLists.map((lines) => lines.join('\n')));

        const keptLines = texts.flatMap((text) => text.split('\n')).filter(Boolean);
        expect(keptLines.sort()).toEqual([...new Set(lineLists.flat())].sort());
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
