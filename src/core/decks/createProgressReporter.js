import { createTimeSlicer } from '../../platform/time/createTimeSlicer';

/**
 * Reports progress and yields to the event loop when a time slice has elapsed.
 *
 * @typedef {(ratio?: number) => Promise<void>} ProgressReporter Without `ratio`, the last is repeated.
 */

/**
 * @param {(ratio: number) => void} [onProgress] Throws to cancel the work.
 * @returns {ProgressReporter}
 */
export function createProgressReporter(onProgress) {
  const yieldIfNeeded = createTimeSlicer();
  let lastRatio = 0;
  return function reportProgress(ratio = lastRatio) {
    lastRatio = ratio;
    onProgress?.(ratio);
    return yieldIfNeeded();
  };
}

/**
 * @param {ProgressReporter} reportProgress
 * @param {number} startRatio
 * @param {number} endRatio
 * @returns {ProgressReporter} The reporter of one step, whose 0 to 1 maps to this range.
 */
export function scaleProgress(reportProgress, startRatio, endRatio) {
  return (ratio) =>
    reportProgress(ratio === undefined ? undefined : startRatio + ratio * (endRatio - startRatio));
}
