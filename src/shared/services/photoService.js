/** @returns {object} */
export function createPhotoService() {
  return {};
}
