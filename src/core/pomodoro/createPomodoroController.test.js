import fc from 'fast-check';

import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceMinutes,
  createPomodoroRuntime,
  killAndRelaunch,
  suspendAndResume,
} from '../../../test/pomodoroHelpers';
import { sumProperty } from '../../platform/sumProperty';
import { MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';

const STARTED_AT = new Date(2027, 2, 10, 9).getTime();

const getCurrentRun = ({ pomodoro }) => pomodoro.store.getState().currentRun;
const listStudyTime = (runtime) =>
  selectRows(runtime, 'SELECT localDate, studySeconds FROM daily_activity');
const getStudySeconds = async (runtime) =>
  sumProperty(await listStudyTime(runtime), 'studySeconds');

async function createRuntimeWithRun(serviceOverrides) {
  const runtime = await createPomodoroRuntime(serviceOverrides);
  await runtime.pomodoro.startRun();
  return runtime;
}

function setDatabaseReadOnly({ database }, isReadOnly) {
  return database.runRead((connection) =>
    connection.execAsync(`PRAGMA query_only = ${isReadOnly}`),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: STARTED_AT });
});

describe('the run', () => {
  test('enters the break at 25 minutes', async () => {
    const runtime = await createRuntimeWithRun();

    await advanceMinutes(25);

    expect(getCurrentRun(runtime).phase).toBe('break');
  });

  test('stays paused across a kill', async () => {
    const runtime = await createRuntimeWithRun();
    await advanceMinutes(10);
    await runtime.pomodoro.pauseRun();

    const relaunchedRuntime = await killAndRelaunch(runtime, 600);

    expect(getCurrentRun(relaunchedRuntime)).toMatchObject({
      isPaused: true,
      phaseEndsAt: Date.now() + 15 * MINUTE_MS,
    });
  });

  test('keeps its remaining time when the clock is set back', async () => {
    const runtime = await createRuntimeWithRun();
    await advanceMinutes(10.5);

    await suspendAndResume(runtime, -120);

    expect(getCurrentRun(runtime).phaseEndsAt).toBe(Date.now() + 14.5 * MINUTE_MS);
  });

  test('keeps its lengths when the preferences change', async () => {
    const runtime = await createRuntimeWithRun();

    await runtime.pomodoro.preferencesStore.saveState({ breakMinutes: 10 });
    await runtime.pomodoro.skipRunPhase();

    expect(getCurrentRun(runtime).phaseEndsAt).toBe(STARTED_AT + 5 * MINUTE_MS);
  });

  test('changes phase while writes fail', async () => {
    const runtime = await createRuntimeWithRun({ logError: jest.fn() });
    await setDatabaseReadOnly(runtime, true);

    await advanceMinutes(25);

    expect(getCurrentRun(runtime).phase).toBe('break');
  });

  test('keeps running when a pause cannot be stored', async () => {
    const runtime = await createRuntimeWithRun();
    await setDatabaseReadOnly(runtime, true);

    await expect(runtime.pomodoro.pauseRun()).rejects.toThrow('readonly');

    expect(getCurrentRun(runtime).isPaused).toBe(false);
  });

  test('is deleted with the preferences on a reset', async () => {
    const runtime = await createRuntimeWithRun();
    await runtime.pomodoro.preferencesStore.saveState({ workMinutes: 50 });

    await runtime.pomodoro.resetPomodoro();

    const relaunchedRuntime = await killAndRelaunch(runtime, 0);
    expect(getCurrentRun(relaunchedRuntime)).toBeNull();
    expect(relaunchedRuntime.pomodoro.preferencesStore.getState().workMinutes).toBe(25);
  });
});

describe('work time', () => {
  test('is credited to one pomodoro session, without the break', async () => {
    const runtime = await createRuntimeWithRun();
    await advanceMinutes(40.5);

    await runtime.pomodoro.stopRun();

    expect(await selectRows(runtime, 'SELECT * FROM sessions')).toMatchObject([
      { kind: 'pomodoro', startedAt: STARTED_AT, endedAt: Date.now(), studySeconds: 35.5 * 60 },
    ]);
  });

  test('is credited once across several kills', async () => {
    let runtime = await createRuntimeWithRun();

    for (const minutes of [27, 0, 600, 600]) {
      runtime = await killAndRelaunch(runtime, minutes);
    }

    expect(await getStudySeconds(runtime)).toBe(100 * 60);
  });

  test('is split at local midnight', async () => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 50));

    const runtime = await killAndRelaunch(await createRuntimeWithRun(), 3 * 24 * 60);

    expect(await listStudyTime(runtime)).toEqual([
      { localDate: '2027-03-10', studySeconds: 10 * 60 },
      { localDate: '2027-03-11', studySeconds: 90 * 60 },
    ]);
  });

  test('is credited in full once writes succeed again', async () => {
    const runtime = await createRuntimeWithRun({ logError: jest.fn() });
    await setDatabaseReadOnly(runtime, true);
    await advanceMinutes(10);

    await setDatabaseReadOnly(runtime, false);
    await advanceMinutes(1);

    expect(await getStudySeconds(runtime)).toBe(11 * 60);
  });

  test('equals the time worked after any sequence of controls, kills and clock changes', () => {
    const stepArbitrary = fc.record({
      methodName: fc.constantFrom('pauseRun', 'resumeRun', 'skipRunPhase'),
      // A multiple of 1/32 minute is a whole number of milliseconds, but not of seconds.
      minutes: fc.integer({ min: -500, max: 1500 }).map((tickCount) => tickCount / 32),
    });

    return fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
        let runtime = await createRuntimeWithRun();
        for (const { methodName, minutes } of steps) {
          runtime = await killAndRelaunch(runtime, minutes);
          await runtime.pomodoro[methodName]();
        }

        const { workedMs } = getCurrentRun(runtime);
        expect(await getStudySeconds(runtime)).toBe(Math.floor(workedMs / SECOND_MS));
      }),
      { numRuns: 25 },
    );
  });
});

describe('getWorkOverlapMs', () => {
  test('returns 0 without a run', async () => {
    const { pomodoro } = await createPomodoroRuntime();
    await advanceMinutes(1);

    expect(pomodoro.getWorkOverlapMs(STARTED_AT, Date.now())).toBe(0);
  });

  test('includes the time since the last checkpoint', async () => {
    const { pomodoro } = await createRuntimeWithRun();
    await advanceMinutes(2.5);

    expect(pomodoro.getWorkOverlapMs(STARTED_AT - MINUTE_MS, Date.now())).toBe(2.5 * MINUTE_MS);
  });

  test('excludes a break', async () => {
    const { pomodoro } = await createRuntimeWithRun();
    await advanceMinutes(27);

    expect(pomodoro.getWorkOverlapMs(STARTED_AT + 24 * MINUTE_MS, Date.now())).toBe(MINUTE_MS);
  });

  test.each(['pauseRun', 'stopRun'])('includes only the time before %s', async (methodName) => {
    const { pomodoro } = await createRuntimeWithRun();
    await advanceMinutes(1.5);
    await pomodoro[methodName]();
    await advanceMinutes(2);

    expect(pomodoro.getWorkOverlapMs(STARTED_AT, Date.now())).toBe(1.5 * MINUTE_MS);
  });
});
