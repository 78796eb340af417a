import { findColumnIndex } from './findColumnIndex';

const CHART = { width: 300, columnCount: 30, direction: 'ltr' };

test('returns the column under x', () => {
  expect(findColumnIndex(25, CHART)).toBe(2);
});

test('counts from the right in a right-to-left layout', () => {
  expect(findColumnIndex(25, { ...CHART, direction: 'rtl' })).toBe(27);
});

test.each([
  [-40, 0],
  [300, 29],
])('clamps x = %i to column %i', (x, expectedIndex) => {
  expect(findColumnIndex(x, CHART)).toBe(expectedIndex);
});
