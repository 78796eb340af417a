import { RUN_PREFERENCE_RANGES } from './runPreferences';
import {
  advanceMinutes,
  createPomodoroRuntime,
  suspendAndResume,
} from '../../../test/pomodoroHelpers';
import { MINUTE_MS } from '../../platform/time/timeUnits';

const IOS_PENDING_NOTIFICATION_LIMIT = 64;

let runtime;

function listMinutesUntilDelivery() {
  const { pending } = runtime.notifications.store.getState();
  return pending.map(({ deliverAt }) => (deliverAt - Date.now()) / MINUTE_MS);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) });
  runtime = await createPomodoroRuntime();
  await runtime.pomodoro.preferencesStore.saveState({ cycleCount: 2 });
});

test('schedules a notification at every phase boundary', async () => {
  await runtime.pomodoro.startRun();

  expect(listMinutesUntilDelivery()).toEqual([25, 30, 55, 60]);
});

test('names the phase that begins and links to the timer', async () => {
  await runtime.pomodoro.startRun();

  expect(runtime.notifications.store.getState().pending).toMatchObject([
    { title: 'Time for a break', body: 'Cycle 1 of 2 is done. Take 5 min off.' },
    { title: 'Back to focus', body: 'Cycle 2 of 2 starts now: 25 min.' },
    { title: 'Time for a break', body: 'Cycle 2 of 2 is done. Take 5 min off.' },
    { title: 'Timer finished', url: 'unlatch://timer' },
  ]);
});

test('schedules the whole of the longest run within the iOS limit', async () => {
  const cycleCount = RUN_PREFERENCE_RANGES.cycleCount.max;
  await runtime.pomodoro.preferencesStore.saveState({ cycleCount });

  await runtime.pomodoro.startRun();

  expect(listMinutesUntilDelivery()).toHaveLength(2 * cycleCount);
  expect(2 * cycleCount).toBeLessThan(IOS_PENDING_NOTIFICATION_LIMIT);
});

test('schedules the remaining boundaries once permission is granted in the system settings', async () => {
  runtime.notifications.store.setState({ grantsPermission: false });
  await runtime.pomodoro.startRun();

  runtime.notifications.store.setState({ permissionStatus: 'granted' });
  await suspendAndResume(runtime, 27);

  expect(listMinutesUntilDelivery()).toEqual([3, 28, 33]);
});

describe('10 minutes into a run', () => {
  beforeEach(async () => {
    await runtime.pomodoro.startRun();
    await advanceMinutes(10);
  });

  test.each(['pauseRun', 'stopRun', 'resetPomodoro'])(
    '%s cancels every notification',
    async (methodName) => {
      await runtime.pomodoro[methodName]();

      expect(listMinutesUntilDelivery()).toEqual([]);
    },
  );

  test('a resume schedules from the remaining time', async () => {
    await runtime.pomodoro.pauseRun();
    await advanceMinutes(90);

    await runtime.pomodoro.resumeRun();

    expect(listMinutesUntilDelivery()).toEqual([15, 20, 45, 50]);
  });

  test('a skip drops one notification and advances the others', async () => {
    await runtime.pomodoro.skipRunPhase();

    expect(listMinutesUntilDelivery()).toEqual([5, 30, 35]);
  });

  test('a clock set back in the foreground reschedules at the next checkpoint', async () => {
    jest.setSystemTime(Date.now() - 120 * MINUTE_MS);

    await advanceMinutes(1);

    expect(listMinutesUntilDelivery()).toEqual([15, 20, 45, 50]);
  });

  test('a phase change in the foreground leaves its notification to be delivered', async () => {
    await advanceMinutes(15);

    expect(listMinutesUntilDelivery()).toEqual([0, 5, 30, 35]);
  });

  test('a stop dismisses the delivered notifications', async () => {
    await advanceMinutes(15);
    runtime.notifications.deliverDueNotifications();

    await runtime.pomodoro.stopRun();

    expect(runtime.notifications.store.getState().delivered).toEqual([]);
  });
});
