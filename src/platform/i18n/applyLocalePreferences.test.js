import i18next from 'i18next';

import { applyLocalePreferences } from './applyLocalePreferences';
import { formatClockTime, formatCountdown, formatLocalDate } from './formatters';

function selectLanguages(languageTags, uses24HourClock = null) {
  applyLocalePreferences({ languageTags, uses24HourClock });
}

test('selects the first preferred language that has a catalogue', () => {
  selectLanguages(['it-IT', 'fr-CA', 'en-US']);

  expect(i18next.t('common.cancel')).toBe('Annuler');
});

test('falls back to English', () => {
  selectLanguages(['he-IL']);

  expect(i18next.language).toBe('en');
});

test('applies the Arabic dual', () => {
  selectLanguages(['ar-EG']);

  expect(i18next.t('common.itemCount', { count: 2 })).toBe('سؤالان');
});

test('groups digits by locale', () => {
  selectLanguages(['de-DE']);

  expect(i18next.t('common.itemCount', { count: 12_500 })).toBe('12.500 Fragen');
});

test('orders a date by region', () => {
  selectLanguages(['en-GB']);

  expect(formatLocalDate('2027-03-10')).toBe('10 Mar');
});

test('prefers the 24-hour setting to the default of the locale', () => {
  selectLanguages(['en-US'], true);

  expect(formatClockTime(new Date(2027, 2, 10, 22, 5).getTime())).toBe('22:05');
});

test('pads the seconds of a countdown', () => {
  selectLanguages(['en-US']);

  expect(formatCountdown(18 * 60 + 4)).toBe('18:04');
});

test('leaves interpolation syntax in a value as text', () => {
  selectLanguages(['en-US']);
  const label = '<b>$t(common.cancel) {{label}} $&';

  expect(i18next.t('common.increase', { label })).toBe(`Increase ${label}`);
});
