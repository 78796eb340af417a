import { createPipeline } from '../grayImage.js';
import { layoutText } from './layout/layoutText.js';
import { closePage, loadPage } from './loadPage.js';
import { needsOcr } from './needsOcr.js';
import { readGlyphs } from './readGlyphs.js';
import { renderPage } from './renderPage.js';

// 200 dpi on a US Letter page.
const IMAGE_LONG_SIDE_PIXELS = 2200;
// Half the bytes of a baseline JPEG at quality 40, which also halves the uploads of a long scan.
const JPEG_OPTIONS = { quality: 30, mozjpeg: true };
const PAGE_NUMBER_ONLY = /^[\s\p{P}]*\d{1,4}[\s\p{P}]*$/u;

/**
 * @typedef {object} ExtractedPage
 * @property {number} pageNumber
 * @property {string} text Empty if the page is blank or needs OCR.
 * @property {string} [imageBase64] A JPEG of the page, if it needs OCR.
 */

/**
 * Returns a page's text, or its image if the text layer is unusable.
 *
 * @param {import('./withDocument.js').PdfDocument} document
 * @param {number} pageNumber Counts from 1.
 * @returns {Promise<ExtractedPage>}
 */
export async function extractPage(document, pageNumber) {
  const page = loadPage(document, pageNumber);
  const glyphs = readGlyphs(page);
  const image = needsOcr(page, glyphs) ? renderPage(page, IMAGE_LONG_SIDE_PIXELS) : null;
  closePage(page);

  if (image) {
    const jpegBuffer = await createPipeline(image).jpeg(JPEG_OPTIONS).toBuffer();
    return { pageNumber, text: '', imageBase64: jpegBuffer.toString('base64') };
  }
  const text = layoutText(glyphs);
  return { pageNumber, text: PAGE_NUMBER_ONLY.test(text) ? '' : text };
}
