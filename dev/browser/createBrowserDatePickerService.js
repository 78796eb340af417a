/** @returns {object} */
export function createBrowserDatePickerService() {
  return {};
}
