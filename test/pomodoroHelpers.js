import { createTestRuntime } from './createTestRuntime';
import { createRuntime } from '../src/core/createRuntime';
import { MINUTE_MS } from '../src/platform/time/timeUnits';

/** @typedef {import('../src/core/createRuntime').Runtime} Runtime */

const stopFunctionsByRuntime = new WeakMap();

/**
 * Advances the fake clock and runs its timers, as in the foreground.
 *
 * @param {number} minutes
 * @returns {Promise<void>}
 */
export function advanceMinutes(minutes) {
  return jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
}

async function startController(runtime) {
  stopFunctionsByRuntime.set(runtime, runtime.pomodoro.startCheckpoints());
  await advanceMinutes(0);
  return runtime;
}

/**
 * @param {Parameters<typeof createTestRuntime>[1]} [serviceOverrides]
 * @returns {Promise<Runtime>} A runtime in which only the Pomodoro controller is started.
 */
export async function createPomodoroRuntime(serviceOverrides) {
  return startController(await createTestRuntime({}, serviceOverrides));
}

/**
 * @param {Runtime} runtime
 * @param {number} minutes The change of the clock between the kill and the relaunch.
 * @returns {Promise<Runtime>}
 */
export async function killAndRelaunch(runtime, minutes) {
  stopFunctionsByRuntime.get(runtime)();
  // A new fake clock drops the timers of the killed runtime.
  jest.useFakeTimers({ now: Date.now() + minutes * MINUTE_MS });
  return startController(await createRuntime(runtime));
}

/**
 * @param {Runtime} runtime
 * @param {number} minutes The change of the clock in the background, where no timer runs.
 * @returns {Promise<void>}
 */
export async function suspendAndResume({ foregroundStore }, minutes) {
  foregroundStore.setState({ isForeground: false });
  await advanceMinutes(0);
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  foregroundStore.setState({ isForeground: true });
  await advanceMinutes(0);
}
