import { parseBatchLine } from './backupFormat';
import { listBackupTables } from './backupTables';
import { hasForeignKeyViolation } from './collectionRepository';
import { InvalidBackupError } from './InvalidBackupError';
import { insertPendingRestore } from './pendingRestore';
import { readBackup } from './readBackup';
import { insertRowBatch } from './rowBatchRepository';
import { dropSchema, runBulkInsert } from './schemaRepository';
import { applyMigrations, SCHEMA_VERSION } from '../../platform/database/migrateDatabase';
import { settleUnlock } from '../blocking/endUnlock';
import { findActiveUnlock } from '../blocking/unlockRepository';
import { setMediaCleanupPending } from '../content/media/mediaRepository';

/** The rows go into the schema that they were saved from, and then upgrade as any database does. */
async function rebuildDatabase(connection, mediaFiles, schemaVersion, entries) {
  await dropSchema(connection);
  await applyMigrations(connection, 0, schemaVersion);
  const tables = await listBackupTables(connection);
  await runBulkInsert(connection, async () => {
    for await (const { line, media } of entries) {
      if (media) {
        await mediaFiles.writeFile(media.name, media.bytes);
      } else {
        await insertRowBatch(connection, tables, parseBatchLine(line));
      }
    }
  });
  if (await hasForeignKeyViolation(connection)) {
    throw new InvalidBackupError('altered');
  }
  if (schemaVersion < SCHEMA_VERSION) {
    await applyMigrations(connection, schemaVersion, SCHEMA_VERSION);
  }
}

async function replaceDatabase(connection, runtime, document, onProgress) {
  const header = await readBackup(runtime, document, {
    consumeBackup: ({ schemaVersion }, entries) =>
      rebuildDatabase(connection, runtime.mediaFiles, schemaVersion, entries),
    onProgress,
  });
  const unlock = await findActiveUnlock(connection);
  if (unlock) {
    await settleUnlock(connection, { unlock, now: header.createdAt, id: runtime.createId() });
  }
  await insertPendingRestore(connection, header.stores);
  await setMediaCleanupPending(connection, true);
  onProgress?.(1);
}

/**
 * Replaces the database with a backup's in one transaction. An unlock that was active in the backup
 * ends at the time of the backup, with its refund. Old and new media coexist until the transaction
 * ends, and the files that have no item then are deleted.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {Parameters<typeof readBackup>[1]} document
 * @param {import('./readBackup').ProgressListener} [onProgress]
 * @returns {Promise<void>}
 * @throws {InvalidBackupError}
 */
export async function replaceStoredData(runtime, document, onProgress) {
  const mediaBatch = await runtime.media.openBatch();
  try {
    await runtime.database.runBulkTransaction((connection) =>
      replaceDatabase(connection, runtime, document, onProgress),
    );
  } finally {
    await mediaBatch.close();
  }
}
