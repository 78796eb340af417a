import fc from 'fast-check';

import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';
import { answerDailyPlan, runPlanQuery } from '../../../../test/planHelpers';
import { getLocalDate, getLocalDateStart, shiftLocalDate } from '../../../platform/time/localDate';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { loadHomeSummary } from '../../stats/loadHomeSummary';

const FIRST_DATE = '2027-01-04';
const DAY_COUNT = 30;
const EXAMS = [
  { id: 'algorithms', dayIndex: 10, itemCount: 287 },
  { id: 'biology', dayIndex: 28, itemCount: 90 },
];

/** Each day has a study minute, or null if it is missed. No three consecutive days are missed. */
const monthArbitrary = fc.record({
  studyMinutes: fc
    .array(fc.option(fc.integer({ min: 6 * 60, max: 24 * 60 - 2 }), { freq: 4 }), {
      minLength: DAY_COUNT,
      maxLength: DAY_COUNT,
    })
    .filter((minutes) => !minutes.map(String).join().includes('null,null,null')),
  grades: fc.array(fc.constantFrom(1, 3, 4, 4, 4, 5, 5), { minLength: 97, maxLength: 97 }),
});

function createSeed() {
  const examCourses = EXAMS.map(({ id, dayIndex, itemCount }) => ({
    id,
    examDate: shiftLocalDate(FIRST_DATE, dayIndex),
    examSetAt: getLocalDateStart(FIRST_DATE),
    items: Array(itemCount).fill({}),
  }));
  const cards = Array.from({ length: 749 }, (_, index) => ({
    noteKey: `note${Math.floor(index / 2)}`,
  }));
  return {
    courses: [
      { id: 'deck', items: cards },
      ...examCourses,
      { id: 'lecture', items: Array(30).fill({}) },
    ],
  };
}

describe.each([1, 2, 3])('a month with seed %i', (seed) => {
  const [{ studyMinutes, grades }] = fc.sample(monthArbitrary, {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  const days = [];
  let runtime;

  beforeAll(async () => {
    runtime = await createTestRuntime(createSeed());
    for (const [dayIndex, minute] of studyMinutes.entries()) {
      if (minute !== null) {
        const now = getLocalDateStart(shiftLocalDate(FIRST_DATE, dayIndex)) + minute * MINUTE_MS;
        const { plan } = await runPlanQuery(runtime, loadHomeSummary, { now });
        const answers = await answerDailyPlan(
          runtime,
          { now },
          (index) => grades[(index + minute) % grades.length],
        );
        days.push({ dayIndex, plan, answers });
      }
    }
  });

  test('has missed days', () => {
    expect(days.length).toBeLessThan(DAY_COUNT - 2);
  });

  test("serves Home's items and minutes on every day", () => {
    const servedFigures = days.map(({ answers }) => ({
      itemCount: answers.length,
      earnableMinutes: answers.filter((answer) => answer.cooldownEndsAt === null).length,
    }));

    expect(days.map((day) => day.plan)).toMatchObject(servedFigures);
  });

  test.each(EXAMS)('shows every item of $id before its exam', ({ id, dayIndex, itemCount }) => {
    const answers = days.filter((day) => day.dayIndex < dayIndex).flatMap((day) => day.answers);
    const itemIds = answers.filter((answer) => answer.courseId === id).map((answer) => answer.id);

    expect(new Set(itemIds).size).toBe(itemCount);
  });

  test('has a final pass', () => {
    expect(days.some((day) => day.plan.finalPassCount > 0)).toBe(true);
  });

  test('gives the lecture half of the first daily limit', () => {
    expect(days[0].answers.filter((answer) => answer.courseId === 'lecture')).toHaveLength(10);
  });

  test('introduces no two siblings on one day', async () => {
    const notes = await selectRows(
      runtime,
      `SELECT MIN(firstAnsweredAt) AS firstAt, MAX(firstAnsweredAt) AS lastAt FROM items
       WHERE noteKey IS NOT NULL GROUP BY noteKey HAVING COUNT(firstAnsweredAt) = 2`,
    );

    expect(notes.length).toBeGreaterThan(100);
    expect(
      notes.filter((note) => getLocalDate(note.firstAt) === getLocalDate(note.lastAt)),
    ).toEqual([]);
  });
});
