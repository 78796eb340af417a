import { createTestRuntime, selectRows } from './createTestRuntime';
import { createRuntime } from '../src/core/createRuntime';
import { getBalanceMinutes } from '../src/core/ledger/ledgerRepository';
import { MINUTE_MS } from '../src/platform/time/timeUnits';

/** @typedef {import('../src/core/createRuntime').Runtime} Runtime */

/**
 * @param {import('../dev/seeds/applySeed').Seed} [seed]
 * @param {Parameters<typeof createTestRuntime>[1]} [serviceOverrides]
 * @returns {Promise<Runtime>} By default the app "Clips" is blocked and the balance is 20 minutes.
 */
export function createBlockedRuntime(seed, serviceOverrides) {
  return createTestRuntime(
    { balanceMinutes: 20, blocking: { applicationCount: 1 }, ...seed },
    serviceOverrides,
  );
}

/**
 * @param {import('../dev/seeds/applySeed').Seed} [seed]
 * @returns {Promise<Runtime>} A runtime on a phone without Screen Time.
 */
export async function createAndroidRuntime(seed) {
  const runtime = await createTestRuntime(seed);
  runtime.deviceActivityLibrary.store.setState({ isAvailable: false });
  return createRuntime(runtime);
}

/**
 * @param {Runtime} previousRuntime
 * @returns {Promise<Runtime>} A runtime on the same stored data, with its blocking controller started.
 */
export async function relaunchBlocking(previousRuntime) {
  const runtime = await createRuntime(previousRuntime);
  runtime.blocking.startReconciliation();
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

/**
 * Changes the clock without running any timer, as happens to a suspended or killed app.
 *
 * @param {number} minutes
 * @returns {void}
 */
export function shiftClock(minutes) {
  jest.setSystemTime(Date.now() + Math.round(minutes * MINUTE_MS));
}

/**
 * @param {Runtime} runtime
 * @returns {Promise<number>}
 */
export function readBalanceMinutes({ database }) {
  return database.runRead(getBalanceMinutes);
}

/**
 * @param {Runtime} runtime
 * @returns {Promise<{ reason: string, delta: number }[]>} The `unlock` and `expiry` entries, in order.
 */
export function listUnlockEntries(runtime) {
  return selectRows(
    runtime,
    "SELECT reason, delta FROM ledger_entries WHERE reason <> 'answer' ORDER BY sequence",
  );
}

/**
 * Makes iOS refuse the monitors whose name matches `namePattern`.
 *
 * @param {Runtime['deviceActivityLibrary']} library
 * @param {RegExp} namePattern
 * @returns {jest.SpyInstance}
 */
export function refuseMonitors(library, namePattern) {
  const { startMonitoring } = library;
  return jest
    .spyOn(library, 'startMonitoring')
    .mockImplementation((activityName, ...otherArguments) =>
      namePattern.test(activityName)
        ? Promise.reject(new Error(`Injected failure for ${activityName}`))
        : startMonitoring(activityName, ...otherArguments),
    );
}

function parseDayMinute(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/**
 * @param {string} startTime Such as "23:00".
 * @param {string} endTime
 * @param {Partial<import('../src/core/blocking/lockPeriods').LockPeriod>} [overrides]
 * @returns {import('../src/core/blocking/lockPeriods').LockPeriod} By default a daily "Bedtime".
 */
export function createPeriod(startTime, endTime, overrides) {
  return {
    id: `${startTime}-${endTime}`,
    name: 'Bedtime',
    kind: 'bedtime',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startMinute: parseDayMinute(startTime),
    endMinute: parseDayMinute(endTime),
    isEnabled: true,
    ...overrides,
  };
}
