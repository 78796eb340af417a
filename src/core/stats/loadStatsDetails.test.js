import { loadStatsDetails } from './loadStatsDetails';
import { createTestRuntime } from '../../../test/createTestRuntime';

const NOW = new Date(2027, 2, 10, 12).getTime();

async function loadSeededDetails(seed, options) {
  const { database } = await createTestRuntime(seed);
  return database.runRead((connection) =>
    loadStatsDetails(connection, { now: NOW, includesOral: true, maxCourseCount: 2, ...options }),
  );
}

test('forecasts seven days of reviews, with overdue items on the first', async () => {
  const dueDates = [null, '2027-03-01', '2027-03-10', '2027-03-11', '2027-03-16', '2027-03-17'];
  const items = dueDates.map((dueDate) => ({ dueDate }));

  const { forecastDays } = await loadSeededDetails({ courses: [{ items }] });

  expect(forecastDays.map((day) => day.reviewCount)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

test('omits oral items from today only when includesOral is false', async () => {
  const items = ['2027-03-10', '2027-03-13'].map((dueDate) => ({ dueDate, type: 'oral' }));

  const { forecastDays } = await loadSeededDetails(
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

  const { masteryEntries } = await loadSeededDetails({ courses: [{ items }] });

  expect(masteryEntries[0].counts).toMatchObject({ itemCount: 3, newCount: 1, masteredCount: 1 });
});

test('leaves hidden and set-aside items out of mastery', async () => {
  const items = [{}, { isSuspended: 1 }, { isSetAside: 1 }];

  const { masteryEntries } = await loadSeededDetails({ courses: [{ items }] });

  expect(masteryEntries[0].counts.itemCount).toBe(1);
});

test.each([
  [2, false],
  [3, true],
])(
  'with %i courses and a maxCourseCount of 2, hasMoreCourses is %s',
  async (courseCount, hasMoreCourses) => {
    const details = await loadSeededDetails({ courses: Array(courseCount).fill({ items: [{}] }) });

    expect(details).toMatchObject({ masteryEntries: { length: 2 }, hasMoreCourses });
  },
);

test('omits a course without items', async () => {
  const { masteryEntries } = await loadSeededDetails({ courses: [{ items: [] }] });

  expect(masteryEntries).toEqual([]);
});

test('lists the five latest sessions, newest first', async () => {
  const sessions = [3, 1, 6, 2, 5, 4].map((startedAt) => ({
    id: `session-${startedAt}`,
    kind: 'study',
    startedAt,
    endedAt: startedAt,
  }));

  const { recentSessions } = await loadSeededDetails({ rows: { sessions } });

  expect(recentSessions.map((session) => session.startedAt)).toEqual([6, 5, 4, 3, 2]);
});
