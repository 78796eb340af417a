import { renderAsync, screen } from '@testing-library/react-native';

import { createDeviceServices } from './createDeviceServices';
import { createTestServices } from '../../../test/createTestRuntime';
import { openSqlJsConnection } from '../../../test/openSqlJsConnection';
import { App } from '../../App';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-audio throws on import without its native module.
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
// jest-expo has no stub of this native module.
jest.mock('expo-live-activity', () => ({
  addActivityUpdatesListener: () => ({ remove: jest.fn() }),
}));
// jest-expo's stub of this native module returns no permission status.
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setNotificationHandler: jest.fn(),
}));

const deviceServices = createDeviceServices({ apiBaseUrl: 'http://localhost:3000' });

// `keyValueStorage` is AsyncStorage itself, of which the app uses only a part.
const ADAPTER_NAMES = Object.keys(deviceServices).filter(
  (name) => typeof deviceServices[name] === 'object' && name !== 'keyValueStorage',
);

test('the app starts on the real adapters', async () => {
  const connection = await openSqlJsConnection();
  const services = { ...deviceServices, openSqliteConnection: async () => connection };
  jest.useFakeTimers();

  await renderAsync(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

test.each(ADAPTER_NAMES)('the fake of %s has every member of the adapter', async (name) => {
  const fakeServices = await createTestServices();

  expect(Object.keys(fakeServices[name])).toEqual(
    expect.arrayContaining(Object.keys(deviceServices[name])),
  );
});
