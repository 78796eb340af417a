import {
  formatBatchLine,
  formatChecksumLine,
  formatHeaderLine,
  formatMediaLine,
  updateChecksum,
} from './backupFormat';
import { getStoreValues } from './backupStores';
import { listBackupTables } from './backupTables';
import { countTableRows, loadCollectionSummary } from './collectionRepository';
import { selectRowBatches } from './rowBatchRepository';
import { createTimeSlicer } from '../../platform/time/createTimeSlicer';
import { getLocalDate } from '../../platform/time/localDate';
import { findActiveUnlock } from '../blocking/unlockRepository';
import { computeRefundMinutes } from '../blocking/unlockRules';
import { createMediaName } from '../content/media/mediaNames';
import { countMediaFiles, selectMediaNames } from '../content/media/mediaRepository';

/** For the progress bar, a file counts as this many rows. */
const MEDIA_FILE_WEIGHT = 200;
/** A native write is synchronous. */
const WRITE_CHUNK_BYTES = 1024 * 1024;

/** A restore refunds the rest of an unlock, so those minutes are part of the backup's balance. */
async function loadBackupSummary(connection, now) {
  const summary = await loadCollectionSummary(connection);
  const unlock = await findActiveUnlock(connection);
  const refundMinutes = unlock ? computeRefundMinutes(unlock, now) : 0;
  return { ...summary, balanceMinutes: summary.balanceMinutes + refundMinutes };
}

/** Yields each entry with its share of the work, counted in rows. */
async function* generateTableEntries(connection, tables) {
  for (const table of tables) {
    for await (const batch of selectRowBatches(connection, table)) {
      yield { line: formatBatchLine(batch), weight: batch.rowCount };
    }
  }
}

/** A missing or damaged file is left out, because a restore would refuse the whole backup for it. */
async function* generateMediaEntries(connection, { computeSha256, mediaFiles }) {
  for await (const name of selectMediaNames(connection)) {
    const bytes = (await mediaFiles.findFileUri(name)) && (await mediaFiles.readFile(name));
    if (bytes && createMediaName(await computeSha256(bytes), name) === name) {
      const media = { name, bytes };
      yield { line: formatMediaLine(media), media, weight: MEDIA_FILE_WEIGHT };
    }
  }
}

async function* generateEntries(connection, runtime, { now, mediaCount, onProgress }) {
  const tables = await listBackupTables(connection);
  let totalWeight = mediaCount * MEDIA_FILE_WEIGHT;
  for (const { tableName } of tables) {
    totalWeight += await countTableRows(connection, tableName);
  }

  const summary = await loadBackupSummary(connection, now);
  yield { line: formatHeaderLine({ createdAt: now, stores: getStoreValues(runtime), summary }) };

  let writtenWeight = 0;
  for (const entries of [
    generateTableEntries(connection, tables),
    generateMediaEntries(connection, runtime),
  ]) {
    for await (const entry of entries) {
      yield entry;
      writtenWeight += entry.weight;
      onProgress?.(writtenWeight / totalWeight);
    }
  }
}

async function* serializeEntries(entries, computeSha256) {
  const yieldIfDue = createTimeSlicer();
  let checksum = '';
  for await (const { line, media } of entries) {
    checksum = await updateChecksum(computeSha256, checksum, line);
    yield `${line}\n`;
    for (let offset = 0; offset < media?.bytes.length; offset += WRITE_CHUNK_BYTES) {
      yield media.bytes.slice(offset, offset + WRITE_CHUNK_BYTES);
      await yieldIfDue();
    }
  }
  yield `${formatChecksumLine(checksum)}\n`;
}

/**
 * Writes the database, settings and media to a cached file. The whole file comes from one read, so
 * it is a consistent snapshot.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {{ now: number, onProgress?: import('./readBackup').ProgressListener }} options
 * @returns {Promise<{ uri: string, mimeType: string }>}
 */
export async function writeBackup(runtime, { now, onProgress }) {
  const { database, documents, computeSha256 } = runtime;
  const uri = await database.runRead(async (connection) => {
    const mediaCount = await countMediaFiles(connection);
    // Raw bytes are not JSON Lines, and a program that took the file for text could damage it.
    const fileName = `unlatch-backup-${getLocalDate(now)}.${mediaCount > 0 ? 'unlatch' : 'jsonl'}`;
    const entries = generateEntries(connection, runtime, { now, mediaCount, onProgress });
    return documents.writeDocument(fileName, serializeEntries(entries, computeSha256));
  });
  return { uri, mimeType: 'application/octet-stream' };
}
