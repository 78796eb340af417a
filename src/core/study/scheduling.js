import { isPassingGrade } from './grades';
import { shiftLocalDate } from '../../platform/time/localDate';

const MIN_EASE = 1.3;
const INITIAL_INTERVALS_DAYS = [1, 6];
const LAPSE_INTERVAL_DAYS = 1;

/**
 * @typedef {object} Schedule
 * @property {number} ease
 * @property {number} intervalDays
 * @property {number} repetitions
 * @property {number} lapses
 * @property {string | null} dueDate Local date; null until the first answer.
 */

function computeEase(ease, grade) {
  const nextEase = ease + 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  // Every step is a multiple of 0.02, so rounding removes only floating-point error.
  return Math.max(MIN_EASE, Math.round(nextEase * 100) / 100);
}

function applyGrade({ ease, intervalDays, repetitions, lapses }, grade) {
  if (!isPassingGrade(grade)) {
    return { ease, intervalDays: LAPSE_INTERVAL_DAYS, repetitions: 0, lapses: lapses + 1 };
  }
  return {
    ease: computeEase(ease, grade),
    intervalDays: INITIAL_INTERVALS_DAYS[repetitions] ?? Math.round(intervalDays * ease),
    repetitions: repetitions + 1,
    lapses,
  };
}

/**
 * @param {Pick<Schedule, 'dueDate'>} schedule
 * @param {string} today Local date.
 * @returns {boolean} Whether an answer on `today` precedes the due date.
 */
export function isPractice({ dueDate }, today) {
  return dueDate !== null && dueDate > today;
}

/**
 * Applies SM-2. The interval uses the ease from before the answer.
 *
 * @param {Schedule} schedule
 * @param {number} grade From 0 to 5.
 * @param {string} today Local date of the answer.
 * @returns {Schedule | null} Null for practice, which changes no schedule.
 */
export function computeNextSchedule(schedule, grade, today) {
  if (isPractice(schedule, today)) {
    return null;
  }
  const nextSchedule = applyGrade(schedule, grade);
  return { ...nextSchedule, dueDate: shiftLocalDate(today, nextSchedule.intervalDays) };
}
