import { parseChecksumLine, parseHeaderLine, updateChecksum } from './backupFormat';
import { parseStoreValues } from './backupStores';
import { InvalidBackupError } from './InvalidBackupError';
import { splitLines } from './splitLines';

/** Several times a batch of items whose every field has its maximum length. */
const MAX_LINE_LENGTH = 16_000_000;

/** @typedef {import('../../platform/services/documentService').PickedDocument} PickedDocument */
/** @typedef {import('./backupFormat').BackupHeader} BackupHeader */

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

async function* verifyChecksum(lines, headerLine, computeSha256) {
  let computedChecksum = await updateChecksum(computeSha256, '', headerLine);
  let storedChecksum = null;
  for await (const line of lines) {
    if (storedChecksum) {
      throw new InvalidBackupError('altered');
    }
    storedChecksum = parseChecksumLine(line);
    if (!storedChecksum) {
      yield line;
      computedChecksum = await updateChecksum(computeSha256, computedChecksum, line);
    }
  }
  if (storedChecksum !== computedChecksum) {
    throw new InvalidBackupError(storedChecksum ? 'altered' : 'truncated');
  }
}

/**
 * Parses a backup's header, and passes it and the remaining lines to `consumeBackup`. The lines are
 * unverified until their iteration ends.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {Pick<PickedDocument, 'uri' | 'byteCount'>} document
 * @param {{
 *   consumeBackup: (header: BackupHeader, lines: AsyncIterable<string>) => Promise<void>,
 *   onProgress?: ProgressListener,
 * }} callbacks
 * @returns {Promise<BackupHeader>}
 * @throws {InvalidBackupError}
 */
export async function readBackup(runtime, document, { consumeBackup, onProgress }) {
  const byteChunks = readChunksWithProgress(runtime.documents, document, onProgress);
  const lines = splitLines(byteChunks, MAX_LINE_LENGTH);
  try {
    const { value: headerLine = '' } = await lines.next();
    const header = parseHeaderLine(headerLine);
    parseStoreValues(runtime, header.stores);
    await consumeBackup(header, verifyChecksum(lines, headerLine, runtime.computeSha256));
    return header;
  } finally {
    await lines.return();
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
  async function consumeBackup(_, lines) {
    let isDone = false;
    while (!isDone) {
      isDone = (await lines.next()).done;
    }
  }
  return readBackup(runtime, document, { consumeBackup, onProgress });
}
