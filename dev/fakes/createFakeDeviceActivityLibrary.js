/** @returns {object} */
export function createFakeDeviceActivityLibrary() {
  return {};
}
