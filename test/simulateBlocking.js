import fc from 'fast-check';

import { BLOCKING_COMMANDS } from './blockingCommands';
import { createBlockedRuntime } from './blockingHelpers';
import { createFaultInjector } from './createFaultInjector';
import { selectRows } from './createTestRuntime';
import { loadBlockingConfigStore } from '../src/core/blocking/blockingConfigStore';
import { createRuntime } from '../src/core/createRuntime';
import { advanceRun } from '../src/core/pomodoro/runTransitions';
import { createScreenTimeService } from '../src/platform/services/screenTimeService';

const MAX_STEP_COUNT = 32;
/** High enough to reach every intercepted call of an unlock, the longest operation. */
const MAX_FAULT_CALL_INDEX = 26;
const EXPECTED_ERROR_PATTERN =
  /Injected failure|balanceAfter >= 0|strict mode|registered no monitor/;
const LIBRARY_WRITE_METHODS = [
  'blockSelection',
  'cleanUpAfterActivity',
  'configureActions',
  'resetBlocks',
  'setFamilyActivitySelectionId',
  'stopMonitoring',
  'unblockSelection',
  'updateShield',
  'userDefaultsSet',
];

const STEP_ARBITRARY = fc.record({
  command: fc.oneof(
    ...Object.entries(BLOCKING_COMMANDS).map(([name, { weight, argument = fc.constant() }]) => ({
      weight,
      arbitrary: fc.record({ name: fc.constant(name), argument }),
    })),
  ),
  fault: fc.option(fc.record({ callIndex: fc.nat(MAX_FAULT_CALL_INDEX), isKill: fc.boolean() }), {
    freq: 2,
  }),
  isReconciled: fc.boolean(),
});

async function createInterceptedRuntime({ interceptMethods, interceptAsyncMethods }) {
  const runtime = await createBlockedRuntime({
    balanceMinutes: 60,
    settings: { isFocusLockEnabled: true },
  });
  const connection = interceptAsyncMethods(await runtime.openSqliteConnection(), ['runAsync']);
  const library = interceptMethods(runtime.deviceActivityLibrary, LIBRARY_WRITE_METHODS);
  return createRuntime({
    ...runtime,
    keyValueStorage: interceptAsyncMethods(runtime.keyValueStorage, ['setItem']),
    logError: () => {},
    notifications: interceptAsyncMethods(runtime.notifications, [
      'cancelNotification',
      'scheduleNotification',
    ]),
    openSqliteConnection: async () => connection,
    screenTime: createScreenTimeService(interceptAsyncMethods(library, ['startMonitoring'])),
  });
}

async function runCommand(runtime, { name, argument }) {
  try {
    await BLOCKING_COMMANDS[name].applyCommand(runtime, argument);
  } catch (error) {
    if (!EXPECTED_ERROR_PATTERN.test(error.message)) {
      throw error;
    }
  }
}

async function captureSnapshot(runtime) {
  const { currentRun } = runtime.pomodoro.store.getState();
  return {
    now: Date.now(),
    activeUnlocks: await selectRows(runtime, 'SELECT * FROM active_unlock'),
    config: (await loadBlockingConfigStore(runtime.keyValueStorage)).getState(),
    device: runtime.deviceActivityLibrary.store.getState(),
    ledgerEntries: await selectRows(runtime, 'SELECT * FROM ledger_entries ORDER BY sequence'),
    run: currentRun && advanceRun(currentRun, Date.now()),
    settings: runtime.settingsStore.getState(),
    status: runtime.blocking.store.getState().status,
  };
}

async function runSteps(steps) {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 30) });
  const injector = createFaultInjector();
  let runtime = await createInterceptedRuntime(injector);
  const snapshots = [await captureSnapshot(runtime)];
  for (const { command, fault, isReconciled } of steps) {
    injector.setFault(fault);
    await runCommand(runtime, command);
    injector.setFault(null);
    if (fault?.isKill) {
      runtime = await createRuntime(runtime);
    }
    if (isReconciled) {
      await runtime.blocking.reconcileShield();
    }
    const snapshot = await captureSnapshot(runtime);
    snapshots.push({ ...snapshot, command, isReconciled, history: [...snapshots] });
  }
  return snapshots.slice(1);
}

/** Random faults seldom hit one given write, so the runs take turns at the writes of an unlock. */
function listKilledUnlockSteps(runIndex) {
  const fault = { callIndex: runIndex % (MAX_FAULT_CALL_INDEX + 1), isKill: true };
  return [
    { command: { name: 'unlock', argument: 5 }, fault, isReconciled: false },
    { command: { name: 'shiftClock', argument: 200 }, fault: null, isReconciled: true },
  ];
}

/**
 * Runs random commands on fresh phones. Half of them get a failure or a kill at a random write.
 *
 * @param {{ runCount: number, seed: number }} options
 * @returns {Promise<object[]>} The state after every step. Its `history` holds the earlier states
 *   of the same phone.
 */
export async function simulateBlocking({ runCount, seed }) {
  const stepsArbitrary = fc.array(STEP_ARBITRARY, { maxLength: MAX_STEP_COUNT, size: 'max' });
  const snapshots = [];
  const runs = fc.sample(stepsArbitrary, { numRuns: runCount, seed, unbiased: true });
  for (const [runIndex, steps] of runs.entries()) {
    snapshots.push(...(await runSteps([...listKilledUnlockSteps(runIndex), ...steps])));
  }
  return snapshots;
}
