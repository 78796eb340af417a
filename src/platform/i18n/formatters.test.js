import { applyLocalePreferences } from './applyLocalePreferences';
import { formatPercentage } from './formatters';

beforeAll(() => applyLocalePreferences({ languageTags: ['en-US'], uses24HourClock: true }));

test.each([
  [0, '0%'],
  [1 / 250, '1%'],
  [0.29, '29%'],
  [2 / 3, '67%'],
  [249 / 250, '99%'],
  [1, '100%'],
])('formatPercentage(%f) is %s', (ratio, expectedText) => {
  expect(formatPercentage(ratio)).toBe(expectedText);
});
