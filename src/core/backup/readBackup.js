import { parseChecksumLine, parseHeaderLine, parseMediaLine, updateChecksum } from './backupFormat';
import { parseStoreValues } from './backupStores';
import { createByteReader } from './createByteReader';
import { InvalidBackupError } from './InvalidBackupError';
import { createMediaName } from '../content/media/mediaNames';

/** Several times a batch of items whose every field has its maximum length. */
const MAX_LINE_LENGTH = 16_000_000;
const MAX_HEADER_LENGTH = 100_000;

/** @typedef {import('../../platform/services/documentService').PickedDocument} PickedDocument */
/** @typedef {import('./backupFormat').BackupHeader} BackupHeader */
/** @typedef {import('./backupFormat').BackupEntry} BackupEntry */

/**
 * Receives a ratio from 0 to 1. If it throws, the operation stops and rejects with that error.
 *
 * @typedef {(ratio: number) => void} ProgressListener
 */

async function* readChunksWithProgress(documents, { uri, byteCount }, onProgress) {
  let readByteCount = 0;
  for await (const bytes of documents.readDocumentChunks(uri)) {
    yield bytes;
    readByteCount += bytes.length;
    onProgress?.(readByteCount / byteCount);
  }
}

async function readMedia(reader, { name, byteCount }, computeSha256) {
  const bytes = await reader.readBytes(byteCount);
  if (!bytes || createMediaName(await computeSha256(bytes), name) !== name) {
    throw new InvalidBackupError(bytes ? 'altered' : 'truncated');
  }
  return { name, bytes };
}

async function* readEntries(reader, headerLine, computeSha256) {
  let computedChecksum = await updateChecksum(computeSha256, '', headerLine);
  let line = await reader.readLine(MAX_LINE_LENGTH);
  while (line && !parseChecksumLine(line)) {
    const mediaHeader = parseMediaLine(line);
    yield { line, media: mediaHeader && (await readMedia(reader, mediaHeader, computeSha256)) };
    computedChecksum = await updateChecksum(computeSha256, computedChecksum, line);
    line = await reader.readLine(MAX_LINE_LENGTH);
  }
  if (!line) {
    throw new InvalidBackupError('truncated');
  }
  if (parseChecksumLine(line) !== computedChecksum || (await reader.readLine(MAX_LINE_LENGTH))) {
    throw new InvalidBackupError('altered');
  }
}

/**
 * Parses a backup's header, and passes it and the remaining entries to `consumeBackup`. They are
 * unverified until their iteration ends.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {Pick<PickedDocument, 'uri' | 'byteCount'>} document
 * @param {{
 *   consumeBackup: (header: BackupHeader, entries: AsyncIterable<BackupEntry>) => Promise<void>,
 *   onProgress?: ProgressListener,
 * }} callbacks
 * @returns {Promise<BackupHeader>}
 * @throws {InvalidBackupError}
 */
export async function readBackup(runtime, document, { consumeBackup, onProgress }) {
  const byteChunks = readChunksWithProgress(runtime.documents, document, onProgress);
  const reader = createByteReader(byteChunks);
  try {
    const headerLine = (await reader.readLine(MAX_HEADER_LENGTH)) ?? '';
    const header = parseHeaderLine(headerLine);
    parseStoreValues(runtime, header.stores);
    await consumeBackup(header, readEntries(reader, headerLine, runtime.computeSha256));
    return header;
  } finally {
    await byteChunks.return();
  }
}

/**
 * Reads a backup to its end and changes nothing.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {Pick<PickedDocument, 'uri' | 'byteCount'>} document
 * @param {{ onProgress?: ProgressListener }} [listeners]
 * @returns {Promise<BackupHeader>}
 * @throws {InvalidBackupError}
 */
export function verifyBackup(runtime, document, { onProgress } = {}) {
  async function consumeBackup(_, entries) {
    let isDone = false;
    while (!isDone) {
      isDone = (await entries.next()).done;
    }
  }
  return readBackup(runtime, document, { consumeBackup, onProgress });
}
