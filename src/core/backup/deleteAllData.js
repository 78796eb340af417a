import { deleteAllRows } from './collectionRepository';
import { assertStrictModeOff } from '../blocking/strictMode';

/**
 * Returns the app to a fresh install. Every step is idempotent. Settings are reset last, because
 * that opens onboarding: after a failure the student is still on the screen that retries.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @returns {Promise<void>}
 */
export async function deleteAllData(runtime) {
  const { database } = runtime;

  assertStrictModeOff(runtime.settingsStore.getState(), Date.now(), 'deleteAllData');
  await runtime.blocking.resetBlocking();
  await runtime.pomodoro.resetPomodoro();
  await runtime.audioRecorder.deleteAllRecordings();
  await runtime.documents.deleteCachedFiles();
  await runtime.generationQueue.runWhileSuspended(() => database.runBulkTransaction(deleteAllRows));
  await runtime.media.deleteUnreferencedFiles();
  await database.vacuum();
  await runtime.settingsStore.resetState();
}
