/** @returns {object} */
export function createDatePickerService() {
  return {};
}
