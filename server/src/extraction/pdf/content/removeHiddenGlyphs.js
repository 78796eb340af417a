import { cropImage, measureEdgeDensity } from '../../grayImage.js';
import {
  containsCenter,
  expandBox,
  getArea,
  intersectBoxes,
  isEmptyBox,
  mergeBoxes,
} from '../geometry.js';
import { GENERATED_SPACE } from '../glyph.js';
import {
  computeProbeScale,
  renderRegion,
  toPixelBox,
  withoutObjects,
} from '../render/renderPage.js';

const MIN_FONT_SIZE_POINTS = 1.5;
const PAPER_COLOR = 0xffffff;
const MAX_CHANNEL_DIFFERENCE = 8;
// Bounds the comparisons per text object on a map or a chart.
const MAX_BACKDROP_COUNT = 200;
// In square points: about one letter.
const MIN_BACKDROP_AREA = 40;
const MIN_EDGE_CONTRAST = 8;
const MIN_VISIBLE_EDGE_DENSITY = 0.005;

/** @typedef {import('./readPageObjects.js').PageObject} PageObject */

/**
 * Removes text that the page does not show: microscopic, outside the page or its clipping path,
 * transparent, covered, in a hidden layer, or in the colour of its background. Invisible text stays
 * if the page has ink at its position, because it is then the text layer of a scan or handwriting.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @param {object} content
 * @param {import('../glyph.js').Glyph[]} content.glyphs
 * @param {PageObject[]} content.objects
 * @param {import('../geometry.js').Box[]} content.scanBoxes Their text stays without a pixel test,
 *   which would decode every page of a scanned book.
 * @returns {import('../glyph.js').Glyph[]}
 */
export function removeHiddenGlyphs(page, { glyphs, objects, scanBoxes }) {
  const textObjects = objects.filter((object) => object.type === 'text');
  const backdrops = listBackdrops(objects);
  const candidates = textObjects.filter(
    (object) =>
      mayBeHidden(object, backdrops) && !scanBoxes.some((box) => containsCenter(box, object.box)),
  );
  const hiddenHandles = collectHandles(
    findObjectsWithoutInk(page, candidates, textObjects, glyphs),
  );
  const clippedHandles = collectHandles(textObjects.filter((object) => isEmptyBox(object.box)));
  if (hiddenHandles.size + clippedHandles.size === 0 && !glyphs.some(isMicroscopic)) {
    return glyphs;
  }

  const visibleGlyphs = [];
  let isInHiddenText = false;
  glyphs.forEach((glyph, index) => {
    if (glyph.isGenerated || glyph.text === ' ') {
      // A space within hidden text loses its position, so that it does not extend a visible line.
      visibleGlyphs.push(isInHiddenText && !glyph.isGenerated ? GENERATED_SPACE : glyph);
      return;
    }
    const isClipped =
      clippedHandles.has(glyph.objectId) && !continuesWord(glyphs[index - 1], visibleGlyphs);
    isInHiddenText = isClipped || isMicroscopic(glyph) || hiddenHandles.has(glyph.objectId);
    if (!isInHiddenText) {
      visibleGlyphs.push(glyph);
    }
  });
  return visibleGlyphs;
}

function collectHandles(objects) {
  return new Set(objects.map((object) => object.handle));
}

// A word that overflows its table cell stays whole.
function continuesWord(previous, visibleGlyphs) {
  return previous !== undefined && previous === visibleGlyphs.at(-1) && /\S/.test(previous.text);
}

// A Type 3 font has a scale of its own, so `fontSize` alone is not sufficient.
function isMicroscopic(glyph) {
  return (
    !glyph.isGenerated &&
    glyph.fontSize < MIN_FONT_SIZE_POINTS &&
    glyph.right - glyph.left < MIN_FONT_SIZE_POINTS * glyph.text.length
  );
}

// Topmost first.
function listBackdrops(objects) {
  return objects
    .filter((object) => object.type !== 'text' && object.isPainted)
    .filter((object) => getArea(object.box) >= MIN_BACKDROP_AREA)
    .sort((first, second) => getArea(second.box) - getArea(first.box))
    .slice(0, MAX_BACKDROP_COUNT)
    .sort((first, second) => second.zIndex - first.zIndex);
}

function mayBeHidden({ box, isPainted, isOptional, color, zIndex }, backdrops) {
  const area = getArea(box);
  // A space has no area.
  if (area === 0) {
    return false;
  }
  const backdrop = backdrops.find(
    (object) => containsCenter(object.box, box) && getArea(object.box) >= area,
  );
  if (!isPainted || isOptional || backdrop?.zIndex > zIndex) {
    return true;
  }
  return backdrop
    ? backdrop.type === 'path' && isSimilarColor(color, backdrop.color)
    : isSimilarColor(color, PAPER_COLOR);
}

function isSimilarColor(first, second) {
  const isSimilarChannel = (shift) =>
    Math.abs(((first >> shift) & 0xff) - ((second >> shift) & 0xff)) <= MAX_CHANNEL_DIFFERENCE;
  return isSimilarChannel(0) && isSimilarChannel(8) && isSimilarChannel(16);
}

function findObjectsWithoutInk(page, candidates, textObjects, glyphs) {
  if (candidates.length === 0) {
    return [];
  }
  // Other text is left out of the bitmap, since it may be printed over a candidate. The exception is
  // a copy of a candidate, as in text with a white outline: PDFium reads only the first copy.
  const candidateSet = new Set(candidates);
  const readHandles = new Set(glyphs.map((glyph) => glyph.objectId));
  const otherObjects = textObjects.filter(
    (object) => !candidateSet.has(object) && readHandles.has(object.handle),
  );
  const scale = computeProbeScale(page);
  const boxes = candidates.map(({ box }) => intersectBoxes(expandBox(box, 1 / scale), page.box));
  const origin = boxes.reduce(mergeBoxes);
  const image = withoutObjects(page, otherObjects, () => renderRegion(page, origin, scale));
  return candidates.filter((_, index) => {
    const region = cropImage(image, toPixelBox(boxes[index], origin, scale));
    return measureEdgeDensity(region, MIN_EDGE_CONTRAST) < MIN_VISIBLE_EDGE_DENSITY;
  });
}
