/**
 * @returns {import('../../src/platform/services/soundPlayerService').SoundPlayerService & {
 *   playingUris: Set<string>,
 * }} Its sounds play until they are stopped.
 */
export function createFakeSoundPlayerService() {
  const playingUris = new Set();
  return {
    playingUris,
    async playSound(uri, signal) {
      playingUris.add(uri);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      playingUris.delete(uri);
    },
  };
}
