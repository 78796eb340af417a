import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/services/createDeviceServices';

const services = createDeviceServices({ apiBaseUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
