import { intersectBoxes, isEmptyBox, mergeBoxes } from '../geometry.js';
import { layoutLines } from '../layout/layoutLines.js';
import { closePage, loadPage } from '../loadPage.js';
import { readOutputString } from '../wasmMemory.js';
import { findMarginLines } from './findMarginLines.js';
import { findPictures } from './findPictures.js';
import { groupBlocks } from './groupBlocks.js';
import { insertAnnotations } from './insertAnnotations.js';
import { isGarbled } from './isGarbled.js';
import { hasInkAnnotation, readAnnotations } from './readAnnotations.js';
import { readGlyphs } from './readGlyphs.js';
import { readPageObjects } from './readPageObjects.js';
import { removeHiddenGlyphs } from './removeHiddenGlyphs.js';

// A scanned page may have this much text in its margins: page number, header, download notice.
const MARGIN_FRACTION = 0.1;
const MAX_MARGIN_TEXT_LENGTH = 500;
// Up to this length, the text between the margins may be a watermark or a heading above a scan.
const MAX_SPARSE_BODY_LENGTH = 60;
// A slide's theme stays within these counts. Handwriting and a tiled scan exceed them.
const MAX_THEME_SEGMENT_COUNT = 200;
const MAX_THEME_IMAGE_COUNT = 4;

/**
 * What is known of a page before any image of it is made.
 *
 * @typedef {object} PageContent
 * @property {number} pageNumber
 * @property {string} label The page label, or ''.
 * @property {number} width
 * @property {number} height
 * @property {'dense' | 'sparse' | 'empty' | 'garbled'} textLayer `empty` ignores the margins.
 * @property {import('./groupBlocks.js').TextBlock[]} blocks With the annotations.
 * @property {string} commentText The annotations that an image of the page does not show.
 * @property {import('./findPictures.js').Picture[]} pictures
 * @property {boolean} isScan The text is the OCR layer of a scan.
 * @property {'none' | 'simple' | 'complex'} [graphics] Absent if `textLayer` is `dense`.
 *
 * @typedef {import('../layout/layoutLines.js').Line & {
 *   box: import('../geometry.js').Box,
 *   isAnnotated?: boolean,
 * }} PositionedLine
 */

/**
 * @param {import('../withDocument.js').PdfDocument} document
 * @param {number} pageNumber Counts from 1.
 * @returns {PageContent}
 */
export function readPageContent(document, pageNumber) {
  const page = loadPage(document, pageNumber);
  const objects = readPageObjects(page);
  const allGlyphs = readGlyphs(page);
  const { pictures, scanBoxes } = findPictures(page, objects, allGlyphs);
  const glyphs = removeHiddenGlyphs(page, { glyphs: allGlyphs, objects, scanBoxes });
  const annotations = readAnnotations(page);
  const isUsable = !isGarbled(glyphs);
  const printedLines = isUsable ? addBoxes(layoutLines(glyphs), objects) : [];
  const textLayer = isUsable ? classifyTextLayer(printedLines, page) : 'garbled';
  const graphics = textLayer === 'dense' ? undefined : classifyGraphics(page, objects);
  closePage(page);

  const lines = insertAnnotations(printedLines, annotations);
  return {
    pageNumber,
    label: readPageLabel(document, pageNumber),
    width: page.width,
    height: page.height,
    textLayer,
    blocks: groupBlocks(lines, findMarginLines(lines, page)),
    commentText: annotations
      .filter((annotation) => !annotation.isRendered)
      .map((annotation) => annotation.text)
      .join('\n\n'),
    pictures,
    isScan: scanBoxes.length > 0,
    graphics,
  };
}

function readPageLabel({ api, documentHandle }, pageNumber) {
  return readOutputString(api, (pointer, byteCount) =>
    api.FPDF_GetPageLabel(documentHandle, pageNumber - 1, pointer, byteCount),
  );
}

function classifyGraphics(page, objects) {
  const { wasmExports, pageHandle } = page;
  const hasAnnotations = wasmExports.FPDFPage_GetAnnotCount(pageHandle) > 0;
  if (!hasAnnotations && objects.every((object) => object.type === 'text')) {
    return 'none';
  }
  const segmentCount = objects
    .filter((object) => object.type === 'path')
    .reduce((total, path) => total + wasmExports.FPDFPath_CountSegments(path.handle), 0);
  const imageCount = objects.filter((object) => object.type === 'image').length;
  const isTheme = segmentCount <= MAX_THEME_SEGMENT_COUNT && imageCount <= MAX_THEME_IMAGE_COUNT;
  return isTheme && !hasInkAnnotation(page) ? 'simple' : 'complex';
}

function addBoxes(lines, objects) {
  const boxByHandle = new Map();
  for (const { type, handle, box } of objects) {
    if (type === 'text') {
      boxByHandle.set(handle, box);
    }
  }
  const isPrinted = (glyph) => !glyph.isGenerated;
  return lines.map(({ text, glyphs, fontSize, baseline }) => ({
    text,
    glyphs,
    fontSize,
    baseline,
    box: mergeBoxes(
      boxByHandle.get(glyphs.find(isPrinted).objectId),
      boxByHandle.get(glyphs.findLast(isPrinted).objectId),
    ),
  }));
}

function classifyTextLayer(lines, { width, height }) {
  const bodyBox = {
    left: MARGIN_FRACTION * width,
    top: MARGIN_FRACTION * height,
    right: (1 - MARGIN_FRACTION) * width,
    bottom: (1 - MARGIN_FRACTION) * height,
  };
  const bodyLength = sumLengths(
    lines.filter((line) => !isEmptyBox(intersectBoxes(bodyBox, line.box))),
  );
  if (bodyLength > MAX_SPARSE_BODY_LENGTH || sumLengths(lines) > MAX_MARGIN_TEXT_LENGTH) {
    return 'dense';
  }
  return bodyLength > 0 ? 'sparse' : 'empty';
}

function sumLengths(lines) {
  return lines.reduce((total, line) => total + line.text.trim().length, 0);
}
