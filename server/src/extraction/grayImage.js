import sharp from 'sharp';

export const WHITE = 255;
/** On a white background, the lightest level that counts as ink. It includes pencil. */
export const MAX_INK_LEVEL = 195;
const MIN_EDGE_CONTRAST = 24;

/**
 * @typedef {object} GrayImage
 * @property {Uint8Array} pixels One byte per pixel, row by row; 0 is black.
 * @property {number} width
 * @property {number} height
 */

/**
 * @param {GrayImage} image
 * @returns {import('sharp').Sharp} A pipeline whose output has one channel.
 */
export function createPipeline({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

/**
 * @param {import('sharp').Sharp} pipeline Must have no alpha channel.
 * @returns {Promise<GrayImage>}
 */
export async function toGrayImage(pipeline) {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/**
 * Returns the fraction of pixels that contrast with their left neighbour. Glyph strokes count;
 * paper, gradients and horizontal rules do not.
 *
 * @param {GrayImage} image
 * @returns {number} From 0 to 1.
 */
export function measureEdgeDensity({ pixels, width }) {
  let edgeCount = 0;
  for (let index = 1; index < pixels.length; index += 1) {
    if (Math.abs(pixels[index] - pixels[index - 1]) >= MIN_EDGE_CONTRAST && index % width !== 0) {
      edgeCount += 1;
    }
  }
  return edgeCount / pixels.length;
}
