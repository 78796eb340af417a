import { MAX_INK_LEVEL } from '../grayImage.js';

export const CELL_PIXELS = 48;
const MAX_SHIFT_PIXELS = 12;
// About four lines of text.
const WINDOW_RADIUS_PIXELS = 96;
const SMOOTHING_RADIUS_CELLS = 3;

/**
 * Measures the local slope of the text lines. The image is divided into vertical strips, and at each
 * height the slope is the shift that best aligns a strip's rows of ink with its right neighbour's.
 *
 * @param {import('../grayImage.js').GrayImage} image Upright, dark text on white.
 * @returns {number[][]} By column and row of the cell grid, the pixels that a line descends
 *   across the cell.
 */
export function estimateLineSlopes(image) {
  const profiles = computeStripProfiles(image);
  const rowCount = Math.ceil(image.height / CELL_PIXELS) + 1;
  const matches = profiles.map((profile, column) =>
    Array.from({ length: rowCount }, (_, row) =>
      matchProfiles(profile, profiles[column + 1] ?? [], row * CELL_PIXELS),
    ),
  );
  return matches.map((cells, column) => cells.map((_, row) => smoothShift(matches, column, row)));
}

function computeStripProfiles({ pixels, width, height }) {
  const stripCount = Math.ceil(width / CELL_PIXELS) + 1;
  const profiles = Array.from({ length: stripCount }, () => new Uint8Array(height));
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (pixels[y * width + x] <= MAX_INK_LEVEL) {
        profiles[Math.round(x / CELL_PIXELS)][y] += 1;
      }
    }
  }
  return profiles;
}

function matchProfiles(leftProfile, rightProfile, centerY) {
  const scores = [];
  for (let shift = -MAX_SHIFT_PIXELS; shift <= MAX_SHIFT_PIXELS; shift += 1) {
    let score = 0;
    for (let y = centerY - WINDOW_RADIUS_PIXELS; y <= centerY + WINDOW_RADIUS_PIXELS; y += 1) {
      score += (leftProfile[y] ?? 0) * (rightProfile[y + shift] ?? 0);
    }
    scores.push(score);
  }
  const bestScore = Math.max(...scores);
  return {
    shift: scores.indexOf(bestScore) - MAX_SHIFT_PIXELS,
    // Margins and solid areas have the same score at every shift, and so have no weight.
    weight: bestScore - Math.min(...scores),
  };
}

function smoothShift(matches, column, row) {
  let weightedTotal = 0;
  let totalWeight = 0;
  for (let dx = -SMOOTHING_RADIUS_CELLS; dx <= SMOOTHING_RADIUS_CELLS; dx += 1) {
    for (let dy = -SMOOTHING_RADIUS_CELLS; dy <= SMOOTHING_RADIUS_CELLS; dy += 1) {
      const match = matches[column + dx]?.[row + dy];
      if (match) {
        const weight = match.weight * Math.exp(-(dx * dx + dy * dy) / SMOOTHING_RADIUS_CELLS);
        weightedTotal += weight * match.shift;
        totalWeight += weight;
      }
    }
  }
  return totalWeight > 0 ? weightedTotal / totalWeight : 0;
}
