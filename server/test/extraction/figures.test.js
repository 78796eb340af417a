import { degrees } from 'pdf-lib';
import { expect, test } from 'vitest';
import { createTextImage } from './fixtures/imageFixtures.js';
import { createSlide } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT, FRENCH_TEXT, GERMAN_TEXT } from './fixtures/sampleTexts.js';
import { startPdfExtraction } from './fixtures/startPdfExtraction.js';

const PICTURE_TEXT = 'Enzymes lower the activation energy.';
const LARGE = { x: 50, y: 30, width: 360, height: 200 };
const FULL_PAGE = { x: 0, y: 0, width: 720, height: 540 };
const BODY_TEXTS = [ENGLISH_TEXT, FRENCH_TEXT, GERMAN_TEXT];

const { service, extractPdf } = startPdfExtraction();
const pictureBuffer = await createTextImage(PICTURE_TEXT);

function createPictureSlide(pictures, bodyText = ENGLISH_TEXT) {
  return async (page) => {
    for (const { jpegBuffer = pictureBuffer, ...placement } of pictures) {
      page.drawImage(await page.doc.embedJpg(new Uint8Array(jpegBuffer)), placement);
    }
    createSlide({ title: 'Cells', bullets: bodyText.split('\n') })(page);
  };
}

async function recognizeFigure({ figureImageBase64 }) {
  const imageBuffers = [Buffer.from(figureImageBase64, 'base64')];
  return (await service.recognizeImages({ imageBuffers })).text;
}

async function listFigurePageNumbers(slides) {
  const { pages } = await extractPdf(slides);
  return pages.filter((page) => page.figureImageBase64).map((page) => page.pageNumber);
}

test('keeps the real text of a page with a picture', async () => {
  const { pages } = await extractPdf([createPictureSlide([LARGE])]);

  expect(pages).toEqual([
    { pageNumber: 1, text: `Cells\n${ENGLISH_TEXT}`, figureImageBase64: expect.any(String) },
  ]);
});

test('leaves real text that is printed over a picture out of the figure', async () => {
  const { pages } = await extractPdf([createPictureSlide([{ ...FULL_PAGE, y: 100, height: 400 }])]);

  expect(await recognizeFigure(pages[0])).toBe(PICTURE_TEXT);
});

test('puts two pictures into one figure, from left to right', async () => {
  const jpegBuffer = await createTextImage('Heat denatures most proteins.');
  const pictures = [
    { ...LARGE, x: 360, jpegBuffer },
    { ...LARGE, x: 0 },
  ];

  const { pages } = await extractPdf([createPictureSlide(pictures)]);

  expect(await recognizeFigure(pages[0])).toBe(`${PICTURE_TEXT}\n\nHeat denatures most proteins.`);
});

test('crops the picture of a rotated page', async () => {
  const editDocument = (document) => document.getPage(0).setRotation(degrees(90));
  const slide = createPictureSlide([
    { x: 700, y: 30, width: 360, height: 200, rotate: degrees(90) },
  ]);

  const { pages } = await extractPdf([slide], { editDocument });

  expect(await recognizeFigure(pages[0])).toBe(PICTURE_TEXT);
});

test('ignores a logo', async () => {
  const logo = { x: 600, y: 200, width: 90, height: 50 };

  expect(await listFigurePageNumbers([createPictureSlide([logo])])).toEqual([]);
});

test('ignores a picture without edges', async () => {
  const picture = { ...LARGE, jpegBuffer: await createTextImage('') };

  expect(await listFigurePageNumbers([createPictureSlide([picture])])).toEqual([]);
});

test.each([
  ['a background', FULL_PAGE],
  ['a large logo', LARGE],
])('ignores %s that every slide has', async (_, placement) => {
  const slides = BODY_TEXTS.map((text) => createPictureSlide([placement], text));

  expect(await listFigurePageNumbers(slides)).toEqual([]);
});

test('returns a picture that two slides show once', async () => {
  const slides = BODY_TEXTS.slice(1).map((text) => createPictureSlide([LARGE], text));

  expect(await listFigurePageNumbers(slides)).toEqual([1]);
});

test('returns a picture that only an early overlay shows', async () => {
  const { pages } = await extractPdf([createPictureSlide([LARGE]), createPictureSlide([])]);

  expect(pages[0]).toEqual({ pageNumber: 1, text: '', figureImageBase64: expect.any(String) });
});
