import {
  createBlockedRuntime,
  createPeriod,
  relaunchBlocking,
  shiftClock,
} from '../../../test/blockingHelpers';
import { appendLedgerEntry } from '../ledger/ledgerRepository';
import { saveSettings } from '../settings/saveSettings';

let runtime;

const getShieldSubtitle = () =>
  runtime.deviceActivityLibrary.store.getState().shieldConfiguration.subtitle;
const listActivities = () => runtime.liveActivityLibrary.store.getState().activities;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 16) });
  runtime = await relaunchBlocking(await createBlockedRuntime({ balanceMinutes: 20 }));
});

describe('the shield', () => {
  test('shows the balance after a ledger change', async () => {
    await runtime.database.runTransaction((connection) =>
      appendLedgerEntry(connection, { id: 'credit', delta: 3, reason: 'answer', createdAt: 0 }),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(getShieldSubtitle()).toContain('Your balance: 23 min');
  });

  test.each([
    { weekdays: [0, 1, 2, 3, 4, 5, 6], expected: 'No unlocks 10:00–15:00' },
    { weekdays: [1, 2, 3, 4, 5], expected: 'No unlocks Mon–Fri, 10:00–15:00' },
    { weekdays: [0, 5, 6], expected: 'No unlocks Fri–Sun, 10:00–15:00' },
    { weekdays: [0, 6], expected: 'No unlocks Sat, Sun, 10:00–15:00' },
  ])('says "$expected"', async ({ weekdays, expected }) => {
    await saveSettings(runtime, { lockPeriods: [createPeriod('10:00', '15:00', { weekdays })] });
    await jest.advanceTimersByTimeAsync(0);

    expect(getShieldSubtitle()).toContain(expected);
  });
});

describe('the Live Activity of an unlock', () => {
  beforeEach(() => runtime.blocking.startUnlock(5));

  test('counts down to the end and links to the gate', () => {
    expect(listActivities()).toMatchObject([
      {
        state: {
          title: 'Unlocked until 16:05',
          progressBar: { date: new Date(2027, 2, 10, 16, 5).getTime() },
        },
        config: { deepLinkUrl: 'unlock' },
      },
    ]);
  });

  test('ends at a relaunch after the unlock', async () => {
    shiftClock(6);

    runtime = await relaunchBlocking(runtime);

    expect(listActivities()).toEqual([]);
  });

  test('ends without ending that of the timer', async () => {
    await runtime.pomodoro.startRun();

    await runtime.blocking.endUnlock();

    expect(listActivities()).toMatchObject([{ config: { deepLinkUrl: 'timer' } }]);
  });
});
