import { createBlockedRuntime, listUnlockEntries, shiftClock } from '../../../test/blockingHelpers';
import { selectRows } from '../../../test/createTestRuntime';

const DEBIT = { reason: 'unlock', delta: -15 };

let runtime;
let library;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 58) });
  runtime = await createBlockedRuntime();
  library = runtime.deviceActivityLibrary;
  await runtime.blocking.startUnlock(15);
  shiftClock(3.5);
});

describe.each([
  { cause: 'locking now', endEarly: () => runtime.blocking.endUnlock() },
  { cause: 'turning blocking off', endEarly: () => runtime.blocking.setEnabled(false) },
  { cause: 'an empty selection', endEarly: () => runtime.blocking.saveSelection(null) },
  {
    cause: 'revoked access',
    endEarly() {
      library.revokeInSettings();
      return runtime.blocking.reconcileShield();
    },
  },
])('$cause', ({ endEarly }) => {
  beforeEach(() => endEarly());

  test('refunds the unused whole minutes', async () => {
    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 11 }]);
  });

  test('stops the monitors', () => {
    expect(library.getActivities()).toEqual([]);
  });

  test('cancels the end notification', () => {
    expect(runtime.notifications.store.getState().pending).toEqual([]);
  });
});

test('restores the shield', async () => {
  await runtime.blocking.endUnlock();

  expect(library.listShieldedApps()).toEqual(['Clips']);
});

test('refunds once for two concurrent calls', async () => {
  await Promise.all([runtime.blocking.endUnlock(), runtime.blocking.endUnlock()]);

  expect(await listUnlockEntries(runtime)).toHaveLength(2);
});

test('subtracts a refund after midnight from the day that was charged', async () => {
  await runtime.blocking.endUnlock();

  expect(await selectRows(runtime, 'SELECT localDate, minutesSpent FROM daily_activity')).toEqual([
    { localDate: '2027-03-10', minutesSpent: 4 },
  ]);
});

test('does not let a stopped monitor re-block after blocking is turned off', async () => {
  shiftClock(11);
  const blocklistSizes = [];
  library.store.subscribe(({ blocklist }) => blocklistSizes.push(blocklist.length));

  await runtime.blocking.setEnabled(false);

  expect(Math.max(...blocklistSizes)).toBe(0);
});

describe('when iOS does not apply the shield', () => {
  beforeEach(async () => {
    jest.spyOn(library, 'blockSelection').mockReturnValue();
    await expect(runtime.blocking.endUnlock()).rejects.toThrow('isShieldActive must be true');
  });

  test('refunds nothing', async () => {
    expect(await listUnlockEntries(runtime)).toEqual([DEBIT]);
  });

  test('still re-blocks at unlockUntil', () => {
    shiftClock(11.5);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });
});
