import { createPipeline, measureEdgeDensity } from '../grayImage.js';
import { normalizeText } from '../normalizeText.js';
import { closePage, loadPage } from './loadPage.js';
import { renderPage } from './renderPage.js';

const IMAGE_LONG_SIDE_PIXELS = 2200;
const JPEG_OPTIONS = { quality: 40 };

/**
 * @typedef {object} ExtractedPage
 * @property {number} pageNumber
 * @property {string} text Empty if the page is blank or needs OCR.
 * @property {string} [imageBase64] A JPEG of the page, if it needs OCR.
 */

/**
 * @param {import('./openDocument.js').PdfDocument} document
 * @param {number} pageNumber Counts from 1.
 * @returns {Promise<ExtractedPage>}
 */
export async function extractPage(document, pageNumber) {
  const page = loadPage(document, pageNumber);
  const text = normalizeText(readText(page));
  const image = text ? null : renderPage(page, IMAGE_LONG_SIDE_PIXELS);
  closePage(page);
  if (!image || measureEdgeDensity(image) === 0) {
    return { pageNumber, text };
  }
  const jpegBuffer = await createPipeline(image).jpeg(JPEG_OPTIONS).toBuffer();
  return { pageNumber, text: '', imageBase64: jpegBuffer.toString('base64') };
}

function readText({ api, textHandle }) {
  const characterCount = api.FPDFText_CountChars(textHandle);
  const pointer = api.pdfium.wasmExports.malloc((characterCount + 1) * 2);
  const length = api.FPDFText_GetText(textHandle, 0, characterCount, pointer);
  const text = length > 0 ? api.pdfium.UTF16ToString(pointer) : '';
  api.pdfium.wasmExports.free(pointer);
  return text;
}
