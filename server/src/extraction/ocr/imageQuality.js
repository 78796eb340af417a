import { MAX_INK_LEVEL, measureEdgeDensity } from '../grayImage.js';

// Less than one printed word on a page.
const MAX_BLANK_INK_FRACTION = 0.0001;
// An ink fraction under `minInkFraction` is noise or the edge of a shadow.
const BLUR_CRITERIA = [
  // Sharp print has about one edge pixel per ink pixel, and a photograph in focus above 0.15.
  { maxInkLevel: MAX_INK_LEVEL, minInkFraction: 0.001, maxEdgesPerInkPixel: 0.08 },
  // Heavy blur leaves only faint ink, and no edges.
  { maxInkLevel: 245, minInkFraction: 0.01, maxEdgesPerInkPixel: 0.005 },
];

/**
 * @param {import('../grayImage.js').GrayImage} image With its background removed.
 * @returns {boolean}
 */
export function isBlank(image) {
  return measureInkFraction(image, MAX_INK_LEVEL) < MAX_BLANK_INK_FRACTION;
}

/**
 * @param {import('../grayImage.js').GrayImage} image With its background removed.
 * @returns {boolean} Whether the image has ink but almost no sharp edges.
 */
export function isBlurred(image) {
  const edgeDensity = measureEdgeDensity(image);
  return BLUR_CRITERIA.some(({ maxInkLevel, minInkFraction, maxEdgesPerInkPixel }) => {
    const inkFraction = measureInkFraction(image, maxInkLevel);
    return inkFraction >= minInkFraction && edgeDensity < maxEdgesPerInkPixel * inkFraction;
  });
}

function measureInkFraction({ pixels }, maxInkLevel) {
  return pixels.reduce((count, level) => count + Number(level <= maxInkLevel), 0) / pixels.length;
}
