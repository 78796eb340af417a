import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/**
 * @typedef {object} SoundPlayerService
 * @property {(uri: string, signal: AbortSignal) => Promise<void>} playSound Resolves when the sound
 *   ends, `signal` aborts or another sound starts. Rejects if the phone cannot decode the file.
 */

/** @returns {SoundPlayerService} */
export function createSoundPlayerService() {
  let stopCurrentSound = null;

  async function playSound(uri, signal) {
    // The student pressed a button to hear it, so the silent switch does not apply.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (signal.aborted) {
      return;
    }
    stopCurrentSound?.();
    const player = createAudioPlayer({ uri });
    try {
      await new Promise((resolve, reject) => {
        stopCurrentSound = resolve;
        signal.addEventListener('abort', resolve);
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) {
            reject(new Error(`Cannot play ${uri}: ${error}`));
          } else if (didJustFinish) {
            resolve();
          }
        });
        player.play();
      });
    } finally {
      player.pause();
      // `remove` only unregisters the player. Its native decoder is freed by `release`.
      player.remove();
      player.release();
    }
  }

  return { playSound };
}
