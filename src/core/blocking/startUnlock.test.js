import {
  createBlockedRuntime,
  listUnlockEntries,
  readBalanceMinutes,
  refuseMonitors,
  relaunchBlocking,
  shiftClock,
} from '../../../test/blockingHelpers';

let runtime;
let library;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createBlockedRuntime({}, { logError: jest.fn() });
  library = runtime.deviceActivityLibrary;
});

test('removes the shield', async () => {
  await runtime.blocking.startUnlock(5);

  expect(library.listShieldedApps()).toEqual([]);
});

test('debits the duration', async () => {
  await runtime.blocking.startUnlock(15);

  expect(await readBalanceMinutes(runtime)).toBe(5);
});

test('debits once for two concurrent calls', async () => {
  await Promise.all([runtime.blocking.startUnlock(5), runtime.blocking.startUnlock(5)]);

  expect(await listUnlockEntries(runtime)).toEqual([{ reason: 'unlock', delta: -5 }]);
});

test('publishes the unlock when the following reconciliation fails', async () => {
  jest
    .spyOn(runtime.notifications, 'getPermissionStatus')
    .mockResolvedValueOnce('granted')
    .mockRejectedValueOnce(new Error('read failed'));

  await expect(runtime.blocking.startUnlock(5)).rejects.toThrow('read failed');

  expect(runtime.blocking.store.getState().status).toBe('unlocked');
});

test('schedules a notification for the end of the unlock', async () => {
  await runtime.blocking.startUnlock(5);

  expect(runtime.notifications.store.getState().pending).toMatchObject([
    { deliverAt: new Date(2027, 2, 10, 12, 5).getTime(), url: 'unlatch://unlock' },
  ]);
});

describe('with the app killed', () => {
  test('re-blocks at 00:03 after a 5-minute unlock at 23:58', async () => {
    jest.setSystemTime(new Date(2027, 11, 31, 23, 58));
    await runtime.blocking.startUnlock(5);

    jest.setSystemTime(new Date(2028, 0, 1, 0, 2, 59));
    expect(library.listShieldedApps()).toEqual([]);
    jest.setSystemTime(new Date(2028, 0, 1, 0, 3));
    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('re-blocks on time when iOS drops one callback', async () => {
    await runtime.blocking.startUnlock(5);

    library.dropCallbacks(1);
    shiftClock(5);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('re-blocks 10 minutes late when iOS drops two callbacks', async () => {
    await runtime.blocking.startUnlock(5);

    library.dropCallbacks(2);
    shiftClock(15);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('re-blocks when iOS accepts only one monitor', async () => {
    refuseMonitors(library, /primary$/);
    await runtime.blocking.startUnlock(5);

    shiftClock(5);

    expect(library.listShieldedApps()).toEqual(['Clips']);
  });
});

describe('after a kill between the debit and the removal of the shield', () => {
  beforeEach(async () => {
    const { runTransaction } = runtime.database;
    jest
      .spyOn(runtime.database, 'runTransaction')
      .mockImplementationOnce((write) => runTransaction(write).then(() => new Promise(() => {})));
    runtime.blocking.startUnlock(15);
    await jest.advanceTimersByTimeAsync(0);
    library.pressShieldButton('primary');
  });

  test.each([3, 60])('a launch %i minutes later refunds every minute', async (delayMinutes) => {
    shiftClock(delayMinutes);

    runtime = await relaunchBlocking(runtime);

    expect((await listUnlockEntries(runtime)).map(({ delta }) => delta)).toEqual([-15, 15]);
  });

  test('the unlock continues if the shield was already removed', async () => {
    library.resetBlocks();

    runtime = await relaunchBlocking(runtime);

    expect(runtime.blocking.store.getState().status).toBe('unlocked');
  });
});

describe.each([
  {
    cause: 'iOS accepts no monitor',
    injectFailure: () => refuseMonitors(library, /^reblock/),
  },
  {
    cause: 'the debit is not committed',
    injectFailure: () =>
      jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error()),
  },
  {
    cause: 'iOS keeps the shield',
    injectFailure: () => jest.spyOn(library, 'resetBlocks').mockReturnValueOnce(),
  },
  {
    cause: 'the app is suspended for a minute after the debit',
    injectFailure() {
      const unsubscribe = runtime.database.subscribeToCommits(() => {
        unsubscribe();
        shiftClock(1);
      });
    },
  },
  { cause: 'the balance is too low', minutes: 30 },
])('when $cause', ({ injectFailure, minutes = 5 }) => {
  beforeEach(async () => {
    injectFailure?.();
    await expect(runtime.blocking.startUnlock(minutes)).rejects.toThrow();
  });

  test('keeps the shield', () => {
    expect(library.listShieldedApps()).toEqual(['Clips']);
  });

  test('keeps the balance', async () => {
    expect(await readBalanceMinutes(runtime)).toBe(20);
  });

  test('leaves no monitor or monitor action', () => {
    const { activityNames, monitorActions } = library.store.getState();

    expect([...activityNames, ...Object.keys(monitorActions)]).toEqual([]);
  });
});

test('unlocks when the notification cannot be scheduled', async () => {
  jest.spyOn(runtime.notifications, 'scheduleNotification').mockRejectedValue(new Error());

  await runtime.blocking.startUnlock(5);

  expect(runtime.blocking.store.getState().status).toBe('unlocked');
});

test('debits nothing while blocking is off', async () => {
  await runtime.blocking.setEnabled(false);

  await runtime.blocking.startUnlock(5);

  expect(await listUnlockEntries(runtime)).toEqual([]);
});

test('debits nothing after access is revoked', async () => {
  library.revokeInSettings();

  await runtime.blocking.startUnlock(5);

  expect(await listUnlockEntries(runtime)).toEqual([]);
});

test('dismisses the end notification of the previous unlock', async () => {
  await runtime.blocking.startUnlock(5);
  shiftClock(6);
  runtime.notifications.deliverDueNotifications();

  await runtime.blocking.startUnlock(5);

  expect(runtime.notifications.store.getState().delivered).toEqual([]);
});
