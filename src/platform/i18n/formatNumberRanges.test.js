import { applyLocalePreferences } from './applyLocalePreferences';
import { formatNumberRanges } from './formatNumberRanges';

beforeEach(() => applyLocalePreferences({ languageTags: ['en-US'], uses24HourClock: null }));

test('joins consecutive numbers into ranges', () => {
  expect(formatNumberRanges([1, 2, 3, 7, 9, 10])).toBe('1–3, 7, 9–10');
});

test('replaces the ranges beyond maxRangeCount with an ellipsis', () => {
  expect(formatNumberRanges([1, 3, 5], 2)).toBe('1, 3, …');
});
