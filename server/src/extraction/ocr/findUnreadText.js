import { cropImage } from '../grayImage.js';
import { computeMean, measureTile } from './measureTile.js';

// Narrow enough for a curved line to be level, and tall enough for three lines.
const TILE_WIDTH = 96;
const TILE_HEIGHT = 288;
const ROW_STEP = TILE_HEIGHT / 2;
// Print that shows through from the reverse side is fainter than this, relative to the read text.
const MIN_RELATIVE_AMPLITUDE = 0.12;
const MIN_READ_ROW_FRACTION = 0.1;
const MIN_UNREAD_TILE_COUNT = 5;
const MIN_UNREAD_FRACTION = 0.1;
// In a photograph, some of the inked tiles have the texture of text by chance.
const MIN_TEXT_FRACTION_OF_INK = 0.2;

/**
 * @typedef {object} UnreadText
 * @property {number} fraction Of the area of all text.
 * @property {boolean} isBlurred
 */

/**
 * Finds text for which Tesseract reported no line, as happens with pencil and where a photo is out
 * of focus.
 *
 * @param {import('../grayImage.js').GrayImage} image Upright, dark text on white.
 * @param {import('tesseract.js').Bbox[]} lineBoxes Of the lines that were read.
 * @returns {UnreadText | null}
 */
export function findUnreadText(image, lineBoxes) {
  const tiles = listTileRows(image).flatMap((boxes) => measureRow(image, boxes, lineBoxes));
  const readTiles = tiles.filter((tile) => tile.isRead && tile.hasInk);
  const minAmplitude =
    MIN_RELATIVE_AMPLITUDE * computeMean(readTiles.map((tile) => tile.amplitude));
  const inkTiles = tiles.filter(
    (tile) => !tile.isRead && tile.hasInk && tile.amplitude >= minAmplitude,
  );
  const unreadTiles = inkTiles.filter((tile) => tile.hasTextLines);

  const readTextCount = readTiles.filter((tile) => tile.hasTextLines).length;
  const isMostlyPicture = readTiles.length < inkTiles.length / 2;
  const minUnreadCount = Math.max(
    MIN_UNREAD_TILE_COUNT,
    MIN_UNREAD_FRACTION * readTextCount,
    isMostlyPicture ? MIN_TEXT_FRACTION_OF_INK * inkTiles.length : 0,
  );
  if (unreadTiles.length < minUnreadCount) {
    return null;
  }
  // Widely spaced lines are read but lack the texture, so they count at half of their area.
  const readCount = Math.max(readTextCount, readTiles.length / 2);
  return {
    fraction: unreadTiles.length / (unreadTiles.length + readCount),
    isBlurred: 2 * unreadTiles.filter((tile) => tile.isBlurred).length > unreadTiles.length,
  };
}

function listTileRows({ width, height }) {
  const rows = [];
  for (let top = 0; top + TILE_HEIGHT <= height; top += ROW_STEP) {
    const boxes = [];
    for (let left = 0; left + TILE_WIDTH <= width; left += TILE_WIDTH) {
      boxes.push({ left, top, right: left + TILE_WIDTH, bottom: top + TILE_HEIGHT });
    }
    rows.push(boxes);
  }
  return rows;
}

// A line of text spans at least two tiles. The edge of a ruled page and a spiral binding do not.
function measureRow(image, boxes, lineBoxes) {
  const tiles = boxes.map((box) => measureTile(cropImage(image, box)));
  return tiles.map((tile, index) => ({
    ...tile,
    hasTextLines:
      tile.hasTextLines && [index - 1, index + 1].some((other) => tiles[other]?.hasTextLines),
    isRead: isRead(boxes[index], lineBoxes),
  }));
}

function isRead({ left, top, right, bottom }, lineBoxes) {
  const readRowCount = lineBoxes
    .filter(({ x0, x1 }) => x0 < right && x1 > left)
    .reduce(
      (total, { y0, y1 }) => total + Math.max(0, Math.min(y1, bottom) - Math.max(y0, top)),
      0,
    );
  return readRowCount >= MIN_READ_ROW_FRACTION * TILE_HEIGHT;
}
