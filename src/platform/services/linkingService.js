import Constants from 'expo-constants';
import { Linking } from 'react-native';

/**
 * @typedef {object} LinkingService
 * @property {string} [privacyPolicyUrl] Absent only in a development build.
 * @property {(url: string) => Promise<unknown>} openUrl
 * @property {() => Promise<void>} openSystemSettings
 * @property {(listener: (url: string) => void) => () => void} subscribeToUrls Also reports the URL
 *   that launched the app.
 */

function subscribeToUrls(listener) {
  Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** @returns {LinkingService} */
export function createLinkingService() {
  return {
    privacyPolicyUrl: Constants.expoConfig?.extra?.privacyPolicyUrl,
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToUrls,
  };
}
