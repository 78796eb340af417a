import { loadStatsSummary } from './loadStatsSummary';
import { createTestRuntime } from '../../../test/createTestRuntime';

const NOW = new Date(2027, 2, 10, 12).getTime();

async function loadSeededSummary(seed, { includesOral = true } = {}) {
  const { database } = await createTestRuntime(seed);
  return database.runRead((connection) => loadStatsSummary(connection, { now: NOW, includesOral }));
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

test('forecasts seven days of reviews, with overdue items on the first', async () => {
  const dueDates = [null, '2027-03-01', '2027-03-10', '2027-03-11', '2027-03-16', '2027-03-17'];
  const items = dueDates.map((dueDate) => ({ dueDate }));

  const { forecastDays } = await loadSeededSummary({ courses: [{ items }] });

  expect(forecastDays.map((day) => day.reviewCount)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

test('omits oral items from today only when includesOral is false', async () => {
  const items = ['2027-03-10', '2027-03-13'].map((dueDate) => ({ dueDate, type: 'oral' }));

  const { forecastDays } = await loadSeededSummary(
    { courses: [{ items }] },
    { includesOral: false },
  );

  expect(forecastDays.map((day) => day.reviewCount)).toEqual([0, 0, 0, 1, 0, 0, 0]);
});

test('counts an item as mastered from an interval of 21 days', async () => {
  const items = [
    {},
    { dueDate: '2027-03-20', intervalDays: 20 },
    { dueDate: '2027-03-20', intervalDays: 21 },
  ];

  const { courses } = await loadSeededSummary({ courses: [{ items }] });

  expect(courses).toMatchObject([{ itemCount: 3, newCount: 1, masteredCount: 1 }]);
});

test('omits a course without items', async () => {
  const { courses } = await loadSeededSummary({ courses: [{ items: [] }] });

  expect(courses).toEqual([]);
});

test('lists the five latest sessions, newest first', async () => {
  const sessions = [3, 1, 6, 2, 5, 4].map((startedAt) => ({
    id: `session-${startedAt}`,
    kind: 'study',
    startedAt,
    endedAt: startedAt,
  }));

  const { recentSessions } = await loadSeededSummary({ rows: { sessions } });

  expect(recentSessions.map((session) => session.startedAt)).toEqual([6, 5, 4, 3, 2]);
});
