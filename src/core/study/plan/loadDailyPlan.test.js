import fc from 'fast-check';

import { previewExamShare, saveExamDate } from './examDate';
import { loadDailyPlan, MAX_SESSION_ITEM_COUNT } from './loadDailyPlan';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import {
  answerDailyPlan,
  createPlanSeedArbitrary,
  runPlanQuery,
} from '../../../../test/planHelpers';
import { sumProperty } from '../../../platform/sumProperty';
import { HOUR_MS } from '../../../platform/time/timeUnits';

const NOW = new Date(2027, 2, 10, 12).getTime();
const DAY_MS = 24 * HOUR_MS;
const TODAY = '2027-03-10';
const ANSWERED_ITEM = { dueDate: '2027-03-15', lastReviewedAt: NOW - DAY_MS };
const USED_LIMIT = { [TODAY]: { newItemCount: 20 } };

async function loadSeededPlan(seed, options) {
  return runPlanQuery(await createTestRuntime(seed), loadDailyPlan, { now: NOW, ...options });
}

test('counts the items and minutes that consecutive sessions serve', async () => {
  const itemCounts = [];
  await fc.assert(
    fc.asyncProperty(createPlanSeedArbitrary(NOW), fc.boolean(), async (seed, includesOral) => {
      const runtime = await createTestRuntime(seed);
      const options = { now: NOW, includesOral };
      const plan = await runPlanQuery(runtime, loadDailyPlan, options);

      const answers = await answerDailyPlan(runtime, options);

      expect(plan).toMatchObject({
        itemCount: answers.length,
        earnableMinutes: sumProperty(answers, 'minutesEarned'),
      });
      itemCounts.push(plan.itemCount);
    }),
    { numRuns: 40 },
  );
  expect(Math.max(...itemCounts)).toBeGreaterThan(MAX_SESSION_ITEM_COUNT);
});

test.each([
  ['empty', [{}]],
  ['due', [{ items: [{ dueDate: TODAY }] }]],
  ['caughtUp', [{ items: [ANSWERED_ITEM, {}] }]],
  ['notStarted', [{ items: [ANSWERED_ITEM] }, { items: [{}] }]],
  ['preparing', [{ items: [ANSWERED_ITEM] }, { status: 'processing' }]],
  ['paused', [{ isPaused: 1, items: [{ dueDate: TODAY }] }]],
  ['oralsWaiting', [{ items: [{ type: 'oral', dueDate: TODAY }] }]],
  ['dueLater', [{ items: [{ dueDate: TODAY, lastReviewedAt: NOW - HOUR_MS }] }]],
])('reports the status %s', async (expectedStatus, courses) => {
  const plan = await loadSeededPlan(
    { courses, dailyActivity: USED_LIMIT },
    { includesOral: false },
  );

  expect(plan.status).toBe(expectedStatus);
});

test('counts due and new orals as waiting', async () => {
  const items = [{ dueDate: TODAY }, {}, ANSWERED_ITEM].map((item) => ({ ...item, type: 'oral' }));

  const plan = await loadSeededPlan({ courses: [{ items }] }, { includesOral: false });

  expect(plan.waitingOralCount).toBe(2);
});

describe('with an exam in ten days', () => {
  const exam = { id: 'exam', examDate: '2027-03-20', examSetAt: NOW };

  test('adds its share outside the daily limit', async () => {
    const courses = [{ ...exam, items: Array(287).fill({}) }, { items: Array(50).fill({}) }];

    expect((await loadSeededPlan({ courses })).newCount).toBe(36 + 20);
  });

  test("leaves another course's own plan its whole daily limit", async () => {
    const courses = [
      { ...exam, items: Array(80).fill({}) },
      { id: 'other', items: Array(50).fill({}) },
    ];
    const runtime = await createTestRuntime({ courses });
    await answerDailyPlan(runtime, { now: NOW, courseId: 'exam' });

    const plan = await runPlanQuery(runtime, loadDailyPlan, { now: NOW, courseId: 'other' });

    expect(plan).toMatchObject({ newCount: 20, nextExam: null });
  });

  test('previews the share that saving the date gives', async () => {
    const runtime = await createTestRuntime({
      courses: [{ id: 'exam', items: Array(287).fill({}) }],
    });
    const course = { id: 'exam', examDate: null };
    const choice = { examDate: exam.examDate, now: NOW };
    const preview = await runtime.database.runRead((connection) =>
      previewExamShare(connection, course, choice),
    );

    await saveExamDate(runtime, course, choice);

    expect(await answerDailyPlan(runtime, { now: NOW })).toHaveLength(preview.dailyCount);
  });

  test('gives the share of items whose last answer was right as readiness', async () => {
    const items = [
      {},
      { ...ANSWERED_ITEM, lastFailedAt: ANSWERED_ITEM.lastReviewedAt },
      { ...ANSWERED_ITEM, lastFailedAt: NOW - 2 * DAY_MS },
      ANSWERED_ITEM,
    ];

    const plan = await loadSeededPlan({ courses: [{ ...exam, items }] });

    expect(plan.nextExam.readinessRatio).toBe(0.5);
  });

  test.each([
    ['onTrack', 'on the first day', { items: [{}] }],
    ['behind', 'with an overdue review', { items: [{ dueDate: '2027-03-09' }] }],
    ['behind', 'after a missed day', { examSetAt: NOW - DAY_MS, items: Array(20).fill({}) }],
    ['oralsWaiting', 'with a skipped oral', { items: [{ type: 'oral' }] }],
    ['incomplete', 'during an import', { status: 'processing', items: [{}] }],
    ['paused', 'on a paused course', { isPaused: 1, items: [{}] }],
  ])('reports %s %s', async (expectedStatus, _, course) => {
    const plan = await loadSeededPlan(
      { courses: [{ ...exam, ...course }] },
      { includesOral: false },
    );

    expect(plan.nextExam.status).toBe(expectedStatus);
  });
});

test.each([
  ['2027-03-14', 0],
  ['2027-03-13', 3],
  ['2027-03-11', 9],
])('before an exam on %s, plans %i of 9 stale items', async (examDate, expectedCount) => {
  const items = Array(9).fill({ dueDate: '2027-04-01', lastReviewedAt: NOW - 9 * DAY_MS });

  const plan = await loadSeededPlan({ courses: [{ examDate, items }] });

  expect(plan.finalPassCount).toBe(expectedCount);
});
