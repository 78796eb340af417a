import { createTimeSlicer } from '../../platform/time/createTimeSlicer';

const LINE_FEED = 0x0a;
/** Expo's TextDecoder is JavaScript, so a long line is decoded in pieces. */
const DECODE_CHUNK_BYTES = 32 * 1024;

/**
 * @typedef {object} ByteReader
 * @property {(maxLength: number) => Promise<string | null>} readLine The next non-empty line of
 *   UTF-8, trimmed; null at the end. A longer line than `maxLength` comes in pieces, which bounds
 *   the memory that a file without line breaks can take.
 * @property {(byteCount: number) => Promise<Uint8Array | null>} readBytes Null if fewer remain.
 */

/**
 * @param {AsyncIterator<Uint8Array> | Iterator<Uint8Array>} byteChunks
 * @returns {ByteReader} It holds one chunk at a time.
 */
export function createByteReader(byteChunks) {
  const decoder = new TextDecoder();
  const yieldIfDue = createTimeSlicer();
  let unreadBytes = new Uint8Array(0);

  async function hasUnreadBytes() {
    await yieldIfDue();
    while (unreadBytes?.length === 0) {
      unreadBytes = (await byteChunks.next()).value;
    }
    return unreadBytes !== undefined;
  }

  function consumeBytes(maxByteCount) {
    const bytes = unreadBytes.subarray(0, maxByteCount);
    unreadBytes = unreadBytes.subarray(bytes.length);
    return bytes;
  }

  async function readLine(maxLength) {
    let line = '';
    let isComplete = false;
    while (!isComplete && line.length <= maxLength && (await hasUnreadBytes())) {
      const lineFeedIndex = unreadBytes.subarray(0, DECODE_CHUNK_BYTES).indexOf(LINE_FEED);
      const bytes = consumeBytes(lineFeedIndex === -1 ? DECODE_CHUNK_BYTES : lineFeedIndex + 1);
      const text = decoder.decode(bytes, { stream: true });
      line += line === '' ? text.trimStart() : text;
      isComplete = lineFeedIndex !== -1 && line !== '';
    }
    return line.trimEnd() || null;
  }

  async function readBytes(byteCount) {
    const result = new Uint8Array(byteCount);
    let offset = 0;
    while (offset < byteCount && (await hasUnreadBytes())) {
      const bytes = consumeBytes(byteCount - offset);
      result.set(bytes, offset);
      offset += bytes.length;
    }
    return offset === byteCount ? result : null;
  }

  return { readLine, readBytes };
}
