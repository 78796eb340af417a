import { replaceStoredData } from './replaceStoredData';

/**
 * Restores a backup while no controller writes. An unlock and a timer end first, so that their
 * refund and study time are not added to the restored history.
 *
 * @param {import('../createRuntime').Runtime} runtime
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
