import { intersectBoxes, multiplyMatrices, transformRectangle } from '../geometry.js';
import { readScratchFloats } from '../wasmMemory.js';

// By PDFium's FPDF_PAGEOBJ_* value.
const OBJECT_TYPES = ['unknown', 'text', 'path', 'image', 'shading', 'form'];
const INVISIBLE_TEXT_RENDER_MODES = [3, 7];
const FPDF_FILLMODE_NONE = 0;
const BLACK = 0x000000;
const TRANSPARENT = -1;
const OPTIONAL_CONTENT_TAG = Buffer.from('OC\0', 'utf16le');
// A clipping path is read once per object, so a longer one is ignored.
const MAX_CLIP_SEGMENT_COUNT = 32;

/**
 * @typedef {object} PageObject
 * @property {number} handle
 * @property {'text' | 'path' | 'image' | 'shading'} type
 * @property {number} zIndex An object is painted over those with a lower index.
 * @property {import('../geometry.js').Box} box Within the page and the clipping path. May be empty.
 * @property {number} color The fill colour as 0xRRGGBB, or TRANSPARENT.
 * @property {boolean} isPainted False at opacity 0, for invisible text and for an unfilled path.
 * @property {boolean} isOptional Text in an optional content group, which a viewer may hide.
 */

/**
 * Lists the objects of a page and of its form XObjects, in painting order.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @returns {PageObject[]}
 */
export function readPageObjects(page) {
  const { wasmExports, pageHandle, scratchPointer } = page;
  const objects = [];

  function addObject(handle, parent) {
    const type = OBJECT_TYPES[wasmExports.FPDFPageObj_GetType(handle)];
    // A drawing has thousands of paths, and their unclipped boxes are sufficient.
    const clipBox = type === 'path' ? parent.clipBox : readClipBox(page, handle, parent);
    const color = readFillColor(page, handle);
    const isTransparent = parent.isTransparent || color === TRANSPARENT;
    if (type === 'form') {
      wasmExports.FPDFPageObj_GetMatrix(handle, scratchPointer);
      const matrix = multiplyMatrices(readScratchFloats(page, 6), parent.matrix);
      const form = { matrix, clipBox, isTransparent };
      const childCount = wasmExports.FPDFFormObj_CountObjects(handle);
      for (let index = 0; index < childCount; index += 1) {
        addObject(wasmExports.FPDFFormObj_GetObject(handle, index), form);
      }
      return;
    }
    const box = intersectBoxes(readBounds(page, handle, parent.matrix), clipBox);
    const isPainted = !isTransparent && hasPaintingMode(page, handle, type);
    const isOptional = type === 'text' && hasOptionalContentMark(page, handle);
    objects.push({ handle, type, zIndex: objects.length, box, color, isPainted, isOptional });
  }

  const root = { matrix: page.displayMatrix, clipBox: page.box, isTransparent: false };
  const objectCount = wasmExports.FPDFPage_CountObjects(pageHandle);
  for (let index = 0; index < objectCount; index += 1) {
    addObject(wasmExports.FPDFPage_GetObject(pageHandle, index), root);
  }
  return objects;
}

function readBounds(page, handle, matrix) {
  const { wasmExports, scratchPointer: pointer } = page;
  wasmExports.FPDFPageObj_GetBounds(handle, pointer, pointer + 4, pointer + 8, pointer + 12);
  return transformRectangle(readScratchFloats(page, 4), matrix);
}

function readFillColor({ api, wasmExports, scratchPointer: pointer }, handle) {
  if (
    !wasmExports.FPDFPageObj_GetFillColor(handle, pointer, pointer + 4, pointer + 8, pointer + 12)
  ) {
    return BLACK;
  }
  const values = api.pdfium.HEAPU32;
  const index = pointer / 4;
  const color = (values[index] << 16) | (values[index + 1] << 8) | values[index + 2];
  return values[index + 3] === 0 ? TRANSPARENT : color;
}

function hasPaintingMode({ api, wasmExports, scratchPointer }, handle, type) {
  if (type === 'text') {
    return !INVISIBLE_TEXT_RENDER_MODES.includes(wasmExports.FPDFTextObj_GetTextRenderMode(handle));
  }
  if (type === 'path') {
    wasmExports.FPDFPath_GetDrawMode(handle, scratchPointer, scratchPointer + 4);
    return api.pdfium.HEAP32[scratchPointer / 4] !== FPDF_FILLMODE_NONE;
  }
  return true;
}

function hasOptionalContentMark({ api, wasmExports, scratchPointer }, handle) {
  const namePointer = scratchPointer + 4;
  for (let index = wasmExports.FPDFPageObj_CountMarks(handle) - 1; index >= 0; index -= 1) {
    const markHandle = wasmExports.FPDFPageObj_GetMark(handle, index);
    const { length } = OPTIONAL_CONTENT_TAG;
    wasmExports.FPDFPageObjMark_GetName(markHandle, namePointer, length, scratchPointer);
    const nameLength = api.pdfium.HEAPU32[scratchPointer / 4];
    if (
      OPTIONAL_CONTENT_TAG.equals(api.pdfium.HEAPU8.subarray(namePointer, namePointer + nameLength))
    ) {
      return true;
    }
  }
  return false;
}

function readClipBox(page, handle, { matrix, clipBox: parentClipBox }) {
  const { wasmExports } = page;
  const clipHandle = wasmExports.FPDFPageObj_GetClipPath(handle);
  const pathCount = wasmExports.FPDFClipPath_CountPaths(clipHandle);
  let clipBox = parentClipBox;
  for (let pathIndex = 0; pathIndex < pathCount; pathIndex += 1) {
    const segmentCount = wasmExports.FPDFClipPath_CountPathSegments(clipHandle, pathIndex);
    if (segmentCount > 0 && segmentCount <= MAX_CLIP_SEGMENT_COUNT) {
      const corners = readPathCorners(page, clipHandle, pathIndex, segmentCount);
      clipBox = intersectBoxes(clipBox, transformRectangle(corners, matrix));
    }
  }
  return clipBox;
}

function readPathCorners(page, clipHandle, pathIndex, segmentCount) {
  const { wasmExports, scratchPointer } = page;
  const xValues = [];
  const yValues = [];
  for (let index = 0; index < segmentCount; index += 1) {
    const segmentHandle = wasmExports.FPDFClipPath_GetPathSegment(clipHandle, pathIndex, index);
    wasmExports.FPDFPathSegment_GetPoint(segmentHandle, scratchPointer, scratchPointer + 4);
    const [x, y] = readScratchFloats(page, 2);
    xValues.push(x);
    yValues.push(y);
  }
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}
