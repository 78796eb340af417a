import sharp from 'sharp';
import { LIMITS } from '../../contract.js';
import { ApiError } from '../../errors.js';
import {
  isLongImage,
  MAX_LONG_IMAGE_PIXEL_COUNT,
  MAX_SIDE_PIXELS,
  toGrayImage,
  WHITE,
} from '../grayImage.js';

// 2400 × 1800.
const TARGET_PIXEL_COUNT = 4_320_000;
const TARGET_SHORT_SIDE_PIXELS = 1800;
// Tesseract misreads text at screen resolution.
const SMALL_IMAGE_SCALE = 2;

// For a transparent image, in order of preference. Gray shows both light and dark text.
const BACKGROUND_LEVELS = [WHITE, 0, 128];
const MIN_BACKGROUND_CONTRAST = 64;
const MAX_LOST_PIXEL_FRACTION = 0.02;
const ALPHA_SAMPLE_SIDE_PIXELS = 800;

// Uploads are untrusted, so no other decoder of libvips (SVG, TIFF, HEIF) may parse them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// The operation cache would keep a student's images in memory after the response.
sharp.cache(false);

/**
 * Checks an image's format and size from its header, without decoding the pixels.
 *
 * @param {Uint8Array} imageBuffer
 * @returns {Promise<{ width: number, height: number, hasAlpha: boolean }>} The size is that after
 *   EXIF orientation.
 */
export async function validateImage(imageBuffer) {
  const metadata = await mapDecodeError(() =>
    sharp(imageBuffer, { limitInputPixels: false }).metadata(),
  );
  const { width, height } = metadata.autoOrient;
  if (width * height > LIMITS.maxImagePixelCount) {
    throw new ApiError(
      'payload_too_large',
      `The image has ${width} × ${height} pixels; the limit is ${LIMITS.maxImagePixelCount}.`,
    );
  }
  return { width, height, hasAlpha: metadata.hasAlpha };
}

/**
 * @param {Uint8Array} imageBuffer
 * @returns {Promise<import('../grayImage.js').GrayImage>} At the resolution that OCR needs.
 */
export function decodeImage(imageBuffer) {
  return convertImage(imageBuffer, toGrayImage);
}

/**
 * @param {Uint8Array} imageBuffer
 * @returns {Promise<Buffer>} A colour JPEG without metadata, such as the photo's location.
 */
export function convertToJpeg(imageBuffer) {
  return convertImage(imageBuffer, (pipeline) => pipeline.jpeg().toBuffer());
}

async function convertImage(imageBuffer, writeOutput) {
  const { width, height, hasAlpha } = await validateImage(imageBuffer);
  const level = hasAlpha ? await mapDecodeError(() => selectBackgroundLevel(imageBuffer)) : WHITE;
  const scale = computeScale(width, height);
  const pipeline = sharp(imageBuffer, { autoOrient: true, failOn: 'truncated' })
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .flatten({ background: { r: level, g: level, b: level } });
  return mapDecodeError(() => writeOutput(pipeline));
}

// Selects the background that contrasts with the opaque pixels that border on transparent ones.
async function selectBackgroundLevel(imageBuffer) {
  const rgba = await sharp(imageBuffer, { failOn: 'truncated' })
    .resize(ALPHA_SAMPLE_SIDE_PIXELS, ALPHA_SAMPLE_SIDE_PIXELS, { fit: 'fill', kernel: 'nearest' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const edgeLevels = [];
  for (let index = 4; index < rgba.length; index += 4) {
    if (rgba[index + 3] >= 128 && rgba[index - 1] < 128) {
      edgeLevels.push(0.21 * rgba[index] + 0.72 * rgba[index + 1] + 0.07 * rgba[index + 2]);
    }
  }
  const lostCounts = BACKGROUND_LEVELS.map(
    (background) =>
      edgeLevels.filter((level) => Math.abs(level - background) < MIN_BACKGROUND_CONTRAST).length,
  );
  const maxLostCount = Math.min(...lostCounts) + MAX_LOST_PIXEL_FRACTION * edgeLevels.length;
  return BACKGROUND_LEVELS[lostCounts.findIndex((count) => count <= maxLostCount)];
}

function computeScale(width, height) {
  const maxScale = isLongImage({ width, height })
    ? Math.min(
        TARGET_SHORT_SIDE_PIXELS / Math.min(width, height),
        MAX_SIDE_PIXELS / Math.max(width, height),
        Math.sqrt(MAX_LONG_IMAGE_PIXEL_COUNT / (width * height)),
      )
    : Math.sqrt(TARGET_PIXEL_COUNT / (width * height));
  return maxScale >= SMALL_IMAGE_SCALE ? SMALL_IMAGE_SCALE : Math.min(1, maxScale);
}

async function mapDecodeError(decode) {
  try {
    return await decode();
  } catch (cause) {
    const detail = 'The file is not a JPEG, PNG or WebP image, or is truncated or corrupt.';
    throw new ApiError('image_unreadable', detail, { cause });
  }
}
