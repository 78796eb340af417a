import { describeBlockedState } from './describeBlockedState';
import { getLocks } from './locks';
import {
  createBlockedRuntime,
  createPeriod,
  listUnlockEntries,
  relaunchBlocking,
  shiftClock,
} from '../../../test/blockingHelpers';
import { MINUTE_MS } from '../../platform/time/timeUnits';
import { createRun, skipRunPhase } from '../pomodoro/runTransitions';
import { saveSettings } from '../settings/saveSettings';

let runtime;

const listShieldedApps = () => runtime.deviceActivityLibrary.listShieldedApps();
const listDeltas = async () => (await listUnlockEntries(runtime)).map(({ delta }) => delta);
const describeState = () => describeBlockedState(runtime.blocking.store.getState(), Date.now());

async function launchWithSettings(settings) {
  runtime = await relaunchBlocking(await createBlockedRuntime({ settings }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 22, 50) });
});

describe('with a period from 23:00', () => {
  beforeEach(() => launchWithSettings({ lockPeriods: [createPeriod('23:00', '7:00')] }));

  test.each([
    { time: '22:51:30', elapsedMinutes: 1.5, expectedDeltas: [-8] },
    { time: '22:59:00', elapsedMinutes: 9, expectedDeltas: [-1] },
    { time: '22:59:30', elapsedMinutes: 9.5, expectedDeltas: [] },
    { time: '23:00:00', elapsedMinutes: 10, expectedDeltas: [] },
  ])(
    'a 15-minute unlock at $time writes $expectedDeltas',
    async ({ elapsedMinutes, expectedDeltas }) => {
      shiftClock(elapsedMinutes);

      await runtime.blocking.startUnlock(15);

      expect(await listDeltas()).toEqual(expectedDeltas);
    },
  );

  test('a 1-minute unlock re-blocks with the app killed and a callback dropped', async () => {
    shiftClock(9);
    await runtime.blocking.startUnlock(5);

    runtime.deviceActivityLibrary.dropCallbacks(1);
    shiftClock(1);

    expect(listShieldedApps()).toEqual(['Clips']);
  });

  test('the state announces the period', () => {
    expect(describeState()).toBe('1 app blocked · Bedtime at 23:00');
  });

  test('the state changes when the period starts', async () => {
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(describeState()).toBe('1 app blocked · Bedtime until 07:00');
  });

  test('a period that another one extends is not named', async () => {
    shiftClock(10);

    await saveSettings(runtime, {
      lockPeriods: [createPeriod('23:00', '7:00'), createPeriod('7:00', '9:00')],
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(describeState()).toBe('1 app blocked · No unlocks until 09:00');
  });
});

test.each([
  { startTime: '22:00', expectedDeltas: [-15, 13] },
  { startTime: '23:04', expectedDeltas: [-15, 13] },
  { startTime: '23:05', expectedDeltas: [-15] },
])(
  'adding a period from $startTime during an unlock until 23:05 writes $expectedDeltas',
  async ({ startTime, expectedDeltas }) => {
    await launchWithSettings();
    await runtime.blocking.startUnlock(15);
    shiftClock(2);

    await saveSettings(runtime, { lockPeriods: [createPeriod(startTime, '7:00')] });
    await jest.advanceTimersByTimeAsync(0);

    expect(await listDeltas()).toEqual(expectedDeltas);
  },
);

test.each([
  { scenario: 'equal start and end times', lockPeriods: [createPeriod('7:00', '7:00')] },
  {
    scenario: 'no free minute',
    lockPeriods: [createPeriod('23:00', '7:00'), createPeriod('7:00', '23:00')],
  },
])('saveSettings refuses periods with $scenario', async ({ lockPeriods }) => {
  await launchWithSettings();

  await expect(saveSettings(runtime, { lockPeriods })).rejects.toThrow('validatePeriod');
});

test('focus does not prevent an unlock by default', async () => {
  await launchWithSettings();
  await runtime.pomodoro.startRun();

  await runtime.blocking.startUnlock(15);

  expect(await listDeltas()).toEqual([-15]);
});

describe('under the focus rule', () => {
  beforeEach(() => launchWithSettings({ isFocusLockEnabled: true }));

  test('starting focus ends an unlock with a refund', async () => {
    await runtime.blocking.startUnlock(15);
    shiftClock(2);

    await runtime.pomodoro.startRun();
    await jest.advanceTimersByTimeAsync(0);

    expect(await listDeltas()).toEqual([-15, 13]);
  });

  test('paused focus allows no unlock', async () => {
    await runtime.pomodoro.startRun();
    await runtime.pomodoro.pauseRun();

    await runtime.blocking.startUnlock(5);

    expect(await listDeltas()).toEqual([]);
  });

  test('an unlock in a break ends with the break', async () => {
    await runtime.pomodoro.startRun();
    shiftClock(26);

    await runtime.blocking.startUnlock(15);

    expect(await listDeltas()).toEqual([-4]);
  });

  test('stopping the timer allows an unlock, also in strict mode', async () => {
    await saveSettings(runtime, { isStrictModeEnabled: true });
    await runtime.pomodoro.startRun();

    await runtime.pomodoro.stopRun();
    await runtime.blocking.startUnlock(5);

    expect(listShieldedApps()).toEqual([]);
  });
});

test('a period that starts during a break is the next lock', () => {
  const now = new Date(2027, 2, 10, 22, 58).getTime();
  const run = createRun('run', { workMinutes: 25, breakMinutes: 5, cycleCount: 4 }, now);
  const settings = { isFocusLockEnabled: true, lockPeriods: [createPeriod('23:00', '7:00')] };

  expect(getLocks(settings, skipRunPhase(run, now), now).nextLock.kind).toBe('bedtime');
});
