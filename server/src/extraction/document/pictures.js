import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { LIMITS } from '../../contract.js';
import { createPipeline, stackImages, toGrayImage } from '../grayImage.js';
import { findChild, findDescendants } from './xml.js';

/** `ocr/decodeImage.js` blocks every other decoder, for the whole process. */
const RASTER_EXTENSIONS = ['jpg', 'png', 'apng', 'webp'];
const MAX_PICTURE_COUNT = 4;
const MAX_PICTURE_SIZE = { width: 1800, height: 2400 };
const PICTURE_GAP_PIXELS = 40;
const JPEG_QUALITY = 60;
/** `a:srcRect` gives each inset in thousandths of a percent. */
const CROP_UNIT_COUNT = 100_000;

/**
 * @typedef {object} Picture
 * @property {string | undefined} partName
 * @property {number} area In square EMU. Infinite if the picture inherits its size.
 * @property {{ l?: string, t?: string, r?: string, b?: string }} crop
 */

/**
 * @param {import('./openPackage.js').Part} part
 * @param {import('./xml.js').XmlElement} element A picture or a slide's background.
 * @returns {Picture}
 */
export function describePicture(part, element) {
  const [blip] = findDescendants(element, 'a:blip');
  const [crop] = findDescendants(element, 'a:srcRect');
  const size = findChild(findDescendants(element, 'a:xfrm')[0], 'a:ext')?.attributes;
  return {
    partName: part.findTargetById(blip?.attributes['r:embed']),
    area: size ? size.cx * size.cy : Infinity,
    crop: crop?.attributes ?? {},
  };
}

function computeVisibleRegion({ width, height }, crop) {
  const getInset = (side, length) =>
    Math.floor((Math.max(0, Number(crop[side]) || 0) / CROP_UNIT_COUNT) * length);
  const left = getInset('l', width);
  const top = getInset('t', height);
  return {
    left,
    top,
    width: width - left - getInset('r', width),
    height: height - top - getInset('b', height),
  };
}

async function decodePicture(bytes, crop) {
  const pipeline = sharp(bytes, { limitInputPixels: LIMITS.maxImagePixelCount });
  return toGrayImage(
    pipeline
      .extract(computeVisibleRegion(await pipeline.metadata(), crop))
      .resize({ ...MAX_PICTURE_SIZE, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );
}

/**
 * @param {import('./openPackage.js').OfficePackage} officePackage
 * @param {Picture[]} pictures
 * @returns {Promise<string | undefined>} A base64 JPEG of the largest raster pictures, one below
 *   the other; undefined if there is none.
 */
export async function renderPictures(officePackage, pictures) {
  const largestPictures = pictures
    .filter((picture) => officePackage.hasPart(picture.partName))
    .sort((first, second) => second.area - first.area)
    .slice(0, MAX_PICTURE_COUNT);
  const images = [];
  for (const { partName, crop } of pictures.filter((picture) =>
    largestPictures.includes(picture),
  )) {
    const bytes = await officePackage.readBytes(partName);
    if (RASTER_EXTENSIONS.includes((await fileTypeFromBuffer(bytes))?.ext)) {
      // A picture that cannot be decoded counts as one without legible text.
      images.push(await decodePicture(bytes, crop).catch(() => null));
    }
  }
  const decodedImages = images.filter(Boolean);
  if (decodedImages.length === 0) {
    return undefined;
  }
  const pipeline = createPipeline(stackImages(decodedImages, PICTURE_GAP_PIXELS)).jpeg({
    quality: JPEG_QUALITY,
  });
  return (await pipeline.toBuffer()).toString('base64');
}
