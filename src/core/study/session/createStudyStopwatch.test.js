import { createStudyStopwatch } from './createStudyStopwatch';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

function startStopwatch({ workOverlapMs = 0 } = {}) {
  const stopwatch = createStudyStopwatch({ getWorkOverlapMs: () => workOverlapMs });
  stopwatch.setRunning(true, 0);
  return stopwatch;
}

test('measures each lap from the previous one', () => {
  const stopwatch = startStopwatch();

  expect(stopwatch.takeLapSeconds(10 * SECOND_MS)).toBe(10);
  expect(stopwatch.takeLapSeconds(14 * SECOND_MS)).toBe(4);
});

test('excludes paused time', () => {
  const stopwatch = startStopwatch();
  stopwatch.setRunning(false, 5 * SECOND_MS);
  stopwatch.setRunning(true, 60 * SECOND_MS);

  expect(stopwatch.takeLapSeconds(62 * SECOND_MS)).toBe(7);
});

test('excludes Pomodoro work time', () => {
  const stopwatch = startStopwatch({ workOverlapMs: 8 * SECOND_MS });

  expect(stopwatch.takeLapSeconds(10 * SECOND_MS)).toBe(2);
});

test('limits a lap to 5 minutes', () => {
  expect(startStopwatch().takeLapSeconds(40 * MINUTE_MS)).toBe(300);
});

test('returns 0 if the clock was set back', () => {
  expect(startStopwatch().takeLapSeconds(-MINUTE_MS)).toBe(0);
});
