import fc from 'fast-check';

import { RUN_PREFERENCE_RANGES } from './runPreferences';
import {
  advanceRun,
  createRun,
  getPhaseDurationMs,
  getPhaseRemainingMs,
  listPhaseBoundaries,
  pauseRun,
  resumeRun,
  skipRunPhase,
} from './runTransitions';
import { HOUR_MS, MINUTE_MS } from '../../platform/time/timeUnits';

const STARTED_AT = Date.UTC(2027, 2, 10, 9);
const RUN = createRun('run', { workMinutes: 25, breakMinutes: 5, cycleCount: 2 }, STARTED_AT);

const getTimestamp = (elapsedMinutes) => STARTED_AT + elapsedMinutes * MINUTE_MS;

test('stays in the work phase until its last millisecond', () => {
  expect(advanceRun(RUN, getTimestamp(25) - 1).phase).toBe('work');
});

test('enters the break at the end of the work phase', () => {
  expect(advanceRun(RUN, getTimestamp(25))).toMatchObject({
    phase: 'break',
    phaseEndsAt: getTimestamp(30),
  });
});

test('gives every cycle a break, the last one too', () => {
  expect(listPhaseBoundaries(RUN)).toMatchObject([
    { phase: 'break', cycleNumber: 1, updatedAt: getTimestamp(25) },
    { phase: 'work', cycleNumber: 2, updatedAt: getTimestamp(30) },
    { phase: 'break', cycleNumber: 2, updatedAt: getTimestamp(55) },
    { phase: 'done', cycleNumber: 2, updatedAt: getTimestamp(60) },
  ]);
});

test('postpones the end of a phase by the length of a pause', () => {
  const pausedRun = pauseRun(RUN, getTimestamp(10));

  expect(resumeRun(pausedRun, getTimestamp(110)).phaseEndsAt).toBe(getTimestamp(125));
});

test('starts a full break on a skip while paused', () => {
  const pausedRun = pauseRun(RUN, getTimestamp(10));

  expect(skipRunPhase(pausedRun, getTimestamp(12))).toMatchObject({
    phase: 'break',
    isPaused: false,
    phaseEndsAt: getTimestamp(17),
  });
});

test('counts no work for the skipped part of a phase', () => {
  expect(skipRunPhase(RUN, getTimestamp(10)).workedMs).toBe(10 * MINUTE_MS);
});

test('keeps the remaining time when the clock is set back', () => {
  const run = advanceRun(RUN, getTimestamp(10));

  expect(getPhaseRemainingMs(advanceRun(run, getTimestamp(-600)))).toBe(15 * MINUTE_MS);
});

describe('for any preferences', () => {
  const runArbitrary = fc
    .record({
      workMinutes: fc.integer(RUN_PREFERENCE_RANGES.workMinutes),
      breakMinutes: fc.integer(RUN_PREFERENCE_RANGES.breakMinutes),
      cycleCount: fc.integer(RUN_PREFERENCE_RANGES.cycleCount),
    })
    .map((preferences) => createRun('run', preferences, STARTED_AT));
  const stepsArbitrary = fc.array(
    fc.record({
      transition: fc.constantFrom(advanceRun, pauseRun, resumeRun, skipRunPhase),
      clockChangeMs: fc.integer({ min: -HOUR_MS, max: 2 * HOUR_MS }),
    }),
    { maxLength: 30, size: 'max' },
  );

  function applySteps(initialRun, steps) {
    return steps.reduce(
      (run, { transition, clockChangeMs }) => transition(run, run.updatedAt + clockChangeMs),
      initialRun,
    );
  }

  const getPlannedWorkMs = (run) => run.cycleCount * run.workMinutes * MINUTE_MS;

  test('advancing in several steps equals advancing once', () => {
    fc.assert(
      fc.property(runArbitrary, fc.array(fc.nat(2 * HOUR_MS)), (run, delaysMs) => {
        const steps = delaysMs.map((clockChangeMs) => ({ transition: advanceRun, clockChangeMs }));
        const steppedRun = applySteps(run, steps);

        expect(steppedRun).toEqual(advanceRun(run, steppedRun.updatedAt));
      }),
    );
  });

  test('an undisturbed run finishes with all its planned work', () => {
    fc.assert(
      fc.property(runArbitrary, (run) => {
        expect(advanceRun(run, STARTED_AT + 24 * HOUR_MS)).toMatchObject({
          phase: 'done',
          workedMs: getPlannedWorkMs(run),
        });
      }),
    );
  });

  test('no sequence of controls and clock changes exceeds the planned work', () => {
    fc.assert(
      fc.property(runArbitrary, stepsArbitrary, (run, steps) => {
        expect(applySteps(run, steps).workedMs).toBeLessThanOrEqual(getPlannedWorkMs(run));
      }),
    );
  });

  test('the remaining time stays within the length of the phase', () => {
    fc.assert(
      fc.property(runArbitrary, stepsArbitrary, (initialRun, steps) => {
        const run = applySteps(initialRun, steps);

        expect(getPhaseRemainingMs(run)).toBeGreaterThanOrEqual(0);
        expect(getPhaseRemainingMs(run)).toBeLessThanOrEqual(getPhaseDurationMs(run));
      }),
    );
  });

  test('a finished run stays finished', () => {
    fc.assert(
      fc.property(runArbitrary, stepsArbitrary, (run, steps) => {
        const finishedRun = advanceRun(run, STARTED_AT + 24 * HOUR_MS);

        expect(applySteps(finishedRun, steps)).toMatchObject({ phase: 'done', isPaused: false });
      }),
    );
  });
});
