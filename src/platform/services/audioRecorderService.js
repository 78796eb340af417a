import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfExists } from './deleteIfExists';
import { detectFullStorage } from './detectFullStorage';

/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */
/** @typedef {{ uri: string, name: string, type: string }} AudioFile */

/**
 * @typedef {object} ActiveRecording
 * @property {() => { isRecording: boolean, levelDecibels: number }} getStatus `isRecording` is false
 *   in the background and, on iOS, during a call. The level is relative to full scale: an average
 *   on iOS, and on Android the peak since the previous call.
 * @property {() => Promise<AudioFile>} stop No method may be called after it.
 */

/**
 * @typedef {object} AudioRecorderService
 * @property {() => Promise<PermissionStatus>} getPermissionStatus `undetermined` while the system
 *   can still show its dialog.
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(options: { maxDurationSeconds: number }) => Promise<ActiveRecording>} startRecording
 *   At most one recording may be active.
 * @property {(audioFile: AudioFile) => Promise<void>} deleteRecording
 * @property {() => Promise<void>} deleteAllRecordings
 */

/**
 * Mono AAC at 32 kbit/s: 720 kB for three minutes. The LOW_QUALITY preset is AMR on Android, which
 * the server refuses. The native constructor takes the options of the platform at the top level, as
 * `useAudioRecorder` passes them.
 */
const SPEECH_ENCODING = {
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  extension: '.m4a',
  sampleRate: 16000,
  numberOfChannels: 1,
  bitRate: 32000,
  isMeteringEnabled: true,
};

/** The subdirectory of the cache in which expo-audio creates its recordings. */
const RECORDING_DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });

/** Lets the audio of other apps resume, and restores haptics, which iOS mutes while recording. */
async function releaseRecorder(recorder) {
  recorder.release();
  // iOS refuses to change a busy audio session. That must not discard a recording or mask an error.
  await Promise.allSettled([
    // On Android this call disables every player until it is reversed.
    Platform.OS === 'ios' && setIsAudioActiveAsync(false),
    setAudioModeAsync({ allowsRecording: false }),
  ]);
}

async function startRecording({ maxDurationSeconds }) {
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not an ES module.
  const recorder = new AudioModule.AudioRecorder(SPEECH_ENCODING);
  try {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await detectFullStorage(() => recorder.prepareToRecordAsync());
    recorder.record({ forDuration: maxDurationSeconds });
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }

  return {
    getStatus: () => ({
      // On iOS only this property asks AVAudioRecorder; the status object assumes that it started.
      isRecording: recorder.isRecording,
      levelDecibels: recorder.getStatus().metering ?? -Infinity,
    }),
    async stop() {
      try {
        await detectFullStorage(() => recorder.stop());
        return { uri: recorder.uri, name: 'answer.m4a', type: 'audio/mp4' };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

/** @returns {AudioRecorderService} */
export function createAudioRecorderService() {
  return {
    async getPermissionStatus() {
      // Android reports `denied` after one refusal, although it would show its dialog again.
      const { status, granted, canAskAgain } = await getRecordingPermissionsAsync();
      return !granted && canAskAgain ? 'undetermined' : status;
    },
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    startRecording,
    deleteRecording: async ({ uri }) => deleteIfExists(new File(uri)),
    deleteAllRecordings: async () =>
      deleteIfExists(new Directory(Paths.cache, RECORDING_DIRECTORY_NAME)),
  };
}
