/** @returns {object} */
export function createFakeAudioRecorderService() {
  return {};
}
