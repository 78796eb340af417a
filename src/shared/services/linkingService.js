import { Linking } from 'react-native';

/** @typedef {{ openSystemSettings: () => Promise<void> }} LinkingService */

/** @returns {LinkingService} */
export function createLinkingService() {
  return { openSystemSettings: () => Linking.openSettings() };
}
