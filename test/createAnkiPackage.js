import { zipSync } from 'fflate';

import { createAnkiCollection, encodeMessage } from './createAnkiCollection';

/** The magic number, no content size, and a window of 128 KB. */
const ZSTD_FRAME_HEADER = [0x28, 0xb5, 0x2f, 0xfd, 0x00, 0x38];
const ZSTD_BLOCK_BYTES = 128 * 1024;
const ZSTD_BLOCK_TYPES = { raw: 0, runLength: 1 };

function encodeBlockHeader(blockType, byteCount, isLast) {
  const header = Buffer.alloc(3);
  header.writeUIntLE(byteCount * 8 + ZSTD_BLOCK_TYPES[blockType] * 2 + Number(isLast), 0, 3);
  return header;
}

function encodeFrame(blocks) {
  return Buffer.concat([
    Buffer.from(ZSTD_FRAME_HEADER),
    ...blocks,
    encodeBlockHeader('raw', 0, true),
  ]);
}

/**
 * Node 20 has no zstd encoder, and a frame of raw blocks needs none.
 *
 * @param {Uint8Array} bytes
 * @returns {Uint8Array}
 */
export function encodeRawFrame(bytes) {
  const blocks = [];
  for (let offset = 0; offset < bytes.length; offset += ZSTD_BLOCK_BYTES) {
    const block = bytes.subarray(offset, offset + ZSTD_BLOCK_BYTES);
    blocks.push(encodeBlockHeader('raw', block.length, false), block);
  }
  return encodeFrame(blocks);
}

/**
 * @param {number} minByteCount
 * @returns {Uint8Array} A tiny zstd frame of more than this many zeros.
 */
export function encodeZeroFrame(minByteCount) {
  const block = Buffer.concat([
    encodeBlockHeader('runLength', ZSTD_BLOCK_BYTES, false),
    Buffer.alloc(1),
  ]);
  return encodeFrame(Array(Math.floor(minByteCount / ZSTD_BLOCK_BYTES) + 1).fill(block));
}

/**
 * @param {import('./createAnkiCollection').TestNote[]} notes
 * @param {object} [options]
 * @param {'anki2' | 'anki21' | 'anki21b'} [options.format]
 * @param {Record<string, string | Uint8Array>} [options.media] Contents by file name.
 * @param {Record<string, Uint8Array>} [options.entries] Replace the ZIP entries of these names.
 * @param {(bytes: Uint8Array) => Uint8Array} [options.encodeZstd]
 * @returns {Promise<Uint8Array>}
 */
export async function createAnkiPackage(notes, options = {}) {
  const { format = 'anki21b', media = {}, entries, encodeZstd = encodeRawFrame } = options;
  const isLatest = format === 'anki21b';
  const encodeEntry = (content) =>
    isLatest ? encodeZstd(Buffer.from(content)) : Buffer.from(content);
  const fileNames = Object.keys(media);
  const mediaList = isLatest
    ? encodeMessage(fileNames.map((name) => [1, encodeMessage([[1, name]])]))
    : JSON.stringify({ ...fileNames });
  const allEntries = {
    ...(isLatest && { meta: encodeMessage([[1, 3]]) }),
    'collection.anki2': await createAnkiCollection([{ fields: ['Please update', 'Anki'] }], 11),
    [`collection.${format}`]: encodeEntry(await createAnkiCollection(notes, isLatest ? 18 : 11)),
    media: encodeEntry(mediaList),
    ...Object.values(media).map(encodeEntry),
    ...entries,
  };
  // fflate takes only its own realm's Uint8Array as a file, which in Jest a Buffer is not.
  const files = Object.entries(allEntries).map(([name, bytes]) => [name, new Uint8Array(bytes)]);
  return zipSync(Object.fromEntries(files), { level: isLatest ? 0 : 6 });
}
