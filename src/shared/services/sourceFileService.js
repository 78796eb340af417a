/** @returns {object} */
export function createSourceFileService() {
  return {};
}
