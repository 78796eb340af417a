import { createTimeSlicer } from './createTimeSlicer';

test.each([
  [15, 0],
  [16, 1],
])('after %i ms, waits for %i timers', (elapsedMs, expectedTimerCount) => {
  jest.useFakeTimers();
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(elapsedMs);

  yieldIfDue();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
