import { createBlockedRuntime, listUnlockEntries, shiftClock } from '../../../test/blockingHelpers';
import { createRuntime } from '../createRuntime';
import { MINUTE_MS, SECOND_MS } from '../domain/timeUnits';

const DEBIT = { reason: 'unlock', delta: -5 };

let runtime;
let library;

const getStatus = () => runtime.blocking.store.getState().status;

async function launchApp(serviceOverrides) {
  runtime = await createRuntime({ ...runtime, ...serviceOverrides });
  runtime.blocking.start();
  await jest.advanceTimersByTimeAsync(0);
}

async function returnToForeground() {
  runtime.foregroundStore.setState({ isForeground: false });
  runtime.foregroundStore.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createBlockedRuntime();
  library = runtime.deviceActivityLibrary;
});

describe('when iOS drops every re-block callback', () => {
  beforeEach(async () => {
    await launchApp({ logError: jest.fn() });
    await runtime.blocking.startUnlock(5);
    library.dropCallbacks();
  });

  test('the next foreground re-blocks', async () => {
    shiftClock(6);

    await returnToForeground();

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('repeated foregrounds write one expiry entry', async () => {
    shiftClock(6);

    await returnToForeground();
    await returnToForeground();

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 0 }]);
  });

  test('the end of the countdown re-blocks', async () => {
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('a retry re-blocks after applyShield fails at the end of the countdown', async () => {
    jest.spyOn(library, 'blockSelection').mockImplementationOnce(() => {});

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS + SECOND_MS);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('a retry re-blocks after the database is unreadable at the end of the countdown', async () => {
    const readSpy = jest
      .spyOn(runtime.database, 'runRead')
      .mockRejectedValue(new Error('I/O error'));
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    readSpy.mockRestore();

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('a reconciliation that keeps failing is retried three times', async () => {
    jest.spyOn(library, 'blockSelection').mockImplementation(() => {});

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(runtime.logError).toHaveBeenCalledTimes(4);
  });
});

describe.each(['notDetermined', 'denied'])(
  'while the authorization transiently reads %s',
  (status) => {
    test('reconciliation keeps the shield', async () => {
      library.setReportedStatus(status);

      await launchApp();
      await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

      expect(library.listShieldedApps()).toEqual(['Clips']);
    });

    test('reconciliation during an unlock restores the shield', async () => {
      await runtime.blocking.startUnlock(5);
      library.setReportedStatus(status);

      await launchApp();
      await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

      expect(library.listShieldedApps()).toEqual(['Clips']);
    });

    test('requesting access again keeps the shield', async () => {
      library.setReportedStatus(status);

      await runtime.blocking.requestAuthorization();

      expect(library.listShieldedApps()).toEqual(['Clips']);
    });
  },
);

test('a revocation discards the selection', async () => {
  library.revokeInSettings();

  await runtime.blocking.reconcile();

  expect(runtime.blocking.store.getState().selectionToken).toBeNull();
});

describe('on a cold start while the authorization reads notDetermined', () => {
  beforeEach(() => library.setReportedStatus('notDetermined'));

  test('the shield is never cleared', async () => {
    const shieldSizes = [];
    library.store.subscribe(({ shieldedEntries }) => shieldSizes.push(shieldedEntries.length));

    await launchApp();
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(new Set(shieldSizes)).toEqual(new Set([1]));
  });

  test('the status stays blocked while the authorization is polled', async () => {
    await launchApp();
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(getStatus()).toBe('blocked');
  });

  test('the status recovers when the authorization is reported after the poll', async () => {
    await launchApp();
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    library.setReportedStatus('approved');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('blocked');
  });
});

describe('on a relaunch during an unlock', () => {
  beforeEach(async () => {
    await runtime.blocking.startUnlock(5);
    shiftClock(2);
  });

  test('the unlock continues', async () => {
    await launchApp();

    expect(getStatus()).toBe('unlocked');
  });

  test('a clock before startedAt ends it with no refund', async () => {
    shiftClock(-3);

    await launchApp();

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 0 }]);
  });

  test('missing monitors restore the shield', async () => {
    library.store.setState({ activityNames: [], pendingCallbacks: [] });

    await launchApp();

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('a shield that returned early refunds the unused minutes', async () => {
    runtime.screenTime.applyShield(runtime.blocking.store.getState().selectionToken);

    await launchApp();

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 3 }]);
  });
});

test('refunds nothing when the app is suspended mid-reconciliation until the unlock is over', async () => {
  await runtime.blocking.startUnlock(5);
  const { runRead } = runtime.database;
  jest
    .spyOn(runtime.database, 'runRead')
    .mockImplementationOnce((read) => runRead(read).finally(() => shiftClock(6)));

  await runtime.blocking.reconcile();

  expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 0 }]);
});

test('restores a shield that iOS lost', async () => {
  library.store.setState({ shieldedEntries: [] });

  await launchApp();

  expect(library.listShieldedApps()).toEqual(['Clips']);
});

test('stops monitors that no unlock refers to', async () => {
  const startedAt = Date.now();
  await runtime.screenTime.scheduleReblock({ startedAt, unlockUntil: startedAt + 5 * MINUTE_MS });

  await launchApp();

  expect(library.getActivities()).toEqual([]);
});

test('reports denied when revoked access still reads approved', async () => {
  library.setReportedStatus('approved');
  library.revokeInSettings();

  await expect(runtime.blocking.reconcile()).rejects.toThrow('isShieldActive must be true');

  expect(getStatus()).toBe('denied');
});
