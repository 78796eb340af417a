import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

function subscribeToLanguage(listener) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

function getLanguage() {
  return i18next.language;
}

/**
 * `useTranslation` copies the i18next instance at every mount, which is too slow for each text and
 * icon.
 *
 * @returns {string} The BCP 47 tag of the interface language.
 */
export function useAppLanguage() {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
