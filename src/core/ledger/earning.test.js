import fc from 'fast-check';

import { computeEarnedMinutes, getEarnableMinutes } from './earning';
import { HOUR_MS } from '../../platform/time/timeUnits';
import { getOralGrade } from '../study/grades';

const NOW = Date.UTC(2027, 2, 10, 12);
const SETTINGS = { minutesByDifficulty: [1, 4, 9] };

const minutesArbitrary = fc.integer({ min: 0, max: 10 });

function computeOralMinutes(earnableMinutes, oralScore) {
  return computeEarnedMinutes(earnableMinutes, { grade: getOralGrade(oralScore), oralScore });
}

test.each([
  [1, 1],
  [2, 4],
  [3, 9],
])('difficulty %i can earn %i minutes', (difficulty, expectedMinutes) => {
  expect(getEarnableMinutes({ difficulty, lastEarnedAt: null }, SETTINGS, NOW)).toBe(
    expectedMinutes,
  );
});

test('an item can earn exactly 24 hours after its last credit', () => {
  const item = { difficulty: 1, lastEarnedAt: NOW };

  expect(getEarnableMinutes(item, SETTINGS, NOW + 24 * HOUR_MS)).toBe(1);
});

test('an item cannot earn at any earlier time', () => {
  fc.assert(
    fc.property(fc.integer({ max: 24 * HOUR_MS - 1 }), (offsetMs) => {
      const item = { difficulty: 1, lastEarnedAt: NOW };

      expect(getEarnableMinutes(item, SETTINGS, NOW + offsetMs)).toBe(0);
    }),
  );
});

test('a grade of 3 or more earns in full, and a lower one earns nothing', () => {
  const minutesByGrade = [0, 1, 2, 3, 4, 5].map((grade) => computeEarnedMinutes(4, { grade }));

  expect(minutesByGrade).toEqual([0, 0, 0, 4, 4, 4]);
});

test.each([
  [39, 0],
  [40, 4],
  [59, 5],
  [60, 5],
  [79, 7],
  [80, 7],
])('oral score %i earns %i of 9 minutes', (oralScore, expectedMinutes) => {
  expect(computeOralMinutes(9, oralScore)).toBe(expectedMinutes);
});

test('oral minutes rise with the score, up to the earnable minutes', () => {
  fc.assert(
    fc.property(minutesArbitrary, fc.integer({ min: 1, max: 100 }), (earnableMinutes, score) => {
      const minutes = computeOralMinutes(earnableMinutes, score);

      expect(minutes).toBeGreaterThanOrEqual(computeOralMinutes(earnableMinutes, score - 1));
      expect(minutes).toBeLessThanOrEqual(earnableMinutes);
    }),
  );
});
