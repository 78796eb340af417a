import fc from 'fast-check';

import {
  getBestStreakDayCount,
  getStreakDayCount,
  incrementDailyActivity,
} from './dailyActivityRepository';
import { openSqlJsConnection } from '../../../test/openSqlJsConnection';
import { openDatabase } from '../../platform/database/openDatabase';
import { shiftLocalDate } from '../../platform/time/localDate';

/** Histories that end here cross a leap day. */
const TODAY = '2028-03-03';

/** `history` has a character per day up to today: A for an attempt, T for timer only, - for none. */
async function createHistory(history) {
  const connection = await openSqlJsConnection();
  await openDatabase(connection);
  for (const [dayIndex, dayCode] of [...history].entries()) {
    const increments = { A: { attemptCount: 1 }, T: { studySeconds: 1500 } }[dayCode];
    if (increments) {
      const localDate = shiftLocalDate(TODAY, dayIndex + 1 - history.length);
      await incrementDailyActivity(connection, localDate, increments);
    }
  }
  return connection;
}

const historyArbitrary = fc.string({
  unit: fc.constantFrom('A', 'AAA', 'T', '-'),
  maxLength: 50,
  size: 'max',
});

describe('getStreakDayCount', () => {
  test.each([
    ['returns 0 without history', '', 0],
    ['counts consecutive days up to today', 'A-AAA', 3],
    ['stays through the day after the last attempt', 'AAA-', 3],
    ['returns 0 once a whole day is missed', 'AAA--', 0],
    ['does not count a day with only timer work', 'AATA', 1],
  ])('%s', async (_, history, expectedDayCount) => {
    expect(await getStreakDayCount(await createHistory(history), TODAY)).toBe(expectedDayCount);
  });

  test.each([
    ['A', 1],
    ['AAA', 3],
  ])(
    'keeps the streak %s when the local date moves back a day',
    async (history, expectedDayCount) => {
      const connection = await createHistory(history);

      expect(await getStreakDayCount(connection, shiftLocalDate(TODAY, -1))).toBe(expectedDayCount);
    },
  );

  test('ignores attempts dated later than any time zone allows', async () => {
    expect(await getStreakDayCount(await createHistory('A'), shiftLocalDate(TODAY, -3))).toBe(0);
  });

  test('equals the sequence of attempts that ends today or yesterday', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const [, streak] = history.match(/(A*)[T-]?$/);

        expect(await getStreakDayCount(await createHistory(history), TODAY)).toBe(streak.length);
      }),
      { numRuns: 50 },
    ));
});

test('getBestStreakDayCount equals the longest sequence of attempts', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const streakLengths = history.split(/[T-]/).map((streak) => streak.length);

      expect(await getBestStreakDayCount(await createHistory(history))).toBe(
        Math.max(...streakLengths),
      );
    }),
    { numRuns: 50 },
  ));
