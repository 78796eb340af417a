import { computeDailyNewCount, isBehindSchedule } from './examShare';

const FIRST_DAY = {
  elapsedDayCount: 0,
  introducedCount: 0,
  introducedTodayCount: 0,
  overdueCount: 0,
};

test('reserves at most three days of a long preparation', () => {
  expect(computeDailyNewCount({ ...FIRST_DAY, daysUntilExam: 43, newCount: 400 })).toBe(10);
});

test.each([
  { introducedCount: 29, expected: true },
  { introducedCount: 30, expected: false },
])(
  'after missed days, isBehindSchedule is $expected with $introducedCount of a share of 30',
  ({ introducedCount, expected }) => {
    const workload = {
      elapsedDayCount: 5,
      daysUntilExam: 5,
      newCount: 90 - introducedCount,
      introducedCount,
      introducedTodayCount: introducedCount,
      overdueCount: 0,
    };

    expect(isBehindSchedule(workload)).toBe(expected);
  },
);
