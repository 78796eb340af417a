import Constants from 'expo-constants';

import { App } from '../src/App';
import { createDeviceServices } from '../src/shared/services/createDeviceServices';
import { getApiBaseUrl } from './getApiBaseUrl';

const metroUrl = new URL(`http://${Constants.expoConfig.hostUri}`);
const services = createDeviceServices({ apiBaseUrl: getApiBaseUrl(metroUrl.hostname) });

/** The app in a development build: the real services, and the server beside Metro. */
export function PhoneRoot() {
  return <App services={services} />;
}
