import { parseBatchLine } from './backupFormat';
import { deleteAllRows, hasForeignKeyViolation, runWithoutIndexes } from './collectionRepository';
import { InvalidBackupError } from './InvalidBackupError';
import { readBackup } from './readBackup';
import { insertRowBatch } from './rowBatchRepository';
import { failSourcesWithUnreadPages } from '../generation/sourceRepository';

async function replaceRows(connection, { runtime, document, onProgress }) {
  await deleteAllRows(connection);
  const header = await runWithoutIndexes(connection, () =>
    readBackup(runtime, document, {
      onBatchLine: (line) => insertRowBatch(connection, parseBatchLine(line)),
      onProgress,
    }),
  );
  if (await hasForeignKeyViolation(connection)) {
    throw new InvalidBackupError('altered');
  }
  await failSourcesWithUnreadPages(connection);
  return header;
}

/**
 * Replaces every row and the settings with those of a backup, or on any error keeps them all.
 *
 * @param {import('../createRuntime').Dependencies} runtime
 * @param {Parameters<typeof readBackup>[1]} document
 * @param {import('./readBackup').ProgressListener} [onProgress]
 * @returns {Promise<void>}
 * @throws {InvalidBackupError}
 */
export async function replaceStoredData(runtime, document, onProgress) {
  const { database, settingsStore } = runtime;
  const previousSettings = settingsStore.getState();

  try {
    await database.runBulkTransaction(async (connection) => {
      const { settings } = await replaceRows(connection, { runtime, document, onProgress });
      onProgress?.(1);
      // Settings are outside SQLite. They are saved last, so that a failure rolls the rows back.
      await settingsStore.saveState(settings);
    });
  } catch (error) {
    if (settingsStore.getState() !== previousSettings) {
      await settingsStore.saveState(previousSettings);
    }
    throw error;
  }
}
