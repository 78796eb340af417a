/** @returns {object} */
export function createFakeApiClient() {
  return {};
}
