import { getCalendars, getLocales } from 'expo-localization';

const MONDAY = 1;

/**
 * @typedef {object} LocalePreferences
 * @property {string[]} languageTags In order of preference.
 * @property {boolean | null} uses24HourClock Null if the platform does not say.
 * @property {number} firstWeekday 0 for Sunday to 6 for Saturday.
 */

/** @returns {LocalePreferences} */
export function getLocalePreferences() {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: calendar.uses24hourClock,
    // expo-localization counts weekdays from 1 for Sunday.
    firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY,
  };
}
