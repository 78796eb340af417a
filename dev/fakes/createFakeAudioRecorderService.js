import { createStore } from 'zustand/vanilla';

const RECORDING_DIRECTORY_URI = 'file:///cache/recordings/';

/**
 * @typedef {object} FakeMicrophoneState
 * @property {'granted' | 'denied' | 'undetermined'} permissionStatus
 * @property {'granted' | 'denied'} permissionResponse The answer to the system dialog.
 * @property {number} levelDecibels
 * @property {number} startDelayMs How long the recorder takes to prepare.
 * @property {boolean} isInterrupted Whether a phone call holds the microphone.
 * @property {boolean} isRecorderOpen
 */

/**
 * Throws where a phone would: on recording without permission, during a call or twice at once, and
 * on using a recorder after `stop`. Tests act as the phone through `store`.
 *
 * @param {Map<string, unknown>} fileSystem File contents by URI.
 * @returns {import('../../src/platform/services/audioRecorderService').AudioRecorderService & {
 *   store: import('zustand').StoreApi<FakeMicrophoneState>,
 *   listRecordingUris: () => string[],
 * }}
 */
export function createFakeAudioRecorderService(fileSystem) {
  const store = createStore(() => ({
    permissionStatus: 'undetermined',
    permissionResponse: 'granted',
    levelDecibels: -20,
    startDelayMs: 0,
    isInterrupted: false,
    isRecorderOpen: false,
  }));
  let recordingCount = 0;

  function listRecordingUris() {
    return [...fileSystem.keys()].filter((uri) => uri.startsWith(RECORDING_DIRECTORY_URI));
  }

  function openRecorder() {
    const { permissionStatus, isRecorderOpen, isInterrupted } = store.getState();
    if (permissionStatus !== 'granted') {
      throw new Error(`permissionStatus must be granted, received ${permissionStatus}`);
    }
    if (isRecorderOpen || isInterrupted) {
      throw new Error('The audio input is held by another recorder or a call');
    }
    store.setState({ isRecorderOpen: true });
  }

  async function startRecording({ maxDurationSeconds }) {
    openRecorder();
    await new Promise((resolve) => setTimeout(resolve, store.getState().startDelayMs));
    const uri = `${RECORDING_DIRECTORY_URI}${++recordingCount}.m4a`;
    const endsAt = Date.now() + maxDurationSeconds * 1000;
    let isReleased = false;
    fileSystem.set(uri, 'audio');

    function assertNotReleased() {
      if (isReleased) {
        throw new Error(`The recorder of ${uri} was used after stop()`);
      }
    }

    return {
      getStatus() {
        assertNotReleased();
        const { isInterrupted, levelDecibels } = store.getState();
        return { isRecording: !isInterrupted && Date.now() < endsAt, levelDecibels };
      },
      async stop() {
        assertNotReleased();
        isReleased = true;
        store.setState({ isRecorderOpen: false });
        return { uri, name: 'answer.m4a', type: 'audio/mp4' };
      },
    };
  }

  return {
    store,
    listRecordingUris,
    getPermissionStatus: async () => store.getState().permissionStatus,
    async requestPermission() {
      const { permissionStatus, permissionResponse } = store.getState();
      if (permissionStatus === 'undetermined') {
        store.setState({ permissionStatus: permissionResponse });
      }
      return store.getState().permissionStatus;
    },
    startRecording,
    async deleteRecording({ uri }) {
      fileSystem.delete(uri);
    },
    deleteAllRecordings: async () => listRecordingUris().forEach((uri) => fileSystem.delete(uri)),
  };
}
