import sharp from 'sharp';

export const WHITE = 255;
/** On a white background, the lightest level that counts as ink. It includes pencil. */
export const MAX_INK_LEVEL = 195;
const MIN_EDGE_CONTRAST = 24;

const MAX_PAGE_ASPECT_RATIO = 2.3;
/** Five US Letter pages at 200 dpi. */
export const MAX_LONG_IMAGE_PIXEL_COUNT = 20_000_000;
/** Tesseract's coordinates have 16 bits. */
export const MAX_SIDE_PIXELS = 30_000;

/**
 * @typedef {object} GrayImage
 * @property {Uint8Array} pixels One byte per pixel, row by row; 0 is black.
 * @property {number} width
 * @property {number} height
 *
 * @typedef {{ left: number, top: number, right: number, bottom: number }} PixelBox Whole pixels;
 *   `right` and `bottom` are exclusive. It may extend past the image.
 */

/**
 * @param {{ width: number, height: number }} size
 * @returns {boolean} Whether it is longer than any sheet or screen, as a scrolling screenshot is.
 */
export function isLongImage({ width, height }) {
  return Math.max(width / height, height / width) > MAX_PAGE_ASPECT_RATIO;
}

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
 * @param {number} [minContrast] In gray levels.
 * @returns {number} From 0 to 1.
 */
export function measureEdgeDensity({ pixels, width }, minContrast = MIN_EDGE_CONTRAST) {
  let edgeCount = 0;
  for (let index = 1; index < pixels.length; index += 1) {
    if (Math.abs(pixels[index] - pixels[index - 1]) >= minContrast && index % width !== 0) {
      edgeCount += 1;
    }
  }
  return edgeCount / pixels.length;
}

/**
 * @param {GrayImage} image
 * @param {PixelBox} box
 * @returns {GrayImage} A copy of the part of `image` that is within `box`.
 */
export function cropImage(image, box) {
  const rows = listRows(image, box);
  return { pixels: Buffer.concat(rows), width: rows[0]?.length ?? 0, height: rows.length };
}

/**
 * Fills each row of `box` with the level at its left end, which is taken as the background.
 *
 * @param {GrayImage} image Is modified.
 * @param {PixelBox} box
 */
export function eraseRegion(image, box) {
  listRows(image, box).forEach((row) => row.fill(row[0]));
}

/**
 * @param {GrayImage[]} images Not empty.
 * @param {number} gapPixels
 * @returns {GrayImage} The images one below the other, on white.
 */
export function stackImages(images, gapPixels) {
  const width = Math.max(...images.map((image) => image.width));
  const height = images.reduce((total, image) => total + image.height + gapPixels, -gapPixels);
  const pixels = new Uint8Array(width * height).fill(WHITE);
  let top = 0;
  for (const image of images) {
    const rows = listRows(image, { left: 0, top: 0, right: image.width, bottom: image.height });
    for (const [y, row] of rows.entries()) {
      pixels.set(row, (top + y) * width);
    }
    top += image.height + gapPixels;
  }
  return { pixels, width, height };
}

function listRows({ pixels, width, height }, box) {
  const left = Math.max(0, box.left);
  const right = Math.max(left, Math.min(width, box.right));
  const rows = [];
  for (let y = Math.max(0, box.top); y < Math.min(height, box.bottom); y += 1) {
    rows.push(pixels.subarray(y * width + left, y * width + right));
  }
  return rows;
}
