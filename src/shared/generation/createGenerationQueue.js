/** @returns {object} */
export function createGenerationQueue() {
  return { start: () => () => {} };
}
