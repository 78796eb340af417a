import fc from 'fast-check';

import { loadBlockingConfigStore } from './blockingConfigStore';
import { createSelectionToken } from '../../../dev/fakes/deviceActivity/fakeSelections';
import {
  createBlockedRuntime,
  listUnlockEntries,
  readBalanceMinutes,
  shiftClock,
} from '../../../test/blockingHelpers';
import { createFaultInjector } from '../../../test/createFaultInjector';
import { selectRows } from '../../../test/createTestRuntime';
import { createScreenTimeService } from '../../platform/services/screenTimeService';
import { sumProperty } from '../../platform/sumProperty';
import { MINUTE_MS } from '../../platform/time/timeUnits';
import { createRuntime } from '../createRuntime';
import { appendLedgerEntry } from '../ledger/ledgerRepository';
import { UNLOCK_DURATIONS_MINUTES } from '../settings/settingsLimits';

const RUN_COUNT = 60;
/** High enough to reach every intercepted call of an unlock, the longest operation. */
const MAX_FAULT_CALL_INDEX = 22;
const LIBRARY_WRITE_METHODS = [
  'blockSelection',
  'cleanUpAfterActivity',
  'configureActions',
  'resetBlocks',
  'setFamilyActivitySelectionId',
  'stopMonitoring',
  'unblockSelection',
  'updateShield',
];

const COMMANDS = {
  earn: ({ database, createId }, delta) =>
    database.runTransaction((connection) =>
      appendLedgerEntry(connection, { id: createId(), delta, reason: 'answer', createdAt: 0 }),
    ),
  unlock: ({ blocking }, minutes) => blocking.startUnlock(minutes),
  lockNow: ({ blocking }) => blocking.endUnlock(),
  setEnabled: ({ blocking }, isEnabled) => blocking.setEnabled(isEnabled),
  select: ({ blocking }, appCount) =>
    blocking.saveSelection(appCount > 0 ? createSelectionToken(appCount) : null),
  revokeAccess: ({ deviceActivityLibrary }) => deviceActivityLibrary.revokeInSettings(),
  grantAccess: ({ blocking }) => blocking.requestAuthorization(),
  dropCallbacks: ({ deviceActivityLibrary }, count) => deviceActivityLibrary.dropCallbacks(count),
  shiftClock({ deviceActivityLibrary }, seconds) {
    shiftClock(seconds / 60);
    deviceActivityLibrary.fireDueCallbacks();
  },
};

const defineCommand = (weight, name, argument = fc.constant()) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), argument }),
});

const STEP_ARBITRARY = fc.record({
  command: fc.oneof(
    defineCommand(1, 'earn', fc.integer({ min: 1, max: 30 })),
    defineCommand(4, 'unlock', fc.constantFrom(...UNLOCK_DURATIONS_MINUTES)),
    defineCommand(2, 'lockNow'),
    defineCommand(1, 'setEnabled', fc.constantFrom(true, true, false)),
    defineCommand(2, 'select', fc.nat(6)),
    defineCommand(1, 'revokeAccess'),
    defineCommand(2, 'grantAccess'),
    defineCommand(1, 'dropCallbacks', fc.integer({ min: 1, max: 3 })),
    defineCommand(3, 'shiftClock', fc.integer({ min: -600, max: 1500 })),
  ),
  fault: fc.option(fc.record({ callIndex: fc.nat(MAX_FAULT_CALL_INDEX), isKill: fc.boolean() }), {
    freq: 2,
  }),
  isReconciled: fc.boolean(),
});

async function createInterceptedRuntime({ interceptMethods, interceptAsyncMethods }) {
  const runtime = await createBlockedRuntime({ balanceMinutes: 40 });
  const connection = interceptAsyncMethods(await runtime.openSqliteConnection(), ['runAsync']);
  return createRuntime({
    ...runtime,
    keyValueStorage: interceptAsyncMethods(runtime.keyValueStorage, ['setItem']),
    logError: () => {},
    notifications: interceptAsyncMethods(runtime.notifications, [
      'cancelNotification',
      'scheduleNotification',
    ]),
    openSqliteConnection: async () => connection,
    screenTime: createScreenTimeService(
      interceptAsyncMethods(
        interceptMethods(runtime.deviceActivityLibrary, LIBRARY_WRITE_METHODS),
        ['startMonitoring'],
      ),
    ),
  });
}

async function runCommand(runtime, { name, argument }) {
  try {
    await COMMANDS[name](runtime, argument);
  } catch (error) {
    expect(error.message).toMatch(/Injected failure|balanceAfter >= 0/);
  }
}

function assertAfterEveryStep(checkInvariant) {
  const stepsArbitrary = fc.array(STEP_ARBITRARY, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 30) });
    const injector = createFaultInjector();
    let runtime = await createInterceptedRuntime(injector);
    let hasDroppedCallbacks = false;
    for (const { command, fault, isReconciled } of steps) {
      injector.setFault(fault);
      await runCommand(runtime, command);
      injector.setFault(null);
      hasDroppedCallbacks ||= command.name === 'dropCallbacks';
      if (fault?.isKill) {
        runtime = await createRuntime(runtime);
      }
      if (isReconciled) {
        await runtime.blocking.reconcileShield();
      }
      await checkInvariant(runtime, { isReconciled, hasDroppedCallbacks });
    }
  });
  return fc.assert(property, { numRuns: RUN_COUNT, seed: 11 });
}

function hasAccess({ deviceActivityLibrary: library }) {
  return library.store.getState().authorizationStatus === library.AuthorizationStatus.approved;
}

/** Reads the ledger only, so that it does not depend on the state under test. */
async function findPaidUntil(runtime) {
  const [lastEntry] = await selectRows(
    runtime,
    "SELECT * FROM ledger_entries WHERE reason <> 'answer' ORDER BY sequence DESC LIMIT 1",
  );
  if (lastEntry?.reason !== 'unlock' || Date.now() < lastEntry.createdAt) {
    return null;
  }
  const paidUntil = lastEntry.createdAt - lastEntry.delta * MINUTE_MS;
  return Date.now() < paidUntil ? paidUntil : null;
}

test('after reconciliation the selection is shielded exactly while blocking is on and no time is paid', () =>
  assertAfterEveryStep(async (runtime, { isReconciled }) => {
    if (isReconciled) {
      const config = (await loadBlockingConfigStore(runtime.keyValueStorage)).getState();
      const mustShield =
        hasAccess(runtime) && config.isEnabled && (await findPaidUntil(runtime)) === null;

      expect(new Set(runtime.deviceActivityLibrary.store.getState().shieldedEntries)).toEqual(
        new Set(mustShield ? JSON.parse(config.selectionToken) : []),
      );
    }
  }));

test('paid time without a shield always has a re-block due by its end', () =>
  assertAfterEveryStep(async (runtime, { hasDroppedCallbacks }) => {
    const paidUntil = await findPaidUntil(runtime);
    if (
      paidUntil &&
      hasAccess(runtime) &&
      !hasDroppedCallbacks &&
      !runtime.deviceActivityLibrary.isShieldActive()
    ) {
      const { pendingCallbacks } = runtime.deviceActivityLibrary.store.getState();

      expect(Math.min(...pendingCallbacks.map(({ firesAt }) => firesAt))).toBeLessThanOrEqual(
        paidUntil,
      );
    }
  }));

test('every debit has its active unlock or one expiry that refunds at most the debit', () =>
  assertAfterEveryStep(async (runtime) => {
    const entries = await listUnlockEntries(runtime);
    const activeUnlocks = await selectRows(runtime, 'SELECT * FROM active_unlock');

    expect(activeUnlocks).toHaveLength(entries.length % 2);
    entries.forEach(({ reason, delta }, entryIndex) => {
      const isDebit = entryIndex % 2 === 0;
      expect(reason).toBe(isDebit ? 'unlock' : 'expiry');
      expect(delta).toBeLessThanOrEqual(isDebit ? 0 : -entries[entryIndex - 1].delta);
    });
  }));

test('the balance is the sum of the ledger and is never negative', () =>
  assertAfterEveryStep(async (runtime) => {
    const entries = await selectRows(runtime, 'SELECT delta FROM ledger_entries');
    const balanceMinutes = await readBalanceMinutes(runtime);

    expect(balanceMinutes).toBe(sumProperty(entries, 'delta'));
    expect(balanceMinutes).toBeGreaterThanOrEqual(0);
  }));

test('after reconciliation without access the status is denied and no time is paid', async () => {
  let checkCount = 0;
  await assertAfterEveryStep(async (runtime, { isReconciled }) => {
    if (isReconciled && !hasAccess(runtime)) {
      checkCount += 1;

      expect(runtime.blocking.store.getState().status).toBe('denied');
      expect(await findPaidUntil(runtime)).toBeNull();
    }
  });

  expect(checkCount).toBeGreaterThan(0);
});
