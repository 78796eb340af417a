import { getLocalDate, getLocalDateStart, shiftLocalDate } from './localDate';

/** @typedef {{ startedAt: number, endedAt: number }} TimeInterval Epoch milliseconds. */

/**
 * @param {TimeInterval[]} intervals
 * @param {TimeInterval} bounds
 * @returns {TimeInterval[]} The non-empty parts of `intervals` that lie within `bounds`.
 */
export function clipIntervals(intervals, bounds) {
  return intervals
    .map(({ startedAt, endedAt }) => ({
      startedAt: Math.max(startedAt, bounds.startedAt),
      endedAt: Math.min(endedAt, bounds.endedAt),
    }))
    .filter(({ startedAt, endedAt }) => startedAt < endedAt);
}

/**
 * @param {TimeInterval[]} intervals
 * @returns {number}
 */
export function sumIntervalMs(intervals) {
  return intervals.reduce((totalMs, { startedAt, endedAt }) => totalMs + endedAt - startedAt, 0);
}

/**
 * @param {TimeInterval} interval
 * @returns {(TimeInterval & { localDate: string })[]} `interval`, cut at each local midnight.
 */
export function splitIntervalByLocalDate({ startedAt, endedAt }) {
  const localDate = getLocalDate(startedAt);
  const nextDateStart = getLocalDateStart(shiftLocalDate(localDate, 1));
  if (endedAt <= nextDateStart) {
    return [{ localDate, startedAt, endedAt }];
  }
  return [
    { localDate, startedAt, endedAt: nextDateStart },
    ...splitIntervalByLocalDate({ startedAt: nextDateStart, endedAt }),
  ];
}
