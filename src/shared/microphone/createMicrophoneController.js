/** @returns {object} */
export function createMicrophoneController() {
  return { start: () => () => {} };
}
