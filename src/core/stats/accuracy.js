import { sumProperty } from '../../platform/sumProperty';

/**
 * @param {{ attemptCount: number, correctCount: number }[]} periods
 * @returns {number | null} From 0 to 1; null without attempts.
 */
export function computeAccuracyRatio(periods) {
  const attemptCount = sumProperty(periods, 'attemptCount');
  return attemptCount === 0 ? null : sumProperty(periods, 'correctCount') / attemptCount;
}
