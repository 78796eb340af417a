import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioRecorderService } from './audioRecorderService';

const mockRecorder = {
  uri: 'file:///cache/ExpoAudio/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

const mockCreateRecorder = jest.fn(() => mockRecorder);

// expo-audio throws on import without its native module.
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn((options) => mockCreateRecorder(options)) },
  RecordingPresets: { HIGH_QUALITY: { sampleRate: 44100, ios: { outputFormat: 'aac ' } } },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const service = createAudioRecorderService();

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  Audio.getRecordingPermissionsAsync.mockResolvedValueOnce(response);

  expect(await service.getPermissionStatus()).toBe(expectedStatus);
});

test('passes the options of the platform to the constructor at the top level', async () => {
  await service.startRecording({ maxDurationSeconds: 180 });

  expect(mockCreateRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ outputFormat: 'aac ', sampleRate: 16000, isMeteringEnabled: true }),
  );
});

test('releases the recorder and the audio session if preparation fails', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Failed to prepare recorder'));

  await expect(service.startRecording({ maxDurationSeconds: 180 })).rejects.toThrow('prepare');

  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(Audio.setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

test('rejects with the preparation error if the release fails too', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  Audio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session is busy'));

  await expect(service.startRecording({ maxDurationSeconds: 180 })).rejects.toThrow('ENOSPC');
});

test('returns the file if the audio session cannot be deactivated', async () => {
  const recording = await service.startRecording({ maxDurationSeconds: 180 });
  Audio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session is busy'));

  expect(await recording.stop()).toMatchObject({ uri: mockRecorder.uri, type: 'audio/mp4' });
});

test('leaves playback enabled after a recording on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const recording = await service.startRecording({ maxDurationSeconds: 180 });

  await recording.stop();
  platform.restore();

  expect(Audio.setIsAudioActiveAsync).not.toHaveBeenCalled();
});
