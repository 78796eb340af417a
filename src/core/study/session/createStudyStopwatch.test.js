import { createStudyStopwatch } from './createStudyStopwatch';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

function startStopwatch({ workOverlapMs = 0 } = {}) {
  const stopwatch = createStudyStopwatch({ getWorkOverlapMs: () => workOverlapMs });
  stopwatch.setRunning(true, 0);
  return stopwatch;
}

test('measures the time since the previous call', () => {
  const stopwatch = startStopwatch();

  expect(stopwatch.consumeElapsedSeconds(10 * SECOND_MS)).toBe(10);
  expect(stopwatch.consumeElapsedSeconds(14 * SECOND_MS)).toBe(4);
});

test('excludes paused time', () => {
  const stopwatch = startStopwatch();
  stopwatch.setRunning(false, 5 * SECOND_MS);
  stopwatch.setRunning(true, 60 * SECOND_MS);

  expect(stopwatch.consumeElapsedSeconds(62 * SECOND_MS)).toBe(7);
});

test('excludes Pomodoro work time', () => {
  const stopwatch = startStopwatch({ workOverlapMs: 8 * SECOND_MS });

  expect(stopwatch.consumeElapsedSeconds(10 * SECOND_MS)).toBe(2);
});

test('includes Pomodoro work time in the duration of an item', () => {
  const stopwatch = startStopwatch({ workOverlapMs: SECOND_MS });
  stopwatch.beginItem(4 * SECOND_MS);

  expect(stopwatch.getItemDurationMs(10 * SECOND_MS)).toBe(6 * SECOND_MS);
});

test('limits an item to 5 minutes', () => {
  expect(startStopwatch().consumeElapsedSeconds(40 * MINUTE_MS)).toBe(300);
});

test('returns 0 if the clock was set back', () => {
  expect(startStopwatch().consumeElapsedSeconds(-MINUTE_MS)).toBe(0);
});
