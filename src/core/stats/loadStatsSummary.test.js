import { loadStatsSummary } from './loadStatsSummary';
import { createTestRuntime } from '../../../test/createTestRuntime';

const NOW = new Date(2027, 2, 10, 12).getTime();

async function loadSeededSummary(seed) {
  const { database } = await createTestRuntime(seed);
  return database.runRead((connection) => loadStatsSummary(connection, NOW));
}

test('lists each of the last 30 days, with zeros for a day without activity', async () => {
  const { activityDays } = await loadSeededSummary({
    dailyActivity: {
      '2027-02-08': { minutesEarned: 9 },
      '2027-02-09': { minutesEarned: 4 },
      '2027-03-10': { minutesEarned: 7 },
    },
  });

  expect(activityDays.map((day) => day.minutesEarned)).toEqual([4, ...Array(28).fill(0), 7]);
});

test.each([
  ['no activity', {}, false],
  ['only timer work', { '2027-03-09': { studySeconds: 1500 } }, true],
  ['only an answer older than 30 days', { '2027-01-05': { attemptCount: 1 } }, true],
])('sets hasHistory after %s', async (_, dailyActivity, expectedHasHistory) => {
  expect((await loadSeededSummary({ dailyActivity })).hasHistory).toBe(expectedHasHistory);
});

test('lists the days of the last seven with an attempt as study dates', async () => {
  const { streak } = await loadSeededSummary({
    dailyActivity: {
      '2027-03-03': { attemptCount: 1 },
      '2027-03-04': { attemptCount: 1 },
      '2027-03-09': { studySeconds: 1500 },
      '2027-03-10': { attemptCount: 1 },
    },
  });

  expect(streak.studyDates).toEqual(['2027-03-04', '2027-03-10']);
});
