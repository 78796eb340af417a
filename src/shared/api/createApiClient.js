/** @returns {object} */
export function createApiClient() {
  return {};
}
