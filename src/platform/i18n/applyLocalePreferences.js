// Hermes has no Intl.PluralRules, and without it i18next applies English plurals to every language.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { CATALOGUES } from './catalogues';
import { formatDecimal, setClockPreference } from './formatters';
import { getBaseLanguage } from './languageTags';

const FALLBACK_LANGUAGE = 'en';

/**
 * Selects the first preferred language that has a catalogue. Its region is kept for dates and
 * numbers.
 *
 * @param {import('../services/localizationService').LocalePreferences} preferences
 * @returns {void}
 */
export function applyLocalePreferences({ languageTags, uses24HourClock }) {
  const languageTag =
    languageTags.find((tag) => getBaseLanguage(tag) in CATALOGUES) ?? FALLBACK_LANGUAGE;

  setClockPreference(uses24HourClock);
  if (!i18next.isInitialized) {
    i18next.use(initReactI18next).init({
      lng: languageTag,
      fallbackLng: FALLBACK_LANGUAGE,
      resources: CATALOGUES,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    // The built-in formatter keeps a new Intl.NumberFormat for every distinct set of values.
    i18next.services.formatter.add('number', (value) => formatDecimal(value));
  } else if (i18next.language !== languageTag) {
    i18next.changeLanguage(languageTag);
  }
}
