import { isLongImage, MAX_LONG_IMAGE_PIXEL_COUNT, MAX_SIDE_PIXELS } from '../../grayImage.js';
import { getSize } from '../geometry.js';

const FPDF_BITMAP_GRAY = 1;
const FPDF_ANNOT = 0x01;
const OPAQUE_WHITE = 0xffffffff;

// 200 dpi on a US Letter page.
const OCR_LONG_SIDE_PIXELS = 2200;
const OCR_SHORT_SIDE_PIXELS = 1700;
const PROBE_LONG_SIDE_PIXELS = 800;

/** @typedef {import('../geometry.js').Box} Box */

/**
 * Returns the scale of an image for OCR. The image's size depends only on the aspect ratio, so its
 * memory is bounded whatever the dimensions in points.
 *
 * @param {{ width: number, height: number }} size Points.
 * @returns {number} Pixels per point.
 */
export function computeOcrScale({ width, height }) {
  if (!isLongImage({ width, height })) {
    return OCR_LONG_SIDE_PIXELS / Math.max(width, height);
  }
  return Math.min(
    OCR_SHORT_SIDE_PIXELS / Math.min(width, height),
    MAX_SIDE_PIXELS / Math.max(width, height),
    Math.sqrt(MAX_LONG_IMAGE_PIXEL_COUNT / (width * height)),
  );
}

/**
 * @param {{ width: number, height: number }} size Points.
 * @returns {number} Pixels per point of an image that is only tested for ink.
 */
export function computeProbeScale(size) {
  return (computeOcrScale(size) * PROBE_LONG_SIDE_PIXELS) / OCR_LONG_SIDE_PIXELS;
}

/**
 * @param {import('../loadPage.js').PdfPage} page
 * @param {Box} box
 * @param {number} scale Pixels per point.
 * @param {{ hasAnnotations?: boolean }} [options]
 * @returns {import('../../grayImage.js').GrayImage}
 */
export function renderRegion(page, box, scale, { hasAnnotations = false } = {}) {
  const { api, wasmExports, pageHandle } = page;
  const toPixels = (points) => Math.round(points * scale);
  const width = Math.max(1, toPixels(getSize(box).width));
  const height = Math.max(1, toPixels(getSize(box).height));
  const pageRectangle = [-box.left, -box.top, page.width, page.height].map(toPixels);

  const pixelPointer = wasmExports.malloc(width * height);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, pixelPointer, width);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  api.FPDF_RenderPageBitmap(
    bitmap,
    pageHandle,
    ...pageRectangle,
    0,
    hasAnnotations ? FPDF_ANNOT : 0,
  );
  const pixels = api.pdfium.HEAPU8.slice(pixelPointer, pixelPointer + width * height);
  api.FPDFBitmap_Destroy(bitmap);
  wasmExports.free(pixelPointer);
  return { pixels, width, height };
}

/**
 * Leaves `objects` out of the images that `render` makes.
 *
 * @template Result
 * @param {import('../loadPage.js').PdfPage} page
 * @param {import('../content/readPageObjects.js').PageObject[]} objects
 * @param {() => Result} render
 * @returns {Result}
 */
export function withoutObjects({ wasmExports }, objects, render) {
  objects.forEach((object) => wasmExports.FPDFPageObj_SetIsActive(object.handle, false));
  const result = render();
  objects.forEach((object) => wasmExports.FPDFPageObj_SetIsActive(object.handle, true));
  return result;
}

/**
 * @param {Box} box
 * @param {Box} origin The `box` of `renderRegion`.
 * @param {number} scale That of `renderRegion`.
 * @returns {import('../../grayImage.js').PixelBox} The position of `box` in that image.
 */
export function toPixelBox(box, origin, scale) {
  return {
    left: Math.floor((box.left - origin.left) * scale),
    top: Math.floor((box.top - origin.top) * scale),
    right: Math.ceil((box.right - origin.left) * scale),
    bottom: Math.ceil((box.bottom - origin.top) * scale),
  };
}
