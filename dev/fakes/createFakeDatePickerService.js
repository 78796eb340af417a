/** @returns {object} */
export function createFakeDatePickerService() {
  return {};
}
