import { applyLocalePreferences } from './applyLocalePreferences';
import { formatTimeSpan } from './formatTimeSpan';

beforeAll(() => {
  applyLocalePreferences({ languageTags: ['en-US'], uses24HourClock: true });
});

test.each([
  [0, '0 min'],
  [20, '<1 min'],
  [1499, '25 min'],
  [3590, '1h'],
  [3900, '1h 05'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatTimeSpan(totalSeconds)).toBe(expectedText);
});
