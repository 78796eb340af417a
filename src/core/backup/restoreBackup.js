import { applyPendingRestore } from './pendingRestore';
import { replaceStoredData } from './replaceStoredData';
import { assertStrictModeOff } from '../blocking/strictMode';

/**
 * Restores a backup while no controller writes. An unlock and a pomodoro end only because the commit
 * removes their rows, so a restore that fails or is cancelled leaves them running.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @param {import('./readBackup').PickedDocument} document Already accepted by `verifyBackup`.
 * @param {{ onProgress?: import('./readBackup').ProgressListener }} [listeners]
 * @returns {Promise<void>}
 */
export async function restoreBackup(runtime, document, { onProgress } = {}) {
  assertStrictModeOff(runtime.settingsStore.getState(), Date.now(), 'restoreBackup');
  const { blocking, generationQueue, pomodoro } = runtime;
  await generationQueue.runWhileSuspended(() =>
    pomodoro.runWhileSuspended(() =>
      blocking.runWhileSuspended(() => replaceStoredData(runtime, document, onProgress)),
    ),
  );
  await applyPendingRestore(runtime);
}
