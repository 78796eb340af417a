const FPDF_BITMAP_GRAY = 1;
const FPDF_ANNOT = 0x01;
const OPAQUE_WHITE = 0xffffffff;

/**
 * Renders a page with its annotations. The bitmap has at most `longSidePixels`² bytes, whatever
 * the page's dimensions in points.
 *
 * @param {import('./loadPage.js').PdfPage} page
 * @param {number} longSidePixels
 * @returns {import('../grayImage.js').GrayImage}
 */
export function renderPage({ api, pageHandle }, longSidePixels) {
  const widthPoints = api.FPDF_GetPageWidthF(pageHandle);
  const heightPoints = api.FPDF_GetPageHeightF(pageHandle);
  const scale = longSidePixels / Math.max(widthPoints, heightPoints);
  const width = Math.max(1, Math.round(widthPoints * scale));
  const height = Math.max(1, Math.round(heightPoints * scale));

  const pixelPointer = api.pdfium.wasmExports.malloc(width * height);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, pixelPointer, width);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  api.FPDF_RenderPageBitmap(bitmap, pageHandle, 0, 0, width, height, 0, FPDF_ANNOT);
  const pixels = api.pdfium.HEAPU8.slice(pixelPointer, pixelPointer + width * height);
  api.FPDFBitmap_Destroy(bitmap);
  api.pdfium.wasmExports.free(pixelPointer);
  return { pixels, width, height };
}
