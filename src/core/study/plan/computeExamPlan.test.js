import fc from 'fast-check';

import { computeExamPlan } from './computeExamPlan';

function createSchedule(exam, overrides) {
  return { exam, precedingExams: [], newItemsSeenToday: 0, ...overrides };
}

/** Serves each day's new items to the nearest exams, and counts those left of the last exam. */
function simulateMissedCount({ exam, precedingExams, newItemsSeenToday }, dailyLimit) {
  const workloads = [...precedingExams, exam].map((workload) => ({ ...workload }));
  for (let dayIndex = 0; dayIndex < exam.daysUntilExam; dayIndex += 1) {
    let slotCount = dayIndex === 0 ? Math.max(0, dailyLimit - newItemsSeenToday) : dailyLimit;
    for (const workload of workloads.filter(({ daysUntilExam }) => daysUntilExam >= dayIndex)) {
      const seenCount = Math.min(slotCount, workload.newCount);
      workload.newCount -= seenCount;
      slotCount -= seenCount;
    }
  }
  return workloads.at(-1).newCount;
}

const dailyLimits = fc.integer({ min: 1, max: 500 });
const schedules = fc
  .tuple(
    fc.array(fc.record({ daysUntilExam: fc.nat(30), newCount: fc.nat(3000) }), {
      minLength: 1,
      maxLength: 4,
    }),
    fc.nat(100),
  )
  .map(([workloads, newItemsSeenToday]) => {
    const exams = workloads.toSorted((first, second) => first.daysUntilExam - second.daysUntilExam);
    return { exam: exams.at(-1), precedingExams: exams.slice(0, -1), newItemsSeenToday };
  })
  .filter(({ exam }) => exam.daysUntilExam > 0);

test('misses two thirds of 1,250 items in three weeks at 20 a day', () => {
  const schedule = createSchedule({ daysUntilExam: 21, newCount: 1250 });

  expect(computeExamPlan(schedule, 20)).toEqual({
    missedCount: 830,
    missedCountAtMaxLimit: 0,
    requiredDailyLimit: 60,
  });
});

test('has no required limit when 500 a day is too few', () => {
  const schedule = createSchedule({ daysUntilExam: 2, newCount: 1250 });

  expect(computeExamPlan(schedule, 20)).toMatchObject({
    missedCountAtMaxLimit: 250,
    requiredDailyLimit: null,
  });
});

test('missedCount equals that of a day-by-day simulation', () => {
  fc.assert(
    fc.property(schedules, dailyLimits, (schedule, dailyLimit) => {
      expect(computeExamPlan(schedule, dailyLimit).missedCount).toBe(
        simulateMissedCount(schedule, dailyLimit),
      );
    }),
  );
});

test('requiredDailyLimit misses no item', () => {
  fc.assert(
    fc.property(schedules, (schedule) => {
      const { requiredDailyLimit } = computeExamPlan(schedule, 20);
      fc.pre(requiredDailyLimit !== null);

      expect(simulateMissedCount(schedule, requiredDailyLimit)).toBe(0);
    }),
  );
});

test('one less than requiredDailyLimit misses an item', () => {
  fc.assert(
    fc.property(schedules, (schedule) => {
      const { requiredDailyLimit } = computeExamPlan(schedule, 20);
      fc.pre(requiredDailyLimit > 1);

      expect(simulateMissedCount(schedule, requiredDailyLimit - 1)).toBeGreaterThan(0);
    }),
  );
});
