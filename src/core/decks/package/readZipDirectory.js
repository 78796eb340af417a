import { assertDeckLimit, DeckError, decodePackagePart } from '../DeckError';
import { MAX_INDEX_BYTES } from '../deckLimits';

// fflate reads a ZIP directory only from an archive that is wholly in memory.
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER_BYTES = 30;
const MAX_COMMENT_BYTES = 0xffff;

/** @typedef {import('../../../platform/services/packageFileService').FileHandle} FileHandle */

/**
 * @typedef {object} ZipEntry
 * @property {string} name
 * @property {boolean} isDeflated
 * @property {number} checksum CRC-32, as a signed integer.
 * @property {number} uncompressedSize
 * @property {number} compressedSize
 * @property {number} headerOffset
 */

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** The entries of an Anki package have ASCII names. */
function decodeName(bytes) {
  return String.fromCharCode(...bytes);
}

function parseEndRecord(view) {
  let offset = view.byteLength - END_RECORD.byteCount;
  while (view.getUint32(offset, true) !== END_RECORD.signature) {
    offset -= 1;
  }
  const locatorOffset = offset - ZIP64_LOCATOR.byteCount;
  if (view.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    return { zip64Offset: getUint64(view, locatorOffset + 8) };
  }
  return { size: view.getUint32(offset + 12, true), offset: view.getUint32(offset + 16, true) };
}

async function locateDirectory(handle, byteCount) {
  const maxTailBytes = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tail = await handle.readBytes(Math.max(0, byteCount - maxTailBytes), maxTailBytes);
  const location = decodePackagePart('The end record', () => parseEndRecord(createView(tail)));
  if (location.zip64Offset === undefined) {
    return location;
  }
  const view = createView(await handle.readBytes(location.zip64Offset, ZIP64_END_RECORD_BYTES));
  return decodePackagePart('The ZIP64 end record', () => ({
    size: getUint64(view, 40),
    offset: getUint64(view, 48),
  }));
}

/** A value that is `ZIP64_MARKER` is stored in the ZIP64 extra field, in the order of `values`. */
function resolveZip64Values(view, extraOffset, values) {
  if (!values.includes(ZIP64_MARKER)) {
    return values;
  }
  let fieldOffset = extraOffset;
  while (view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER ? getUint64(view, fieldOffset + 4 + 8 * valueIndex++) : value,
  );
}

function parseDirectoryHeader(bytes, view, offset) {
  if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
    throw new Error(`no header signature at offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER.byteCount;
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const [uncompressedSize, compressedSize, headerOffset] = resolveZip64Values(
    view,
    extraOffset,
    [24, 20, 42].map((fieldOffset) => view.getUint32(offset + fieldOffset, true)),
  );
  const entry = {
    name: decodeName(bytes.subarray(nameOffset, extraOffset)),
    isDeflated: view.getUint16(offset + 10, true) !== 0,
    checksum: view.getInt32(offset + 16, true),
    uncompressedSize,
    compressedSize,
    headerOffset,
  };
  const trailerBytes = view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  const nextOffset = extraOffset + trailerBytes;
  if (nextOffset > bytes.length) {
    throw new Error(`the header at offset ${offset} must end within ${bytes.length} bytes`);
  }
  return { entry, nextOffset };
}

/**
 * @param {FileHandle} handle
 * @param {number} byteCount The size of the archive.
 * @param {import('../createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<Map<string, ZipEntry>>} The entries by name.
 */
export async function readZipDirectory(handle, byteCount, reportProgress) {
  const location = await locateDirectory(handle, byteCount);
  if (location.offset + location.size > byteCount) {
    throw new DeckError('damaged', `The ZIP directory must end within ${byteCount} bytes`);
  }
  assertDeckLimit('packageTooLarge', 'The ZIP directory size', location.size, MAX_INDEX_BYTES);
  const bytes = await handle.readBytes(location.offset, location.size);
  const view = createView(bytes);
  const entries = new Map();
  let offset = 0;
  const parseNextHeader = () => parseDirectoryHeader(bytes, view, offset);
  while (offset < bytes.length) {
    const { entry, nextOffset } = decodePackagePart('The ZIP directory', parseNextHeader);
    entries.set(entry.name, entry);
    // No checksum covers a name. If the collection's were damaged, its decoy would be read.
    if (Number.isNaN(Number(entry.name))) {
      await readDataOffset(handle, entry);
    }
    offset = nextOffset;
    await reportProgress(offset / bytes.length);
  }
  return entries;
}

/**
 * @param {FileHandle} handle
 * @param {ZipEntry} entry
 * @returns {Promise<number>} The offset of the entry's data, which follows its local header.
 */
export async function readDataOffset(handle, { name, headerOffset }) {
  const bytes = await handle.readBytes(headerOffset, LOCAL_HEADER_BYTES + name.length);
  if (decodeName(bytes.subarray(LOCAL_HEADER_BYTES)) !== name) {
    throw new DeckError('damaged', `The header at offset ${headerOffset} must name ${name}`);
  }
  return decodePackagePart(
    `The header of ${name}`,
    () => headerOffset + bytes.length + createView(bytes).getUint16(28, true),
  );
}
