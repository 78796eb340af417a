import { crc32 } from 'node:zlib';
import { containsCenter, getArea, getSize, mergeBoxes } from '../geometry.js';
import { readOutputBuffer } from '../wasmMemory.js';

// A smaller picture is a logo or an icon, unless it is as wide as a line of text.
const MIN_AREA_FRACTION = 0.05;
const MIN_STRIP_WIDTH_FRACTION = 0.5;
const MIN_STRIP_HEIGHT_POINTS = 16;
// A picture that lies within this distance of the top or bottom edge is a letterhead.
const LETTERHEAD_FRACTION = 0.15;
// Fewer pixels are a fill or a gradient.
const MIN_PIXEL_COUNT = 4000;
const MIN_FULL_PAGE_FRACTION = 0.8;
const MAX_TILE_GAP_POINTS = 1;
const MIN_TEXT_LAYER_LENGTH = 40;
const MIN_HIDDEN_TO_VISIBLE_RATIO = 4;

/**
 * A raster image, or adjacent tiles that form one.
 *
 * @typedef {object} Picture
 * @property {import('../geometry.js').Box} box
 * @property {number} checksum Equal for the same picture on another page.
 * @property {number} pixelsPerPoint
 * @property {boolean} isFullPage
 * @property {number} zIndex
 */

/**
 * Finds the pictures that are large enough to hold text.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @param {import('./readPageObjects.js').PageObject[]} objects
 * @param {import('../glyph.js').Glyph[]} glyphs Including the hidden ones.
 * @returns {{ pictures: Picture[], scanBoxes: import('../geometry.js').Box[] }} A picture that has
 *   a text layer of its own is in `scanBoxes` only.
 */
export function findPictures(page, objects, glyphs) {
  const images = objects.filter(
    ({ type, isPainted, box }) => type === 'image' && isPainted && getArea(box) > 0,
  );
  const pictures = [];
  const scanBoxes = [];
  for (const { box, tiles } of mergeTiles(images).filter((group) => isLarge(group.box, page))) {
    const isFullPage = getArea(box) >= MIN_FULL_PAGE_FRACTION * getArea(page.box);
    const pixelCount = tiles.reduce((total, tile) => total + countPixels(page, tile), 0);
    if (pixelCount < MIN_PIXEL_COUNT) {
      continue;
    }
    const placement = { box, isFullPage, zIndex: tiles[0].zIndex };
    if (hasTextLayer(placement, objects, glyphs)) {
      scanBoxes.push(box);
    } else {
      const pixelsPerPoint = Math.sqrt(pixelCount / getArea(box));
      pictures.push({ ...placement, checksum: computeChecksum(page, tiles), pixelsPerPoint });
    }
  }
  return { pictures, scanBoxes };
}

// Printer drivers split a picture into horizontal strips.
function mergeTiles(images) {
  const groups = [];
  for (const image of images) {
    const group = groups.at(-1);
    if (group && isAdjacentStrip(group.box, image.box)) {
      group.box = mergeBoxes(group.box, image.box);
      group.tiles.push(image);
    } else {
      groups.push({ box: image.box, tiles: [image] });
    }
  }
  return groups;
}

function isAdjacentStrip(box, stripBox) {
  const isAligned = (first, second) => Math.abs(first - second) <= MAX_TILE_GAP_POINTS;
  return (
    isAligned(box.left, stripBox.left) &&
    isAligned(box.right, stripBox.right) &&
    (isAligned(box.bottom, stripBox.top) || isAligned(box.top, stripBox.bottom))
  );
}

function isLarge(box, page) {
  const { width, height } = getSize(box);
  const isStrip =
    width >= MIN_STRIP_WIDTH_FRACTION * page.width && height >= MIN_STRIP_HEIGHT_POINTS;
  const letterheadHeight = LETTERHEAD_FRACTION * Math.min(page.width, page.height);
  const isLetterhead = box.bottom <= letterheadHeight || box.top >= page.height - letterheadHeight;
  return !isLetterhead && (isStrip || getArea(box) >= MIN_AREA_FRACTION * getArea(page.box));
}

// OCR software makes its text invisible, or paints a full-page scan over it.
function hasTextLayer({ box, isFullPage, zIndex }, objects, glyphs) {
  const isHiddenByHandle = new Map(
    objects
      .filter((object) => object.type === 'text' && containsCenter(box, object.box))
      .map((object) => [
        object.handle,
        !object.isPainted || (isFullPage && object.zIndex < zIndex),
      ]),
  );
  const countCharacters = (isHidden) =>
    glyphs
      .filter((glyph) => isHiddenByHandle.get(glyph.objectId) === isHidden)
      .reduce((total, glyph) => total + glyph.text.length, 0);
  return (
    countCharacters(true) >
    Math.max(MIN_HIDDEN_TO_VISIBLE_RATIO * countCharacters(false), MIN_TEXT_LAYER_LENGTH)
  );
}

function countPixels({ api, wasmExports, scratchPointer }, { handle }) {
  wasmExports.FPDFImageObj_GetImagePixelSize(handle, scratchPointer, scratchPointer + 4);
  return api.pdfium.HEAPU32[scratchPointer / 4] * api.pdfium.HEAPU32[scratchPointer / 4 + 1];
}

function computeChecksum({ api }, tiles) {
  return tiles.reduce(
    (checksum, { handle }) =>
      readOutputBuffer(
        api,
        (pointer, byteCount) => api.FPDFImageObj_GetImageDataRaw(handle, pointer, byteCount),
        (buffer) => crc32(buffer, checksum),
      ),
    0,
  );
}
