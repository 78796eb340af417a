/** @returns {object} */
export function applyBlockingSeed() {
  return undefined;
}
