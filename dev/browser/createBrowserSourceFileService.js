/** @returns {object} */
export function createBrowserSourceFileService() {
  return {};
}
