import { createPipeline, toGrayImage, WHITE } from '../grayImage.js';
import { isBlank } from './imageQuality.js';
import { removeBackground } from './removeBackground.js';

// Levels are measured at this fraction of the size, which averages out sensor noise.
const SAMPLE_SCALE = 1 / 3;
// Less than one printed word.
const OUTLIER_FRACTION = 0.0001;
const MAX_DARK_HIGHLIGHT_LEVEL = 80;
const CORRECTED_HIGHLIGHT_LEVEL = 230;
const DENOISE_SIGMA = 1;
// Ink that differs less from the paper is noise. Ink that differs more needs no correction.
const MIN_FAINT_CONTRAST = 12;
const MAX_FAINT_CONTRAST = 64;
const CORRECTED_CONTRAST = 200;

/**
 * @typedef {object} PreparedImage
 * @property {import('../grayImage.js').GrayImage} image Dark text on white.
 * @property {boolean} isDark The original is underexposed.
 * @property {boolean} isBlank False if `isDark`, because darkness can hide text.
 */

/**
 * Corrects the exposure, the background and the contrast of an image.
 *
 * @param {import('../grayImage.js').GrayImage} original
 * @returns {Promise<PreparedImage>}
 */
export async function prepareImage(original) {
  const { maxLevel } = await measureLevelRange(original);
  const isDark = maxLevel <= MAX_DARK_HIGHLIGHT_LEVEL;
  const gain = CORRECTED_HIGHLIGHT_LEVEL / Math.max(1, maxLevel);
  const exposedImage = isDark ? await amplifyLevels(original, gain, 0) : original;
  const image = await darkenFaintInk(await removeBackground(exposedImage));
  return { image, isDark, isBlank: !isDark && isBlank(image) };
}

// Overexposure, pencil and heavy blur leave no pixel that is dark enough to count as ink.
async function darkenFaintInk(image) {
  const contrast = WHITE - (await measureLevelRange(image)).minLevel;
  if (contrast < MIN_FAINT_CONTRAST || contrast > MAX_FAINT_CONTRAST) {
    return image;
  }
  const gain = CORRECTED_CONTRAST / contrast;
  return amplifyLevels(image, gain, WHITE * (1 - gain));
}

async function amplifyLevels(image, gain, offset) {
  // In one pipeline, sharp would blur first and round away the few levels of the signal.
  const amplifiedImage = await toGrayImage(createPipeline(image).linear(gain, offset));
  return toGrayImage(createPipeline(amplifiedImage).blur(DENOISE_SIGMA));
}

async function measureLevelRange(image) {
  const [width, height] = [image.width, image.height].map((side) => Math.ceil(side * SAMPLE_SCALE));
  const { pixels } = await toGrayImage(
    createPipeline(image).resize({ width, height, fit: 'fill', kernel: 'linear' }),
  );
  const levels = pixels.sort();
  const outlierCount = Math.floor(OUTLIER_FRACTION * levels.length);
  return { minLevel: levels[outlierCount], maxLevel: levels.at(-1 - outlierCount) };
}
