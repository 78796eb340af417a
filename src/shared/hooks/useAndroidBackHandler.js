import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBackPress` in place of the navigation that Android's back button would cause.
 *
 * @param {() => void} onBackPress
 * @param {boolean} [isEnabled]
 * @returns {void}
 */
export function useAndroidBackHandler(onBackPress, isEnabled = true) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [onBackPress, isEnabled]);
}
