export const MASTERED_INTERVAL_DAYS = 21;

/** @typedef {{ itemCount: number, newCount: number, masteredCount: number }} StageCounts */

/**
 * @param {{ masteredCount: number, itemCount: number }} counts
 * @returns {number} From 0 to 1; 0 for a course without items.
 */
export function computeMasteryRatio({ masteredCount, itemCount }) {
  return itemCount === 0 ? 0 : masteredCount / itemCount;
}

/**
 * @param {StageCounts} counts
 * @returns {number} The items that were answered and are not mastered.
 */
export function countLearningItems({ itemCount, newCount, masteredCount }) {
  return itemCount - newCount - masteredCount;
}
