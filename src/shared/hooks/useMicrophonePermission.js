import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** @returns {import('../../platform/services/audioRecorderService').PermissionStatus} */
export function useMicrophonePermission() {
  return useStore(useRuntime().microphone.store, (state) => state.permissionStatus);
}
