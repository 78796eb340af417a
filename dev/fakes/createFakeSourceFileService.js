/** @returns {object} */
export function createFakeSourceFileService() {
  return {};
}
