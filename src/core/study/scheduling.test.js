import fc from 'fast-check';

import { FLASHCARD_GRADES, getQuizGrade } from './grades';
import { computeNextSchedule } from './scheduling';
import { countDaysBetween } from '../../platform/time/localDate';

const TODAY = '2027-03-10';
const NEW_SCHEDULE = { ease: 2.5, intervalDays: 0, repetitions: 0, lapses: 0, dueDate: null };
const { again, hard, good, easy } = FLASHCARD_GRADES;

const gradeArbitrary = fc.integer({ min: 0, max: 5 });
const historyArbitrary = fc.array(gradeArbitrary, { minLength: 1, maxLength: 10 });

/** Answers a new item with each grade in turn, always on its due date. */
function applyGrades(grades) {
  return grades.reduce(
    (schedule, grade) => computeNextSchedule(schedule, grade, schedule.dueDate ?? TODAY),
    NEW_SCHEDULE,
  );
}

test.each([
  [1, 1],
  [2, 6],
  [3, 15],
  [4, 38],
])('after %i Good answers, the interval is %i days', (answerCount, expectedDays) => {
  expect(applyGrades(Array(answerCount).fill(good)).intervalDays).toBe(expectedDays);
});

test.each([
  ['Hard', hard, 2.36],
  ['Good', good, 2.5],
  ['Easy', easy, 2.6],
  ['a correct quiz answer', getQuizGrade(true), 2.5],
])('%s (grade %i) sets the ease of a new item to %f', (_name, grade, expectedEase) => {
  expect(applyGrades([grade]).ease).toBe(expectedEase);
});

test('multiplies the interval by the ease from before the answer', () => {
  expect(applyGrades([good, good, easy])).toMatchObject({ intervalDays: 15, ease: 2.6 });
});

test.each([
  ['Again', again],
  ['a wrong quiz answer', getQuizGrade(false)],
])('%s is a lapse that leaves the ease unchanged', (_name, grade) => {
  expect(applyGrades([easy, easy, grade])).toMatchObject({
    ease: 2.7,
    intervalDays: 1,
    repetitions: 0,
    lapses: 1,
  });
});

test('does not reduce the ease below 1.3', () => {
  expect(applyGrades(Array(10).fill(hard)).ease).toBe(1.3);
});

test('returns null before the due date', () => {
  expect(computeNextSchedule(applyGrades([good]), good, TODAY)).toBeNull();
});

test('counts the interval from the day of the answer, also for an overdue item', () => {
  fc.assert(
    fc.property(historyArbitrary, gradeArbitrary, (history, grade) => {
      const overdueSchedule = { ...applyGrades(history), dueDate: '2027-01-01' };

      const { dueDate, intervalDays } = computeNextSchedule(overdueSchedule, grade, TODAY);

      expect(countDaysBetween(TODAY, dueDate)).toBe(intervalDays);
    }),
  );
});

test('never shortens the interval on a passing grade', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.constantFrom(hard, good, easy), (history, grade) => {
      expect(applyGrades([...history, grade]).intervalDays).toBeGreaterThanOrEqual(
        applyGrades(history).intervalDays,
      );
    }),
  );
});

test('counts one lapse per grade under 3', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      expect(applyGrades(history).lapses).toBe(history.filter((grade) => grade < 3).length);
    }),
  );
});
