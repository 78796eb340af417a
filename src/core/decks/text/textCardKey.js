import CRC32 from 'crc-32';

/**
 * A row has no identifier, so a card is known by its content.
 *
 * @param {{ front: string, back: string }} content
 * @returns {string}
 */
export function computeTextCardKey({ front, back }) {
  return `text:${CRC32.str(front)}:${CRC32.str(back)}`;
}

/**
 * @param {string} textCardKey
 * @returns {string} The prefix that the keys of all cards with the same front share.
 */
export function getFrontPrefix(textCardKey) {
  return textCardKey.slice(0, textCardKey.lastIndexOf(':') + 1);
}
