export const MASTERED_INTERVAL_DAYS = 21;

/**
 * @param {{ masteredCount: number, itemCount: number }} counts
 * @returns {number} From 0 to 1; 0 for a course without items.
 */
export function computeMasteryRatio({ masteredCount, itemCount }) {
  return itemCount === 0 ? 0 : masteredCount / itemCount;
}
