/** @returns {object} */
export function createFakeLiveActivityLibrary() {
  return {};
}
