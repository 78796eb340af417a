import { createStore } from 'zustand/vanilla';

import { subscribeToForeground } from '../../../platform/services/subscribeToForeground';

/** @typedef {import('../../../platform/services/audioRecorderService').PermissionStatus} PermissionStatus */

/**
 * @typedef {object} MicrophoneController
 * @property {import('zustand').StoreApi<{ permissionStatus: PermissionStatus }>} store
 * @property {() => Promise<void>} requestPermission
 * @property {() => () => void} start Deletes the recordings that a killed process left, and follows
 *   permission changes made in the system settings.
 */

/**
 * @param {import('../../createRuntime').Dependencies} dependencies
 * @returns {Promise<MicrophoneController>}
 */
export async function createMicrophoneController({ audioRecorder, foregroundStore, logError }) {
  const store = createStore(() => ({ permissionStatus: 'undetermined' }));

  function applyReportedStatus(permissionStatus) {
    // Android would ask again after a first refusal. The refusal holds until the next launch.
    if (permissionStatus !== 'undetermined' || store.getState().permissionStatus !== 'denied') {
      store.setState({ permissionStatus });
    }
  }

  function refreshPermission() {
    return audioRecorder.getPermissionStatus().then(applyReportedStatus, logError);
  }

  await refreshPermission();
  return {
    store,
    async requestPermission() {
      store.setState({ permissionStatus: await audioRecorder.requestPermission() });
    },
    start() {
      audioRecorder.deleteAllRecordings().catch(logError);
      return subscribeToForeground(foregroundStore, refreshPermission);
    },
  };
}
