import {
  eraseRegion,
  MAX_LONG_IMAGE_PIXEL_COUNT,
  MAX_SIDE_PIXELS,
  measureEdgeDensity,
  stackImages,
} from '../../grayImage.js';
import { containsCenter, expandBox, getArea, getSize, intersectBoxes } from '../geometry.js';
import { computeOcrScale, renderRegion, toPixelBox, withoutObjects } from './renderPage.js';

const MAX_UPSCALE_FACTOR = 2;
// About one printed word. A fill or a gradient has less.
const MIN_EDGE_DENSITY = 0.0005;
const MIN_CONTAINED_FRACTION = 0.9;
// A taller text box is a rotated watermark, which covers little of its area.
const MAX_LINE_HEIGHT_FRACTION = 0.08;
const TEXT_PADDING_PIXELS = 3;
const PICTURE_GAP_PIXELS = 48;

/**
 * Renders `pictures` one below the other. The page's real text, and what lies directly under it,
 * is left out, so that OCR does not repeat it.
 *
 * @param {import('../loadPage.js').PdfPage} page
 * @param {import('../content/findPictures.js').Picture[]} pictures
 * @param {import('../content/readPageObjects.js').PageObject[]} textObjects
 * @returns {import('../../grayImage.js').GrayImage | null} `null` if no picture can hold text.
 */
export function renderFigure(page, pictures, textObjects) {
  const regions = limitTotalSize(
    removeContainedPictures(pictures).map((picture) => ({
      ...picture,
      scale: computePictureScale(picture, page),
    })),
  );
  const images = withoutObjects(page, textObjects, () =>
    regions.map((region) => renderPicture(page, region, textObjects)),
  ).filter((image) => measureEdgeDensity(image) >= MIN_EDGE_DENSITY);
  return images.length > 0 ? stackImages(images, PICTURE_GAP_PIXELS) : null;
}

// The image of a picture also shows the pictures that are painted on it.
function removeContainedPictures(pictures) {
  const outerPictures = [];
  for (const picture of pictures.toSorted(
    (first, second) => getArea(second.box) - getArea(first.box),
  )) {
    const minOverlap = MIN_CONTAINED_FRACTION * getArea(picture.box);
    if (!outerPictures.some(({ box }) => getArea(intersectBoxes(box, picture.box)) >= minOverlap)) {
      outerPictures.push(picture);
    }
  }
  return outerPictures.sort(
    (first, second) => first.box.top - second.box.top || first.box.left - second.box.left,
  );
}

function computePictureScale({ box, pixelsPerPoint }, page) {
  return Math.min(
    Math.max(pixelsPerPoint, computeOcrScale(page)),
    MAX_UPSCALE_FACTOR * pixelsPerPoint,
    computeOcrScale(getSize(box)),
  );
}

function limitTotalSize(regions) {
  const width = Math.max(0, ...regions.map(({ box, scale }) => getSize(box).width * scale));
  const height = regions.reduce((total, { box, scale }) => total + getSize(box).height * scale, 0);
  const factor = Math.min(
    1,
    MAX_SIDE_PIXELS / height,
    Math.sqrt(MAX_LONG_IMAGE_PIXEL_COUNT / (width * height)),
  );
  return regions.map((region) => ({ ...region, scale: region.scale * factor }));
}

function renderPicture(page, { box, scale, zIndex: pictureZIndex }, textObjects) {
  const image = renderRegion(page, box, scale);
  const maxLineHeight = MAX_LINE_HEIGHT_FRACTION * Math.min(page.width, page.height);
  for (const { box: textBox, isPainted, zIndex } of textObjects) {
    const isCovered = isPainted && zIndex < pictureZIndex;
    if (!isCovered && containsCenter(box, textBox) && getSize(textBox).height <= maxLineHeight) {
      eraseRegion(image, toPixelBox(expandBox(textBox, TEXT_PADDING_PIXELS / scale), box, scale));
    }
  }
  return image;
}
