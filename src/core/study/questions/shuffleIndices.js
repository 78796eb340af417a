/**
 * Returns the indices below `count` in a uniformly random order (Fisher–Yates).
 *
 * @param {number} count
 * @param {() => number} [getRandomRatio] Returns a number from 0 inclusive to 1 exclusive.
 * @returns {number[]}
 */
export function shuffleIndices(count, getRandomRatio = Math.random) {
  const indices = Array.from({ length: count }, (_, index) => index);
  for (let index = count - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomRatio() * (index + 1));
    [indices[index], indices[swapIndex]] = [indices[swapIndex], indices[index]];
  }
  return indices;
}
