/** @returns {object} */
export function createScreenTimeService() {
  return {};
}
