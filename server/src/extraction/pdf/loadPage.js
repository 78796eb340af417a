import { ApiError } from '../../errors.js';
import { getSize, transformRectangle } from './geometry.js';
import { readScratchFloats } from './wasmMemory.js';

// Holds the largest output parameter, a matrix of six floats.
const SCRATCH_BYTES = 24;

/**
 * @typedef {object} PdfPage
 * @property {import('@embedpdf/pdfium').WrappedPdfiumModule} api
 * @property {object} wasmExports The functions of `api` without their argument conversion, which is
 *   too slow for a call per character or object.
 * @property {number} pageHandle
 * @property {number} formHandle The document's form environment, or 0.
 * @property {number} scratchPointer Memory for the output parameters of one call.
 * @property {import('./geometry.js').Matrix} displayMatrix From user space to that of a Box.
 * @property {import('./geometry.js').Box} box
 * @property {number} width Points.
 * @property {number} height Points.
 */

/**
 * @param {import('./withDocument.js').PdfDocument} document
 * @param {number} pageNumber Counts from 1.
 * @returns {PdfPage} To be passed to `closePage`.
 */
export function loadPage({ api, documentHandle, formHandle }, pageNumber) {
  const pageHandle = api.FPDF_LoadPage(documentHandle, pageNumber - 1);
  if (!pageHandle) {
    throw new ApiError('pdf_unreadable', `Page ${pageNumber} of the PDF is missing or corrupt.`);
  }
  const { wasmExports } = api.pdfium;
  const scratchPointer = wasmExports.malloc(SCRATCH_BYTES);
  const page = { api, wasmExports, pageHandle, formHandle, scratchPointer };

  wasmExports.FPDF_GetPageBoundingBox(pageHandle, scratchPointer);
  const corners = readScratchFloats(page, 4);
  const displayMatrix = createDisplayMatrix(corners, wasmExports.FPDFPage_GetRotation(pageHandle));
  const box = transformRectangle(corners, displayMatrix);
  return { ...page, displayMatrix, box, ...getSize(box) };
}

/**
 * @param {PdfPage} page
 */
export function closePage({ wasmExports, pageHandle, scratchPointer }) {
  wasmExports.free(scratchPointer);
  wasmExports.FPDF_ClosePage(pageHandle);
}

function createDisplayMatrix([left, top, right, bottom], clockwiseQuarterTurns) {
  return [
    [1, 0, 0, -1, -left, top],
    [0, 1, 1, 0, -bottom, -left],
    [-1, 0, 0, 1, right, -bottom],
    [0, -1, -1, 0, top, right],
  ][clockwiseQuarterTurns];
}
