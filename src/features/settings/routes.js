import { AppSettingsScreen } from './AppSettingsScreen';
import { DataDisclosureScreen } from './DataDisclosureScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: AppSettingsScreen },
  { name: 'DataDisclosure', component: DataDisclosureScreen },
];
