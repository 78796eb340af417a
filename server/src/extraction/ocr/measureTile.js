import { WHITE } from '../grayImage.js';

const MIN_AMPLITUDE_LEVELS = 2;
// Ruled lines fill fewer rows than text does. Bars and shaded rows do not vary along their length.
const MIN_INKED_ROW_FRACTION = 0.25;
const MIN_COLUMN_VARIATION = 0.06;
// Horizontal gradient per unit of ink. Print and handwriting in focus are above 0.25.
const MIN_SHARPNESS = 0.11;

const MIN_LINE_SPACING_PIXELS = 14;
const MIN_AUTOCORRELATION = 0.35;
// Letters in focus have vertical strokes, and ruled lines have none.
const MIN_STROKE_GRADIENT_RATIO = 0.7;
const MIN_BLURRED_LINE_COUNT = 3;
// Blur merges the letters of a line, which leaves mostly vertical gradients.
const MIN_BLURRED_GRADIENT_RATIO = 1.4;

/**
 * @typedef {object} TileMeasurement
 * @property {boolean} hasInk
 * @property {boolean} hasTextLines
 * @property {boolean} isBlurred
 * @property {number} amplitude Standard deviation of the rows' ink, in gray levels.
 */

/**
 * Tests whether a tile has the texture of horizontal text lines, legible or not.
 *
 * @param {import('../grayImage.js').GrayImage} tile Dark text on white.
 * @returns {TileMeasurement}
 */
export function measureTile(tile) {
  const { rowInk, columnInk, horizontalGradient, verticalGradient } = computeProfiles(tile);
  const meanInk = computeMean(rowInk);
  const amplitude = Math.sqrt(computeMean(rowInk.map((ink) => (ink - meanInk) ** 2)));
  const rowScores = rowInk.map((ink) => (ink - meanInk) / amplitude);
  const isBlurred = horizontalGradient < MIN_SHARPNESS * meanInk;
  const hasBlurredLines =
    isBlurred &&
    verticalGradient >= MIN_BLURRED_GRADIENT_RATIO * horizontalGradient &&
    countPeaks(rowScores) >= MIN_BLURRED_LINE_COUNT;
  const hasUprightStrokes = horizontalGradient >= MIN_STROKE_GRADIENT_RATIO * verticalGradient;

  const hasInk = amplitude >= MIN_AMPLITUDE_LEVELS;
  const hasTextLines =
    hasInk &&
    rowScores.filter((score) => score > 0).length >= MIN_INKED_ROW_FRACTION * tile.height &&
    computeInterquartileRange(columnInk) >= MIN_COLUMN_VARIATION * meanInk &&
    (hasBlurredLines || (hasUprightStrokes && isPeriodic(rowScores)));
  return { hasInk, hasTextLines, isBlurred, amplitude };
}

/**
 * @param {number[] | Float32Array} values
 * @returns {number} 0 for no values.
 */
export function computeMean(values) {
  return values.reduce((total, value) => total + value, 0) / Math.max(1, values.length);
}

// Each result is a mean per pixel.
function computeProfiles({ pixels, width, height }) {
  const rowInk = new Float32Array(height);
  const columnInk = new Float32Array(width);
  let horizontalTotal = 0;
  let verticalTotal = 0;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const index = y * width + x;
      rowInk[y] += (WHITE - pixels[index]) / width;
      columnInk[x] += (WHITE - pixels[index]) / height;
      horizontalTotal += x > 0 ? Math.abs(pixels[index] - pixels[index - 1]) : 0;
      verticalTotal += y > 0 ? Math.abs(pixels[index] - pixels[index - width]) : 0;
    }
  }
  return {
    rowInk,
    columnInk,
    horizontalGradient: horizontalTotal / pixels.length,
    verticalGradient: verticalTotal / pixels.length,
  };
}

function computeInterquartileRange(values) {
  const sortedValues = values.toSorted();
  const quartileLength = Math.floor(values.length / 4);
  return sortedValues.at(-1 - quartileLength) - sortedValues[quartileLength];
}

// A peak rises half a standard deviation above the mean, and ends as far below it.
function countPeaks(scores) {
  let peakCount = 0;
  let isInPeak = false;
  for (const score of scores) {
    if (!isInPeak && score > 0.5) {
      peakCount += 1;
    }
    isInPeak = score > (isInPeak ? -0.5 : 0.5);
  }
  return peakCount;
}

// The autocorrelation turns negative, and then has a peak at the line spacing.
function isPeriodic(scores) {
  let hasTrough = false;
  for (let lag = 1; lag <= scores.length / 2; lag += 1) {
    let correlation = 0;
    for (let index = lag; index < scores.length; index += 1) {
      correlation += (scores[index] * scores[index - lag]) / scores.length;
    }
    if (hasTrough && lag >= MIN_LINE_SPACING_PIXELS && correlation >= MIN_AUTOCORRELATION) {
      return true;
    }
    hasTrough ||= correlation < 0;
  }
  return false;
}
