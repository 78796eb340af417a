import { MAX_INK_LEVEL } from '../grayImage.js';

const MAX_SKEW_DEGREES = 30;
// Tesseract corrects a smaller skew itself.
const MIN_SKEW_DEGREES = 3;
const STEP_DEGREES = 0.5;
// Rotating a long strip, such as a scrolling screenshot, would multiply its area.
const MAX_ASPECT_RATIO = 4;
const BIN_PIXELS = 4;
const SAMPLE_INTERVAL = 11;

/**
 * Finds the angle that maximizes the contrast of the projection profile: that of the text lines.
 * The lines may be horizontal or vertical, since the page's orientation is not yet known.
 *
 * @param {import('../grayImage.js').GrayImage} image Dark text on white.
 * @returns {number} Clockwise degrees; 0 for a skew that needs no correction.
 */
export function estimateSkew(image) {
  const { width, height } = image;
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) {
    return 0;
  }
  const points = sampleInkPoints(image);
  const diagonal = Math.hypot(width, height);
  let bestCandidate = { degrees: 0, contrast: 0 };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += STEP_DEGREES) {
    const contrast = Math.max(
      measureProjectionContrast(points, degrees, diagonal),
      measureProjectionContrast(points, degrees + 90, diagonal),
    );
    if (contrast > bestCandidate.contrast) {
      bestCandidate = { degrees, contrast };
    }
  }
  return Math.abs(bestCandidate.degrees) >= MIN_SKEW_DEGREES ? bestCandidate.degrees : 0;
}

// The interval counts ink pixels. Counting all pixels would sample a lattice, whose diagonals look
// like skewed lines.
function sampleInkPoints({ pixels, width }) {
  const points = [];
  let inkCount = 0;
  for (let index = 0; index < pixels.length; index += 1) {
    if (pixels[index] <= MAX_INK_LEVEL) {
      inkCount += 1;
      if (inkCount % SAMPLE_INTERVAL === 0) {
        points.push({ x: index % width, y: Math.floor(index / width) });
      }
    }
  }
  return points;
}

function measureProjectionContrast(points, degrees, diagonal) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const inkCounts = new Uint32Array(Math.ceil((2 * diagonal) / BIN_PIXELS));
  for (const { x, y } of points) {
    inkCounts[Math.floor((diagonal + y * cosine - x * sine) / BIN_PIXELS)] += 1;
  }
  let contrast = 0;
  for (let index = 1; index < inkCounts.length; index += 1) {
    contrast += (inkCounts[index] - inkCounts[index - 1]) ** 2;
  }
  return contrast;
}
