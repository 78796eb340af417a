import { MAX_INK_LEVEL, measureEdgeDensity } from '../grayImage.js';

// Less than one printed word on a page.
const MAX_BLANK_INK_FRACTION = 0.0001;
// A lower ink fraction is noise or the edge of a shadow.
const MIN_BLURRED_INK_FRACTION = 0.001;
// Sharp print has about one edge pixel per ink pixel, and a photograph in focus above 0.15.
const MIN_EDGES_PER_INK_PIXEL = 0.08;

/**
 * @param {import('../grayImage.js').GrayImage} image With its background removed.
 * @returns {boolean}
 */
export function isBlank(image) {
  return measureInkFraction(image) < MAX_BLANK_INK_FRACTION;
}

/**
 * @param {import('../grayImage.js').GrayImage} image With its background removed.
 * @returns {boolean} Whether the image has ink but almost no sharp edges.
 */
export function isBlurred(image) {
  const inkFraction = measureInkFraction(image);
  return (
    inkFraction >= MIN_BLURRED_INK_FRACTION &&
    measureEdgeDensity(image) < MIN_EDGES_PER_INK_PIXEL * inkFraction
  );
}

function measureInkFraction({ pixels }) {
  return pixels.reduce((count, level) => count + Number(level <= MAX_INK_LEVEL), 0) / pixels.length;
}
