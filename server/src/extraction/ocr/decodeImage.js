import sharp from 'sharp';
import { LIMITS } from '../../contract.js';
import { ApiError } from '../../errors.js';
import { toGrayImage } from '../grayImage.js';

// 2400 × 1800. The limit is an area, so that a long screenshot keeps a legible width.
const TARGET_PIXEL_COUNT = 4_320_000;
const MAX_SIDE_PIXELS = 12_000;
// Tesseract misreads text at screen resolution.
const SMALL_IMAGE_SCALE = 2;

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
 * @returns {Promise<{ width: number, height: number }>} The size after EXIF orientation.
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
  return { width, height };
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
  const { width, height } = await validateImage(imageBuffer);
  const scale = computeScale(width, height);
  const pipeline = sharp(imageBuffer, { autoOrient: true, failOn: 'truncated' })
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .flatten({ background: 'white' });
  return mapDecodeError(() => writeOutput(pipeline));
}

function computeScale(width, height) {
  const maxScale = Math.min(
    Math.sqrt(TARGET_PIXEL_COUNT / (width * height)),
    MAX_SIDE_PIXELS / Math.max(width, height),
  );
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
