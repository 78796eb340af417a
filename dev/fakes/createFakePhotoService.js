/** @returns {object} */
export function createFakePhotoService() {
  return {};
}
