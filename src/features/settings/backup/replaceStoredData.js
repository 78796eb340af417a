import { failCoursesWithUnreadPages } from '../../../shared/database/courseRepository';
import { deleteAllRows, hasForeignKeyViolation } from '../collectionRepository';
import { parseBatchLine } from './backupFormat';
import { InvalidBackupError } from './InvalidBackupError';
import { readBackup } from './readBackup';
import { insertRowBatch } from './rowBatchRepository';

/**
 * Replaces every row and the settings with those of a backup, or on any error keeps them all.
 *
 * @param {import('../../../shared/createRuntime').Dependencies} runtime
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
      await deleteAllRows(connection);
      const { settings } = await readBackup(runtime, document, {
        onBatchLine: (line) => insertRowBatch(connection, parseBatchLine(line)),
        onProgress,
      });
      if (await hasForeignKeyViolation(connection)) {
        throw new InvalidBackupError('altered');
      }
      await failCoursesWithUnreadPages(connection);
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
