import {
  formatBatchLine,
  formatChecksumLine,
  formatHeaderLine,
  updateChecksum,
} from './backupFormat';
import { getStoreValues } from './backupStores';
import { listBackupTables } from './backupTables';
import { countTableRows, loadCollectionSummary } from './collectionRepository';
import { selectRowBatches } from './rowBatchRepository';
import { getLocalDate } from '../../platform/time/localDate';
import { findActiveUnlock } from '../blocking/unlockRepository';
import { computeRefundMinutes } from '../blocking/unlockRules';

/** A restore refunds the rest of an unlock, so those minutes are part of the backup's balance. */
async function loadBackupSummary(connection, now) {
  const summary = await loadCollectionSummary(connection);
  const unlock = await findActiveUnlock(connection);
  const refundMinutes = unlock ? computeRefundMinutes(unlock, now) : 0;
  return { ...summary, balanceMinutes: summary.balanceMinutes + refundMinutes };
}

async function* generateContentLines(connection, headerFields, onProgress) {
  const tables = await listBackupTables(connection);
  let totalRowCount = 0;
  for (const { tableName } of tables) {
    totalRowCount += await countTableRows(connection, tableName);
  }

  const summary = await loadBackupSummary(connection, headerFields.createdAt);
  yield formatHeaderLine({ ...headerFields, summary });

  let writtenRowCount = 0;
  for (const table of tables) {
    for await (const batch of selectRowBatches(connection, table)) {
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
  const { database, documents, computeSha256 } = runtime;
  const fileName = `unlatch-backup-${getLocalDate(now)}.jsonl`;
  const headerFields = { createdAt: now, stores: getStoreValues(runtime) };

  const uri = await database.runRead((connection) => {
    const lines = generateContentLines(connection, headerFields, onProgress);
    return documents.writeDocument(fileName, appendChecksum(lines, computeSha256));
  });
  return { uri, mimeType: 'application/octet-stream' };
}
