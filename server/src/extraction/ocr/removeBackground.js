import { createPipeline, toGrayImage, WHITE } from '../grayImage.js';

// The median's window is 152 pixels wide: larger than a heading's letters, smaller than a shadow.
const SAMPLE_STEP_PIXELS = 8;
const MEDIAN_WINDOW_SAMPLES = 19;
// These limit the amplification of sensor noise where the background is near white or black. The
// range for dark ink is lower, so that print in a deep shadow is read.
const MIN_LIGHT_INK_RANGE = 96;
const MIN_DARK_INK_RANGE = 24;

/**
 * Returns dark text on white, whatever the lighting and the colours. Ink is each pixel's distance
 * from the local background, so shadows disappear and light text on a dark slide turns dark.
 * Black on white is unchanged.
 *
 * @param {import('../grayImage.js').GrayImage} image
 * @returns {Promise<import('../grayImage.js').GrayImage>}
 */
export async function removeBackground(image) {
  const background = await estimateBackground(image);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const level = background.pixels[index];
    const difference = image.pixels[index] - level;
    const range =
      difference < 0
        ? Math.max(MIN_DARK_INK_RANGE, level)
        : Math.max(MIN_LIGHT_INK_RANGE, WHITE - level);
    pixels[index] = WHITE - (WHITE * Math.abs(difference)) / range;
  }
  return { ...image, pixels };
}

async function estimateBackground(image) {
  const { width, height } = image;
  // Samples, not averages: an average would include foreground pixels under dense text.
  const samples = await toGrayImage(
    createPipeline(image).resize({
      width: Math.ceil(width / SAMPLE_STEP_PIXELS),
      height: Math.ceil(height / SAMPLE_STEP_PIXELS),
      fit: 'fill',
      kernel: 'nearest',
    }),
  );
  const windowSize = Math.min(MEDIAN_WINDOW_SAMPLES, samples.width, samples.height);
  const medians = await toGrayImage(createPipeline(samples).median(windowSize));
  return toGrayImage(
    createPipeline(medians).resize({ width, height, fit: 'fill', kernel: 'linear' }),
  );
}
