import { failCoursesWithUnreadPages } from '../../../shared/database/courseRepository';
import { deleteAllRows, hasForeignKeyViolation } from '../collectionRepository';
import { parseBatchLine } from './backupFormat';
import { InvalidBackupError } from './InvalidBackupError';
import { readBackup } from './readBackup';
import { insertRowBatch } from './rowBatchRepository';

async function replaceStoredData(runtime, document, onProgress) {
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

/**
 * Replaces courses, progress and settings with those of a backup, or on any error keeps them all.
 * An unlock and a timer end first, so that their refund and study time are not added to the
 * restored history.
 *
 * @param {import('../../../shared/createRuntime').Runtime} runtime
 * @param {import('./readBackup').PickedDocument} document Already accepted by `readBackup`.
 * @param {{ onProgress?: import('./readBackup').ProgressListener }} [listeners]
 * @returns {Promise<void>}
 */
export async function restoreBackup(runtime, document, { onProgress } = {}) {
  await runtime.blocking.endUnlock();
  await runtime.pomodoro.stopRun();
  await runtime.generationQueue.runWhileSuspended(() =>
    replaceStoredData(runtime, document, onProgress),
  );
}
