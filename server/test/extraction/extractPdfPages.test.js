import { degrees, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createExtractionService } from '../../src/extraction/createExtractionService.js';
import { createEncryptedPdf } from './fixtures/createEncryptedPdf.js';
import { createTextImage } from './fixtures/imageFixtures.js';
import { createPdf, drawScan } from './fixtures/pdfFixtures.js';
import { ENGLISH_TEXT, FRENCH_TEXT } from './fixtures/sampleTexts.js';

const OCR_PAGE = { pageNumber: 1, text: '', imageBase64: expect.any(String) };

const service = createExtractionService({ workerCount: 2 });
const scanBuffer = await createTextImage(ENGLISH_TEXT);
afterAll(() => service.close());

async function extractSinglePage(content) {
  const { pages } = await service.extractPdfPages({ pdfBuffer: await createPdf([content]) });
  return pages[0];
}

describe('text layer', () => {
  test('returns every page once and in order', async () => {
    const texts = Array.from({ length: 40 }, (_, index) => `Leçon ${index}\n${FRENCH_TEXT}`);

    const reply = await service.extractPdfPages({ pdfBuffer: await createPdf(texts) });

    expect(reply).toEqual({
      pageCount: 40,
      pages: texts.map((text, index) => ({ pageNumber: index + 1, text })),
      nextPage: null,
      outline: [],
      isSlideDeck: false,
    });
  });

  test('starts at firstPage', async () => {
    const pdfBuffer = await createPdf(['One', 'Two', 'Three']);

    const { pages } = await service.extractPdfPages({ pdfBuffer, firstPage: 3 });

    expect(pages).toEqual([{ pageNumber: 3, text: 'Three' }]);
  });

  test.each([
    [2, ['One', 'Two']],
    [9, ['One', 'Two', 'Three']],
  ])('ends at lastPage %i or at the end', async (lastPage, expectedTexts) => {
    const pdfBuffer = await createPdf(['One', 'Two', 'Three']);

    const reply = await service.extractPdfPages({ pdfBuffer, lastPage });

    expect(reply).toMatchObject({ pages: expectedTexts.map((text) => ({ text })), nextPage: null });
  });

  test('sets nextPage at the deadline', async () => {
    const pdfBuffer = await createPdf(['One', 'Two', 'Three']);
    // The deadline comes from this thread's clock, and the workers keep the real one.
    vi.setSystemTime(0);
    onTestFinished(() => vi.useRealTimers());

    const reply = await service.extractPdfPages({ pdfBuffer });

    expect(reply.nextPage).toBe(reply.pages.at(-1).pageNumber + 1);
  });

  test('keeps an exponent apart from its base', async () => {
    const { text } = await extractSinglePage((page) => {
      page.drawText('3 × 10', { x: 100, y: 500, size: 12 });
      page.drawText('8', { x: 134, y: 505, size: 8 });
      page.drawText('m/s', { x: 142, y: 500, size: 12 });
    });

    expect(text).toBe('3 × 10⁸ m/s');
  });

  test('joins a word that is hyphenated across two lines', async () => {
    expect((await extractSinglePage('a thin mem-\nbrane')).text).toBe('a thin membrane');
  });

  test('combines an accent that is printed apart from its letter', async () => {
    const { text } = await extractSinglePage((page) => {
      page.drawText('th´', { x: 100, y: 500, size: 12 });
      page.drawText('eorie', { x: 109, y: 500, size: 12 });
    });

    expect(text).toBe('théorie');
  });

  test('reads text that is printed sideways', async () => {
    const { text } = await extractSinglePage((page) =>
      page.drawText(ENGLISH_TEXT, { x: 200, y: 200, size: 12, rotate: degrees(90) }),
    );

    expect(text).toBe(ENGLISH_TEXT);
  });
});

describe('OCR decision', () => {
  test('renders only the scanned page of a mixed PDF', async () => {
    const pdfBuffer = await createPdf(['One', (page) => drawScan(page, scanBuffer), 'Three']);

    const { pages } = await service.extractPdfPages({ pdfBuffer });

    expect(pages).toEqual([
      { pageNumber: 1, text: 'One' },
      { ...OCR_PAGE, pageNumber: 2 },
      { pageNumber: 3, text: 'Three' },
    ]);
  });

  test('renders an image that OCR can read', async () => {
    const { imageBase64 } = await extractSinglePage((page) => drawScan(page, scanBuffer));

    const imageBuffers = [Buffer.from(imageBase64, 'base64')];
    const { text } = await service.recognizeImages({ imageBuffers });

    expect(text.split(/\n+/)).toEqual(ENGLISH_TEXT.split('\n'));
  });

  test.each([
    ['a page number', '17', 20],
    [
      'a download notice',
      'Downloaded from the university library. Terms of use apply. '.repeat(2),
      20,
    ],
    ['a watermark', 'DRAFT COPY', 400],
  ])('renders a scan whose text layer is only %s', async (_, layerText, y) => {
    const extractedPage = await extractSinglePage(async (page) => {
      await drawScan(page, scanBuffer);
      page.drawText(layerText, { x: 90, y, size: 8 });
    });

    expect(extractedPage).toEqual(OCR_PAGE);
  });

  test('renders a page of three sheets at the width of one', async () => {
    const { imageBase64 } = await extractSinglePage((page) => {
      page.setSize(612, 3 * 792);
      return drawScan(page, scanBuffer);
    });

    const metadata = await sharp(Buffer.from(imageBase64, 'base64')).metadata();
    expect(metadata).toMatchObject({ width: 1700, height: 6600 });
  });

  test('renders a page whose text layer is garbled', async () => {
    expect(await extractSinglePage('Ïðåäìåò ðåãóëèðîâàíèÿ è îñíîâíûå ïîíÿòèÿ')).toEqual(OCR_PAGE);
  });

  test('keeps the text of a title slide with a coloured background', async () => {
    const extractedPage = await extractSinglePage((page) => {
      page.drawRectangle({ x: 40, y: 300, width: 530, height: 200, color: rgb(0.6, 0.8, 1) });
      page.drawText('Mitosis', { x: 200, y: 400, size: 40 });
    });

    expect(extractedPage).toEqual({ pageNumber: 1, text: 'Mitosis' });
  });

  test.each([
    ['a blank page', ''],
    ['a page with only its number', '- 12 -'],
  ])('returns neither text nor an image for %s', async (_, text) => {
    expect(await extractSinglePage(text)).toEqual({ pageNumber: 1, text: '' });
  });
});

describe('password', () => {
  test('opens a PDF with its password', async () => {
    const pdfBuffer = await createEncryptedPdf([ENGLISH_TEXT], 'clé');

    const { pages } = await service.extractPdfPages({ pdfBuffer, password: 'clé' });

    expect(pages[0].text).toBe(ENGLISH_TEXT);
  });

  test.each([undefined, 'wrong'])('rejects the password %s', async (password) => {
    const pdfBuffer = await createEncryptedPdf([ENGLISH_TEXT], 'clé');

    await expect(service.extractPdfPages({ pdfBuffer, password })).rejects.toMatchObject({
      code: 'pdf_password_required',
    });
  });
});
