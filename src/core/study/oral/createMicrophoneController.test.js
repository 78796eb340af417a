import { createMicrophoneController } from './createMicrophoneController';
import { createTestServices } from '../../../../test/createTestRuntime';

async function createServices(permissionStatus) {
  const services = await createTestServices();
  services.audioRecorder.store.setState({ permissionStatus });
  return services;
}

test.each([
  { before: 'denied', reported: 'granted', expected: 'granted' },
  { before: 'granted', reported: 'denied', expected: 'denied' },
  { before: 'denied', reported: 'undetermined', expected: 'denied' },
])(
  'is $expected if $before is reported as $reported on foreground',
  async ({ before, reported, expected }) => {
    const services = await createServices(before);
    const microphone = await createMicrophoneController(services);
    microphone.start();

    services.foregroundStore.setState({ isForeground: false });
    services.audioRecorder.store.setState({ permissionStatus: reported });
    services.foregroundStore.setState({ isForeground: true });
    await new Promise(setImmediate);

    expect(microphone.store.getState().permissionStatus).toBe(expected);
  },
);

test('start deletes the recording of a killed process', async () => {
  const services = await createServices('granted');
  await services.audioRecorder.startRecording({ maxDurationSeconds: 180 });

  (await createMicrophoneController(services)).start();

  expect(services.audioRecorder.listRecordingUris()).toEqual([]);
});
