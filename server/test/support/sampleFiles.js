import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import { createPipeline } from '../../src/extraction/grayImage.js';
import { loadPage } from '../../src/extraction/pdf/loadPage.js';
import { openDocument } from '../../src/extraction/pdf/openDocument.js';
import { renderPage } from '../../src/extraction/pdf/renderPage.js';
import { SENTENCES } from './samples.js';

const PAGE_IMAGE_HEIGHT = 2000;

/**
 * @param {string[]} pageTexts Latin text for each page.
 * @returns {Promise<Buffer>}
 */
export async function createPdf(pageTexts) {
  const document = await PDFDocument.create();
  for (const text of pageTexts) {
    document.addPage().drawText(text, { x: 40, y: 700, size: 12 });
  }
  return Buffer.from(await document.save());
}

/**
 * @param {number} [sideLength] Pixels.
 * @returns {Promise<Buffer>} A white, square PNG.
 */
export function createBlankImage(sideLength = 200) {
  return sharp({
    create: { width: sideLength, height: sideLength, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
}

/** @returns {Promise<Buffer>} A PDF whose password hashes match no password. */
export async function createEncryptedPdf() {
  const document = await PDFDocument.create();
  const hash = PDFHexString.of('00'.repeat(32));
  const { context } = document;
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    O: hash,
    U: hash,
    P: -4,
  });
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/**
 * @param {string} text Lines of Latin text.
 * @returns {Promise<Buffer>} A PNG of a printed page. PDFium draws it, so no system font is needed.
 */
export async function createTextImage(text) {
  const page = loadPage(await openDocument(await createPdf([text])), 1);
  return createPipeline(renderPage(page, PAGE_IMAGE_HEIGHT)).png().toBuffer();
}

/** @returns {Promise<Buffer>} A PNG of mirrored text, which Tesseract cannot read. */
export async function createIllegibleImage() {
  return sharp(await createTextImage(SENTENCES.join('\n')))
    .flop()
    .toBuffer();
}
