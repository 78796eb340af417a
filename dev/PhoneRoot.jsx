import Constants from 'expo-constants';

import { getApiBaseUrl } from './getApiBaseUrl';
import { App } from '../src/App';
import { createDeviceServices } from '../src/platform/services/createDeviceServices';

const metroUrl = new URL(`http://${Constants.expoConfig.hostUri}`);
const services = createDeviceServices({ apiBaseUrl: getApiBaseUrl(metroUrl.hostname) });

/** The app in a development build: the real services, and the server beside Metro. */
export function PhoneRoot() {
  return <App services={services} />;
}
