/** @returns {object} */
export function createBrowserPhotoService() {
  return {};
}
