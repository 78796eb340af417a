import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { Decompress } from 'fzstd';

import { readDataOffset } from './readZipDirectory';
import { assertDeckLimit, DeckError, decodePackagePart } from '../DeckError';

const READ_BYTES = 64 * 1024;
/** A decompressor returns only after all of its input, which a collection expands 10 to 100 times. */
const DEFLATE_CODEC = { Decompressor: Inflate, inputBytes: 4096 };
const ZSTD_CODEC = { Decompressor: Decompress, inputBytes: 1024 };
/** The limit of zstd's own decoder. fzstd would allocate a window of up to 2 GB. */
const MAX_WINDOW_BYTES = 2 ** 27;
const SINGLE_SEGMENT_FLAG = 0x20;

/**
 * @typedef {object} Archive
 * @property {import('./readZipDirectory').FileHandle} handle
 * @property {Map<string, import('./readZipDirectory').ZipEntry>} entries
 * @property {boolean} usesZstd Whether the content of each entry is a zstd frame.
 */

/**
 * @typedef {object} ReadOptions
 * @property {number} maxByteCount Of the decompressed content.
 * @property {import('../createProgressReporter').ProgressReporter} reportProgress
 */

async function* readStoredChunks(handle, entry, reportProgress) {
  const dataOffset = await readDataOffset(handle, entry);
  for (let offset = 0; offset < entry.compressedSize; offset += READ_BYTES) {
    const byteCount = Math.min(READ_BYTES, entry.compressedSize - offset);
    const chunk = await handle.readBytes(dataOffset + offset, byteCount);
    if (chunk.length < byteCount) {
      throw new DeckError('damaged', `${entry.name} must have ${entry.compressedSize} bytes`);
    }
    yield chunk;
    await reportProgress((offset + byteCount) / entry.compressedSize);
  }
}

async function* decompressChunks(chunks, { Decompressor, inputBytes }, entry, reportProgress) {
  const outputChunks = [];
  const decompressor = new Decompressor((chunk) => outputChunks.push(chunk));
  const pushInput = (bytes, isFinal) =>
    decodePackagePart(entry.name, () => decompressor.push(bytes, isFinal));

  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += inputBytes) {
      pushInput(chunk.subarray(offset, offset + inputBytes), false);
      yield* outputChunks.splice(0);
      await reportProgress();
    }
  }
  pushInput(new Uint8Array(0), true);
  yield* outputChunks;
}

async function* verifyChecksum(chunks, entry) {
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = CRC32.buf(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.checksum) {
    const message = `The CRC-32 of ${entry.name} must be ${entry.checksum}, received ${checksum}`;
    throw new DeckError('damaged', message);
  }
}

/** Bytes 4 and 5 of a frame are its header and window descriptors. */
async function* verifyWindowSize(chunks) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    if (byteCount === 0 && !(chunk[4] & SINGLE_SEGMENT_FLAG)) {
      const windowBytes = 2 ** (10 + (chunk[5] >> 3));
      assertDeckLimit('packageTooLarge', 'windowBytes', windowBytes, MAX_WINDOW_BYTES);
    }
    byteCount += chunk.length;
    yield chunk;
  }
}

/**
 * Streams the decompressed content of an entry. A zstd frame need not state its size, so the limit
 * is enforced on the output.
 *
 * @param {Archive} archive
 * @param {string} entryName
 * @param {ReadOptions} options
 * @yields {Uint8Array}
 * @throws {DeckError}
 */
export async function* readEntryChunks(archive, entryName, { maxByteCount, reportProgress }) {
  const entry = archive.entries.get(entryName);
  let chunks = readStoredChunks(archive.handle, entry, reportProgress);
  if (entry.isDeflated) {
    chunks = decompressChunks(chunks, DEFLATE_CODEC, entry, reportProgress);
  }
  chunks = verifyChecksum(chunks, entry);
  if (archive.usesZstd) {
    chunks = decompressChunks(verifyWindowSize(chunks), ZSTD_CODEC, entry, reportProgress);
  }
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    assertDeckLimit('packageTooLarge', `The size of ${entryName}`, byteCount, maxByteCount);
    yield chunk;
  }
}

/**
 * @param {Archive} archive
 * @param {string} entryName
 * @param {ReadOptions} options
 * @returns {Promise<Uint8Array>} The whole decompressed content.
 */
export async function readEntryBytes(archive, entryName, options) {
  const chunks = [];
  for await (const chunk of readEntryChunks(archive, entryName, options)) {
    chunks.push(chunk);
  }
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
