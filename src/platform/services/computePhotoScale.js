/** The server reads an image at no more than these. */
const MAX_SHORT_SIDE_PIXELS = 1800;
const MAX_PIXEL_COUNT = 20_000_000;

/**
 * The long side has no limit of its own, because that would make a tall screenshot illegible.
 *
 * @param {{ width: number, height: number }} size In pixels.
 * @returns {number} The factor to scale a photo by before it is sent, at most 1.
 */
export function computePhotoScale({ width, height }) {
  return Math.min(
    1,
    MAX_SHORT_SIDE_PIXELS / Math.min(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
}
