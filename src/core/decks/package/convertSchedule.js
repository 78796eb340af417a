import { getLocalDate } from '../../../platform/time/localDate';
import { HOUR_MS, SECOND_MS } from '../../../platform/time/timeUnits';

const DAY_MS = 24 * HOUR_MS;
const CARD_TYPES = { new: 0, learning: 1, review: 2, relearning: 3 };
/** Older collections keep a relearning card as a review card in one of these queues. */
const LEARNING_QUEUES = [1, 3];
/** A larger `due` is in Unix seconds, and a smaller one in days since the collection's creation. */
const MAX_DAY_NUMBER = 1_000_000_000;
const DEFAULT_EASE = 2.5;
const MIN_EASE = 1.3;
const MAX_INTERVAL_DAYS = 36_500;
/** Local dates sort as text only while the year has four digits. */
const MAX_DUE_AT = Date.UTC(9000, 0);

/**
 * @typedef {object} ImportedSchedule
 * @property {number} ease
 * @property {number} intervalDays
 * @property {number} repetitions
 * @property {number} lapses
 * @property {string} dueDate Local date.
 * @property {number | null} lastReviewedAt Epoch milliseconds; null without a review log.
 * @property {number | null} lastFailedAt Epoch milliseconds.
 */

function clampInteger(value, maxValue) {
  return Math.min(Math.max(Math.round(value) || 0, 0), maxValue);
}

/**
 * Anki's `reps` counts every answer, whereas `repetitions` selects the next SM-2 interval: 1 day
 * after 0, 6 days after 1, and the interval times the ease after 2.
 */
function computeRepetitions({ type, queue }, intervalDays) {
  if (type !== CARD_TYPES.review || LEARNING_QUEUES.includes(queue)) {
    return 0;
  }
  return intervalDays > 1 ? 2 : 1;
}

/**
 * @param {import('./collectionQueries').CardRow} row
 * @param {number} collectionCreatedAt Epoch milliseconds.
 * @returns {ImportedSchedule | undefined} Undefined for a new card.
 */
export function convertSchedule(row, collectionCreatedAt) {
  if (row.type === CARD_TYPES.new) {
    return undefined;
  }
  const dueAt =
    row.due > MAX_DAY_NUMBER ? row.due * SECOND_MS : collectionCreatedAt + row.due * DAY_MS;
  const intervalDays = clampInteger(row.intervalDays, MAX_INTERVAL_DAYS);
  return {
    ease: Math.max(MIN_EASE, row.factor / 1000 || DEFAULT_EASE),
    intervalDays,
    repetitions: computeRepetitions(row, intervalDays),
    lapses: clampInteger(row.lapses, Number.MAX_SAFE_INTEGER),
    dueDate: getLocalDate(clampInteger(dueAt, MAX_DUE_AT)),
    lastReviewedAt: row.lastReviewedAt,
    lastFailedAt: row.lastFailedAt,
  };
}
