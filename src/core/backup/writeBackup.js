import {
  formatBatchLine,
  formatChecksumLine,
  formatHeaderLine,
  updateChecksum,
} from './backupFormat';
import { BACKUP_TABLES } from './backupTables';
import { countTableRows, loadCollectionSummary } from './collectionRepository';
import { selectRowBatches } from './rowBatchRepository';
import { getLocalDate } from '../../platform/time/localDate';

async function* generateContentLines(connection, headerFields, onProgress) {
  const tableNames = Object.keys(BACKUP_TABLES);
  let totalRowCount = 0;
  for (const tableName of tableNames) {
    totalRowCount += await countTableRows(connection, tableName);
  }

  yield formatHeaderLine({ ...headerFields, summary: await loadCollectionSummary(connection) });

  let writtenRowCount = 0;
  for (const tableName of tableNames) {
    for await (const batch of selectRowBatches(connection, tableName)) {
      yield formatBatchLine(batch);
      writtenRowCount += batch.rowCount;
      onProgress?.(writtenRowCount / totalRowCount);
    }
  }
}

async function* appendChecksum(lines, computeSha256) {
  let checksum = '';
  for await (const line of lines) {
    checksum = await updateChecksum(computeSha256, checksum, line);
    yield `${line}\n`;
  }
  yield `${formatChecksumLine(checksum)}\n`;
}

/**
 * Writes courses, progress and settings to a cached file. The whole file comes from one read, so
 * it is a consistent snapshot.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {{ now: number, onProgress?: import('./readBackup').ProgressListener }} options
 * @returns {Promise<{ uri: string, mimeType: string }>}
 */
export async function writeBackup(runtime, { now, onProgress }) {
  const { database, documents, settingsStore, computeSha256 } = runtime;
  const fileName = `unlatch-backup-${getLocalDate(now)}.jsonl`;
  const headerFields = { createdAt: now, settings: settingsStore.getState() };

  const uri = await database.runRead((connection) => {
    const lines = generateContentLines(connection, headerFields, onProgress);
    return documents.writeDocument(fileName, appendChecksum(lines, computeSha256));
  });
  return { uri, mimeType: 'application/octet-stream' };
}
