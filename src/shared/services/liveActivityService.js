/** @returns {object} */
export function createLiveActivityService() {
  return {};
}
