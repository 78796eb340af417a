import {
  createBlockedRuntime,
  listUnlockEntries,
  relaunchBlocking,
  shiftClock,
} from '../../../test/blockingHelpers';
import { buildProbeMonitor } from '../../platform/services/screenTime/monitors';
import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';

const DEBIT = { reason: 'unlock', delta: -5 };

let runtime;
let library;

const getStatus = () => runtime.blocking.store.getState().status;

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
    runtime = await relaunchBlocking({ ...runtime, logError: jest.fn() });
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
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS - SECOND_MS);
    const readSpy = jest
      .spyOn(runtime.database, 'runRead')
      .mockRejectedValue(new Error('I/O error'));
    await jest.advanceTimersByTimeAsync(SECOND_MS);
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

describe('on a relaunch during an unlock', () => {
  beforeEach(async () => {
    await runtime.blocking.startUnlock(5);
    shiftClock(2);
  });

  test('the unlock continues', async () => {
    runtime = await relaunchBlocking(runtime);

    expect(getStatus()).toBe('unlocked');
  });

  test('a clock before startedAt ends it with no refund', async () => {
    shiftClock(-3);

    runtime = await relaunchBlocking(runtime);

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 0 }]);
  });

  test('missing monitors restore the shield', async () => {
    library.store.setState({ activityNames: [], pendingCallbacks: [] });

    runtime = await relaunchBlocking(runtime);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('a shield that returned early refunds the unused minutes', async () => {
    runtime.screenTime.applyShield(runtime.blocking.store.getState().selectionToken);

    runtime = await relaunchBlocking(runtime);

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 3 }]);
  });
});

test('refunds nothing when the app is suspended mid-reconciliation until the unlock is over', async () => {
  await runtime.blocking.startUnlock(5);
  const { runRead } = runtime.database;
  jest
    .spyOn(runtime.database, 'runRead')
    .mockImplementationOnce((read) => runRead(read).finally(() => shiftClock(6)));

  await runtime.blocking.reconcileShield();

  expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 0 }]);
});

test('restores a shield that iOS lost', async () => {
  library.store.setState({ shieldedEntries: [] });

  runtime = await relaunchBlocking(runtime);

  expect(library.listShieldedApps()).toEqual(['Clips']);
});

test('stops monitors that no unlock refers to', async () => {
  const startedAt = Date.now();
  await runtime.screenTime.scheduleReblock({ startedAt, unlockUntil: startedAt + 5 * MINUTE_MS });

  runtime = await relaunchBlocking(runtime);

  expect(library.getActivities()).toEqual([]);
});

describe('with a monitor of another type', () => {
  beforeEach(() => library.startMonitoring('other-1', buildProbeMonitor(Date.now()).schedule, []));

  test('leaves that monitor running', async () => {
    await runtime.blocking.reconcileShield();

    expect(library.getActivities()).toEqual(['other-1']);
  });

  test('does not take it for the re-block of an unlock', async () => {
    await runtime.blocking.startUnlock(5);
    library.store.setState({ activityNames: ['other-1'] });

    await runtime.blocking.reconcileShield();

    expect(getStatus()).toBe('blocked');
  });
});

describe('when the clock is set back during an unlock', () => {
  beforeEach(async () => {
    runtime = await relaunchBlocking(runtime);
    await runtime.blocking.startUnlock(5);
  });

  test('"Lock now" refunds from the last return to the foreground', async () => {
    shiftClock(4);
    await returnToForeground();
    shiftClock(-3.5);

    await runtime.blocking.endUnlock();

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 1 }]);
  });

  test('"Lock now" refunds no minute that passed while the app was open', async () => {
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS + SECOND_MS);
    shiftClock(-3);

    await runtime.blocking.endUnlock();

    expect(await listUnlockEntries(runtime)).toEqual([DEBIT, { reason: 'expiry', delta: 1 }]);
  });

  test('a relaunch ends the unlock instead of extending it', async () => {
    shiftClock(4);
    await returnToForeground();
    shiftClock(-3.5);

    runtime = await relaunchBlocking(runtime);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });
});
