import { parseChecksumLine, parseHeaderLine, updateChecksum } from './backupFormat';
import { InvalidBackupError } from './InvalidBackupError';
import { splitLines } from './splitLines';

/** Several times a batch of items whose every field has its maximum length. */
const MAX_LINE_LENGTH = 16_000_000;

/** @typedef {import('../../platform/services/documentService').PickedDocument} PickedDocument */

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

/**
 * Reads a backup to its end and verifies its checksum. The lines passed to `onBatchLine` are
 * unverified until the promise resolves.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'documents' | 'computeSha256'>} runtime
 * @param {Pick<PickedDocument, 'uri' | 'byteCount'>} document
 * @param {{ onBatchLine?: (line: string) => Promise<void>, onProgress?: ProgressListener }} [listeners]
 * @returns {Promise<import('./backupFormat').BackupHeader>}
 * @throws {InvalidBackupError}
 */
export async function readBackup(runtime, document, { onBatchLine, onProgress } = {}) {
  const byteChunks = readChunksWithProgress(runtime.documents, document, onProgress);
  let header = null;
  let computedChecksum = '';
  let storedChecksum = null;

  for await (const line of splitLines(byteChunks, MAX_LINE_LENGTH)) {
    if (storedChecksum) {
      throw new InvalidBackupError('altered');
    }
    storedChecksum = parseChecksumLine(line);
    if (storedChecksum) {
      continue;
    }
    if (header) {
      await onBatchLine?.(line);
    } else {
      header = parseHeaderLine(line);
    }
    computedChecksum = await updateChecksum(runtime.computeSha256, computedChecksum, line);
  }

  if (!header) {
    throw new InvalidBackupError('foreign');
  }
  if (storedChecksum !== computedChecksum) {
    throw new InvalidBackupError(storedChecksum ? 'altered' : 'truncated');
  }
  return header;
}
