import { applyPendingRestore } from './backup/pendingRestore';
import { createBlockingController } from './blocking/createBlockingController';
import { createMediaStore } from './content/media/createMediaStore';
import { createGenerationQueue } from './generation/createGenerationQueue';
import { createRequestScheduler } from './generation/requests/createRequestScheduler';
import { createPomodoroController } from './pomodoro/createPomodoroController';
import { loadSettingsStore } from './settings/settingsStore';
import { openDatabase } from '../platform/database/openDatabase';
import { applyLocalePreferences } from '../platform/i18n/applyLocalePreferences';
import { createMicrophoneController } from './study/oral/createMicrophoneController';
import { subscribeToForeground } from '../platform/services/subscribeToForeground';
import { startReminderSync } from './study/plan/dailyReminder';

/**
 * @typedef {import('../platform/services/createDeviceServices').Services & {
 *   database: import('../platform/database/openDatabase').Database,
 *   requestScheduler: ReturnType<typeof createRequestScheduler>,
 *   settingsStore: Awaited<ReturnType<typeof loadSettingsStore>>,
 * }} Dependencies
 */

/**
 * @typedef {Dependencies & {
 *   blocking: Awaited<ReturnType<typeof createBlockingController>>,
 *   generationQueue: Awaited<ReturnType<typeof createGenerationQueue>>,
 *   media: ReturnType<typeof createMediaStore>,
 *   microphone: Awaited<ReturnType<typeof createMicrophoneController>>,
 *   pomodoro: Awaited<ReturnType<typeof createPomodoroController>>,
 * }} Runtime
 */

/**
 * Opens the stored data and creates the controllers that outlive any screen.
 *
 * @param {import('../platform/services/createDeviceServices').Services} services
 * @returns {Promise<Runtime>}
 */
export async function createRuntime(services) {
  const dependencies = {
    ...services,
    database: await openDatabase(await services.openSqliteConnection()),
    requestScheduler: createRequestScheduler(services),
    settingsStore: await loadSettingsStore(services.keyValueStorage),
  };
  const runtime = {
    ...dependencies,
    blocking: await createBlockingController(dependencies),
    generationQueue: await createGenerationQueue(dependencies),
    media: createMediaStore(dependencies),
    microphone: await createMicrophoneController(dependencies),
    pomodoro: await createPomodoroController(dependencies),
  };
  await applyPendingRestore(runtime).catch(services.logError);
  return runtime;
}

/**
 * Starts the background work of every controller.
 *
 * @param {Runtime} runtime
 * @returns {() => void} Stops it.
 */
export function startRuntime(runtime) {
  const stopFunctions = [
    // Android changes the language and the clock format without restarting the app.
    subscribeToForeground(runtime.foregroundStore, () =>
      applyLocalePreferences(runtime.getLocalePreferences()),
    ),
    runtime.blocking.startReconciliation(),
    runtime.generationQueue.startQueue(),
    runtime.media.startCleanup(),
    runtime.microphone.start(),
    runtime.pomodoro.startCheckpoints(),
    startReminderSync(runtime),
  ];
  return () => stopFunctions.forEach((stopController) => stopController());
}
