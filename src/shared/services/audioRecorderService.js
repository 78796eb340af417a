/** @returns {object} */
export function createAudioRecorderService() {
  return {};
}
