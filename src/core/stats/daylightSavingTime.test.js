/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import { loadStatsSummary } from './loadStatsSummary';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { submitAnswer } from '../study/submitAnswer';

let runtime;

/** Answers once at each local time, such as "2027-10-31T00:15", in the current time zone. */
async function submitAnswersAt(localTimes) {
  for (const localTime of localTimes) {
    const now = Date.parse(localTime);
    const session = { id: localTime, kind: 'study', startedAt: now };
    await submitAnswer(runtime, { itemId: 'item', session, grade: 4, studySeconds: 10 }, now);
  }
}

function loadSummaryAt(localTime) {
  return runtime.database.runRead((connection) =>
    loadStatsSummary(connection, Date.parse(localTime)),
  );
}

beforeEach(async () => {
  runtime = await createTestRuntime({ courses: [{ items: [{ id: 'item' }] }] });
});

test.each([
  ['Europe/Paris', '2027-10-31', [-120, -60]],
  ['America/New_York', '2027-11-07', [240, 300]],
])('the environment changes the UTC offset of %s on %s', (timeZone, localDate, expectedOffsets) => {
  setTimeZone(timeZone);

  const offsets = ['00:00', '12:00'].map((time) =>
    new Date(`${localDate}T${time}`).getTimezoneOffset(),
  );

  expect(offsets).toEqual(expectedOffsets);
});

test('keeps the streak across the end of DST in Paris, then in New York', async () => {
  setTimeZone('Europe/Paris');
  await submitAnswersAt([
    '2027-10-30T00:05',
    '2027-10-31T23:55',
    '2027-11-01T00:05',
    '2027-11-02T23:55',
    '2027-11-03T00:05',
  ]);
  setTimeZone('America/New_York');
  await submitAnswersAt([
    '2027-11-04T23:55',
    '2027-11-05T00:05',
    '2027-11-06T00:05',
    '2027-11-07T23:55',
    '2027-11-08T00:05',
  ]);

  expect(await loadSummaryAt('2027-11-08T12:00')).toMatchObject({
    streak: { dayCount: 10, bestDayCount: 10 },
  });
});

test.each([
  ['Europe/Paris', ['2027-03-27T23:55', '2027-03-28T23:55', '2027-03-29T00:05']],
  ['America/New_York', ['2027-03-13T23:55', '2027-03-14T23:55', '2027-03-15T00:05']],
])('keeps the streak across the start of DST in %s', async (timeZone, localTimes) => {
  setTimeZone(timeZone);

  await submitAnswersAt(localTimes);

  expect(await loadSummaryAt(localTimes.at(-1))).toMatchObject({ streak: { dayCount: 3 } });
});

test('splits timer work at the midnight that ends a 25-hour day', async () => {
  setTimeZone('Europe/Paris');
  jest.useFakeTimers({ now: Date.parse('2027-10-31T23:50') });
  await runtime.pomodoro.startRun();

  jest.setSystemTime(Date.parse('2027-11-01T00:15'));
  await runtime.pomodoro.stopRun();

  const { activityDays } = await loadSummaryAt('2027-11-01T00:15');
  expect(activityDays.slice(-2)).toMatchObject([
    { localDate: '2027-10-31', studySeconds: 10 * 60 },
    { localDate: '2027-11-01', studySeconds: 15 * 60 },
  ]);
});
