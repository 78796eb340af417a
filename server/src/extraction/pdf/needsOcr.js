import { measureEdgeDensity } from '../grayImage.js';
import { isGarbled } from './isGarbled.js';
import { renderPage } from './renderPage.js';

// A scanned page may have this much text in its margins: page number, header, download notice.
const MARGIN_FRACTION = 0.1;
const MAX_MARGIN_TEXT_LENGTH = 500;
// Up to this length, the text between the margins may be a watermark or a heading above a scan.
const MAX_SPARSE_BODY_LENGTH = 60;

const PROBE_LONG_SIDE_PIXELS = 800;
// About one printed word on an otherwise empty page.
const MIN_EDGE_DENSITY_WITHOUT_TEXT = 0.0002;
// About four printed lines, which is more than a logo or a slide's decoration has.
const MIN_EDGE_DENSITY_WITH_TEXT = 0.01;

/**
 * Decides whether a page shows text that its text layer lacks.
 *
 * @param {import('./loadPage.js').PdfPage} page
 * @param {import('./glyph.js').Glyph[]} glyphs
 * @returns {boolean} False for a blank page.
 */
export function needsOcr(page, glyphs) {
  if (isGarbled(glyphs)) {
    return true;
  }
  if (page.api.FPDFText_CountChars(page.textHandle) > MAX_MARGIN_TEXT_LENGTH) {
    return false;
  }
  const bodyLength = measureBodyLength(page);
  if (bodyLength > MAX_SPARSE_BODY_LENGTH) {
    return false;
  }

  // Edge density detects scans, outlined fonts and ink annotations.
  setTextVisibility(page, false);
  const edgeDensity = measureEdgeDensity(renderPage(page, PROBE_LONG_SIDE_PIXELS));
  setTextVisibility(page, true);
  return (
    edgeDensity > (bodyLength > 0 ? MIN_EDGE_DENSITY_WITH_TEXT : MIN_EDGE_DENSITY_WITHOUT_TEXT)
  );
}

function measureBodyLength({ api, pageHandle, textHandle }) {
  const boxPointer = api.pdfium.wasmExports.malloc(4 * Float32Array.BYTES_PER_ELEMENT);
  api.FPDF_GetPageBoundingBox(pageHandle, boxPointer);
  const [left, top, right, bottom] = new Float32Array(api.pdfium.HEAPU8.buffer, boxPointer, 4);
  api.pdfium.wasmExports.free(boxPointer);

  const marginX = (right - left) * MARGIN_FRACTION;
  const marginY = (top - bottom) * MARGIN_FRACTION;
  const bodyBox = [left + marginX, top - marginY, right - marginX, bottom + marginY];
  // With a null buffer, this returns the length of the text.
  return api.FPDFText_GetBoundedText(textHandle, ...bodyBox, 0, 0);
}

function setTextVisibility({ api, textHandle }, isVisible) {
  const characterCount = api.FPDFText_CountChars(textHandle);
  for (let index = 0; index < characterCount; index += 1) {
    api.FPDFPageObj_SetIsActive(api.FPDFText_GetTextObject(textHandle, index), isVisible);
  }
}
