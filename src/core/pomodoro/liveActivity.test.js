import { Platform } from 'react-native';

import { replacePomodoroRun } from './pomodoroRunRepository';
import {
  advanceMinutes,
  createPomodoroRuntime,
  killAndRelaunch,
  suspendAndResume,
} from '../../../test/pomodoroHelpers';
import { MINUTE_MS } from '../../platform/time/timeUnits';

const STARTED_AT = new Date(2027, 2, 10, 10).getTime();

const listActivities = ({ liveActivityLibrary }) => liveActivityLibrary.store.getState().activities;
const listActivityStates = (runtime) => listActivities(runtime).map(({ state }) => state);

beforeEach(() => {
  jest.useFakeTimers({ now: STARTED_AT });
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('10 minutes into a run', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await createPomodoroRuntime();
    await runtime.pomodoro.startRun();
    await advanceMinutes(10);
  });

  test('counts down, and gives the times of the following break', () => {
    expect(listActivityStates(runtime)).toMatchObject([
      {
        title: 'Focus until 10:25',
        subtitle: 'Break 10:25–10:30',
        progressBar: { date: STARTED_AT + 25 * MINUTE_MS },
      },
    ]);
  });

  test('has received no update', () => {
    expect(listActivities(runtime)).toMatchObject([{ updatedAt: STARTED_AT }]);
  });

  test('shows a static bar while paused', async () => {
    await runtime.pomodoro.pauseRun();

    expect(listActivityStates(runtime)).toMatchObject([
      { title: 'Focus paused', subtitle: '15:00 left', progressBar: { progress: 0.6 } },
    ]);
  });

  test('shows the break after a skip', async () => {
    await runtime.pomodoro.skipRunPhase();

    expect(listActivityStates(runtime)).toMatchObject([
      { title: 'Break until 10:15', subtitle: 'Focus 10:15–10:40' },
    ]);
  });

  test('catches up on a return to the foreground', async () => {
    await suspendAndResume(runtime, 107);

    expect(listActivityStates(runtime)).toMatchObject([
      { title: 'Break until 12:00', subtitle: 'Then you’re done' },
    ]);
  });

  test('is updated, not duplicated, after a kill', async () => {
    const [{ id }] = listActivities(runtime);

    await killAndRelaunch(runtime, 17);

    expect(listActivities(runtime)).toMatchObject([{ id, state: { title: 'Break until 10:30' } }]);
  });

  test.each([
    ['counting down', 'resumeRun', 'Focus until 10:25'],
    ['paused', 'pauseRun', 'Focus paused'],
  ])('returns on foreground after a dismissal while %s', async (_, methodName, title) => {
    await runtime.pomodoro[methodName]();
    runtime.foregroundStore.setState({ isForeground: false });
    runtime.liveActivityLibrary.store.setState({ activities: [] });

    await suspendAndResume(runtime, 1);

    expect(listActivityStates(runtime)).toMatchObject([{ title }]);
  });

  test('keeps its progress bar on foreground if it was not dismissed', async () => {
    await suspendAndResume(runtime, 1);

    expect(listActivities(runtime)).toMatchObject([{ updatedAt: STARTED_AT }]);
  });

  test('is replaced once iOS has expired it', async () => {
    await runtime.pomodoro.pauseRun();
    await advanceMinutes(9 * 60);

    await runtime.pomodoro.resumeRun();

    expect(listActivityStates(runtime)).toMatchObject([{ title: 'Focus until 19:25' }]);
  });

  test.each(['stopRun', 'resetPomodoro'])('ends on %s', async (methodName) => {
    await runtime.pomodoro[methodName]();

    expect(listActivities(runtime)).toEqual([]);
  });

  test('ends at the launch after the run finished', async () => {
    await killAndRelaunch(runtime, 110);

    expect(listActivities(runtime)).toEqual([]);
  });

  test('ends at the launch after a kill interrupted the stop', async () => {
    await runtime.database.runTransaction((connection) => replacePomodoroRun(connection, null));

    await killAndRelaunch(runtime, 1);

    expect(listActivities(runtime)).toEqual([]);
  });
});

test('ends an activity whose id cannot be stored', async () => {
  const runtime = await createPomodoroRuntime({ logError: jest.fn() });
  jest.spyOn(runtime.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await runtime.pomodoro.startRun();

  expect(listActivities(runtime)).toEqual([]);
});

describe('with Live Activities turned off', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await createPomodoroRuntime();
    runtime.liveActivityLibrary.store.setState({ areActivitiesEnabled: false });
    await runtime.pomodoro.startRun();
  });

  test('the run proceeds', async () => {
    await advanceMinutes(25);

    expect(runtime.pomodoro.store.getState().currentRun.phase).toBe('break');
  });

  test('the activity starts once they are turned on', async () => {
    runtime.liveActivityLibrary.store.setState({ areActivitiesEnabled: true });

    await suspendAndResume(runtime, 1);

    expect(listActivities(runtime)).toMatchObject([{ startedAt: STARTED_AT + MINUTE_MS }]);
  });
});

test('runs on Android without calling the library', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const runtime = await createPomodoroRuntime();
  jest.spyOn(runtime.liveActivityLibrary, 'startActivity');

  await runtime.pomodoro.startRun();
  await advanceMinutes(25);

  expect(runtime.pomodoro.store.getState().currentRun.phase).toBe('break');
  expect(runtime.liveActivityLibrary.startActivity).not.toHaveBeenCalled();
});
