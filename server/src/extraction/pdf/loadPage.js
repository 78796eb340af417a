import { ApiError } from '../../errors.js';

/**
 * @typedef {object} PdfPage
 * @property {import('@embedpdf/pdfium').WrappedPdfiumModule} api
 * @property {number} pageHandle
 * @property {number} textHandle The page's text layer.
 */

/**
 * @param {import('./withDocument.js').PdfDocument} document
 * @param {number} pageNumber Counts from 1.
 * @returns {PdfPage} To be passed to `closePage`.
 */
export function loadPage({ api, documentHandle }, pageNumber) {
  const pageHandle = api.FPDF_LoadPage(documentHandle, pageNumber - 1);
  if (!pageHandle) {
    throw new ApiError('pdf_unreadable', `Page ${pageNumber} of the PDF is missing or corrupt.`);
  }
  return { api, pageHandle, textHandle: api.FPDFText_LoadPage(pageHandle) };
}

/**
 * @param {PdfPage} page
 */
export function closePage({ api, pageHandle, textHandle }) {
  api.FPDFText_ClosePage(textHandle);
  api.FPDF_ClosePage(pageHandle);
}
