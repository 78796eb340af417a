import { posix } from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { LIMITS } from '../../contract.js';
import { ApiError } from '../../errors.js';
import { findDescendants, parseXml } from './xml.js';

/** The container of .doc and .ppt, and of every password-protected Office file. */
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');
/** Entries of Keynote and Pages files, and of OpenDocument files. */
const OTHER_FORMAT_ENTRY_PATTERN = /\.iwa$|(^|\/)index\.(zip|apxl)$|^content\.xml$/;
const MAX_ENTRY_COUNT = 20_000;

/**
 * @typedef {object} Part
 * @property {import('./xml.js').XmlElement} root
 * @property {(relationshipId: string) => string | undefined} findTargetById
 * @property {(type: string) => string | undefined} findTargetByType `type` is the last segment of
 *   a relationship's type URI. Both return a part name, and ignore external targets.
 *
 * @typedef {object} OfficePackage
 * @property {string} mainPartName
 * @property {(partName: string | undefined) => boolean} hasPart
 * @property {(partName: string) => Promise<Buffer>} readBytes
 * @property {(partName: string) => Promise<Part>} readPart
 */

function rejectCompoundFile(fileBuffer) {
  if (!COMPOUND_FILE_SIGNATURE.equals(fileBuffer.subarray(0, COMPOUND_FILE_SIGNATURE.length))) {
    return;
  }
  throw fileBuffer.includes(ENCRYPTED_STREAM_NAME)
    ? new ApiError('document_encrypted', 'file is encrypted; it must be saved without a password.')
    : new ApiError('document_legacy', 'file must be PPTX or DOCX, received a binary Office file.');
}

function rejectInvalidArchive(cause) {
  throw new ApiError('document_unreadable', 'file is not a valid ZIP archive.', { cause });
}

/** Part names are case-insensitive, so the keys are in lower case. */
async function listEntries(archive) {
  const entries = new Map();
  for await (const entry of archive.eachEntry()) {
    entries.set(entry.fileName.toLowerCase(), entry);
  }
  return entries;
}

/**
 * Opens a PPTX or DOCX. Parts are inflated on demand, within one limit on their total size.
 *
 * @param {Buffer} fileBuffer
 * @returns {Promise<OfficePackage>}
 */
export async function openPackage(fileBuffer) {
  rejectCompoundFile(fileBuffer);
  const archive = await yauzl.fromBufferPromise(fileBuffer).catch(rejectInvalidArchive);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw new ApiError('payload_too_large', `file has over ${MAX_ENTRY_COUNT} ZIP entries.`);
  }
  const entries = await listEntries(archive).catch(rejectInvalidArchive);
  const hasPart = (partName) => entries.has(partName);
  let unpackedBytes = 0;

  async function readBytes(partName) {
    if (!hasPart(partName)) {
      throw new ApiError('document_unreadable', 'A required part of the file is missing.');
    }
    // yauzl fails the stream of an entry that exceeds its declared size.
    const entry = entries.get(partName);
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.maxUnpackedDocumentBytes) {
      const detail = `file unpacks to more than ${LIMITS.maxUnpackedDocumentBytes} bytes.`;
      throw new ApiError('payload_too_large', detail);
    }
    return archive.openReadStreamPromise(entry).then(readStream).catch(rejectInvalidArchive);
  }

  const readXml = async (partName) => parseXml(new TextDecoder().decode(await readBytes(partName)));

  async function readRelationships(partName) {
    const { dir: directory, base: fileName } = posix.parse(partName);
    const listName = posix.join(directory, '_rels', `${fileName}.rels`);
    const list = hasPart(listName) ? await readXml(listName) : undefined;
    const relationships = findDescendants(list, 'Relationship')
      .map((element) => element.attributes)
      .filter(({ Target, Type, TargetMode }) => Target && Type && TargetMode !== 'External');
    const resolveTarget = ({ Target }) =>
      posix.resolve('/', directory, Target).slice(1).toLowerCase();
    const createLookup = (getKey) => {
      const targets = new Map(relationships.map((entry) => [getKey(entry), resolveTarget(entry)]));
      return (key) => targets.get(key);
    };
    return {
      findTargetById: createLookup(({ Id }) => Id),
      findTargetByType: createLookup(({ Type }) => posix.basename(Type)),
    };
  }

  const mainPartName = (await readRelationships('')).findTargetByType('officeDocument');
  if (!mainPartName && [...entries.keys()].some((name) => OTHER_FORMAT_ENTRY_PATTERN.test(name))) {
    throw new ApiError(
      'document_legacy',
      'file must be PPTX or DOCX, received iWork or OpenDocument.',
    );
  }
  return {
    mainPartName,
    hasPart,
    readBytes,
    readPart: async (partName) => ({
      root: await readXml(partName),
      ...(await readRelationships(partName)),
    }),
  };
}
