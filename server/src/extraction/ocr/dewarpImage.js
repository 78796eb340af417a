import { WHITE } from '../grayImage.js';
import { CELL_PIXELS, estimateLineSlopes } from './estimateLineSlopes.js';

/**
 * Straightens text lines that curve or converge, as in a photo of an open book. Tesseract
 * otherwise interleaves the words of adjacent lines.
 *
 * @param {import('../grayImage.js').GrayImage} image Upright, dark text on white.
 * @returns {import('../grayImage.js').GrayImage}
 */
export function dewarpImage(image) {
  const { width, height } = image;
  const slopes = estimateLineSlopes(image);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    const curve = traceCurve(slopes, y);
    for (let x = 0; x < width; x += 1) {
      const sourceY = interpolateValue(curve, x / CELL_PIXELS);
      const upperIndex = Math.floor(sourceY) * width + x;
      const upperLevel = image.pixels[upperIndex] ?? WHITE;
      const lowerLevel = image.pixels[upperIndex + width] ?? WHITE;
      pixels[y * width + x] =
        upperLevel + (lowerLevel - upperLevel) * (sourceY - Math.floor(sourceY));
    }
  }
  return { pixels, width, height };
}

// Follows the slopes outwards from the middle column, and returns the y at each column.
function traceCurve(slopes, middleY) {
  const middleColumn = Math.floor(slopes.length / 2);
  const curve = new Array(slopes.length).fill(middleY);
  for (let column = middleColumn; column < slopes.length - 1; column += 1) {
    curve[column + 1] =
      curve[column] + interpolateValue(slopes[column], curve[column] / CELL_PIXELS);
  }
  for (let column = middleColumn; column > 0; column -= 1) {
    curve[column - 1] =
      curve[column] - interpolateValue(slopes[column - 1], curve[column] / CELL_PIXELS);
  }
  return curve;
}

function interpolateValue(values, position) {
  const index = Math.max(0, Math.min(Math.floor(position), values.length - 2));
  const fraction = Math.max(0, Math.min(position - index, 1));
  return values[index] + (values[index + 1] - values[index]) * fraction;
}
