/** @returns {object} */
export function createBrowserAudioRecorderService() {
  return {};
}
