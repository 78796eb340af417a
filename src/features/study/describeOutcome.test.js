import i18next from 'i18next';

import { describeOutcome } from './describeOutcome';
import { applyLocalePreferences } from '../../platform/i18n/applyLocalePreferences';

const EARNING_OUTCOME = {
  isCorrect: true,
  minutesEarned: 2,
  cooldownEndsAt: null,
  intervalDays: 6,
  answeredAt: new Date('2027-03-10T12:00').getTime(),
};

beforeAll(() => applyLocalePreferences({ languageTags: ['en-US'], uses24HourClock: true }));

test.each([
  ['Next review in 6 days', {}],
  ['Practice doesn’t move its next review', { intervalDays: null }],
  ['A slightly higher score earns a minute', { minutesEarned: 0 }],
  [
    'In strict mode, only checked answers earn',
    { minutesEarned: 0, strictRestriction: 'selfGraded' },
  ],
  [
    'In strict mode, this one earns from tomorrow',
    { minutesEarned: 0, strictRestriction: 'authoredToday' },
  ],
  ['No minutes this time. It comes back tomorrow.', { isCorrect: false, intervalDays: 1 }],
  ['No minutes this time', { isCorrect: false, intervalDays: null }],
])('returns "%s" for %j', (expectedText, overrides) => {
  expect(describeOutcome(i18next.t, { ...EARNING_OUTCOME, ...overrides })).toBe(expectedText);
});

test.each([
  ['2027-03-10T22:00:00', 'Earns again at 22:00'],
  ['2027-03-10T22:00:01', 'Earns again at 22:01'],
  ['2027-03-10T23:59:30', 'Earns again tomorrow at 00:00'],
  ['2027-03-13T11:00:00', 'Earns again on Mar 13 at 11:00'],
])('describes a cooldown that ends at %s as "%s"', (localTime, expectedText) => {
  const cooldownEndsAt = new Date(localTime).getTime();
  const outcome = { ...EARNING_OUTCOME, minutesEarned: 0, cooldownEndsAt };

  expect(describeOutcome(i18next.t, outcome)).toBe(expectedText);
});
