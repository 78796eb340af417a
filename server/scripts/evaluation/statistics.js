/**
 * @param {number[]} values Not empty.
 * @param {number} percent Above 0, at most 100.
 * @returns {number} The nearest-rank percentile.
 */
export function computePercentile(values, percent) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.ceil((percent * values.length) / 100) - 1];
}

/**
 * @param {number[]} values
 * @returns {number}
 */
export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
