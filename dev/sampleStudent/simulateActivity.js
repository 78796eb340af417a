import { computeEarnedMinutes, getEarnableMinutes } from '../../src/core/ledger/earning';
import { UNLOCK_DURATIONS_MINUTES } from '../../src/core/settings/settingsLimits';
import {
  FLASHCARD_GRADES,
  getOralGrade,
  getQuizGrade,
  isPassingGrade,
} from '../../src/core/study/grades';
import { computeNextSchedule, isPractice } from '../../src/core/study/scheduling';
import { getLocalDate } from '../../src/platform/time/localDate';
import { MINUTE_MS, SECOND_MS } from '../../src/platform/time/timeUnits';

const STUDY_SECONDS_BY_TYPE = { quiz: 35, flashcard: 20, oral: 110 };
const POMODORO_SECONDS = 25 * 60;
const NEW_ITEMS_PER_COURSE = 2;
const MIN_SESSION_ITEM_COUNT = 14;
const MIN_BALANCE_MINUTES = 15;

/** Answers cycle through these self-assessments. */
const RECALL_SEQUENCE = `
  good easy good again good hard again good easy good easy good good hard good
  easy good good good again easy good hard good again again good easy good good easy`
  .trim()
  .split(/\s+/);
const ORAL_SCORES = { again: 32, hard: 55, good: 74, easy: 91 };

/** @typedef {import('./loadSampleStudent').Simulation} Simulation */

function getBalanceMinutes({ rows }) {
  return rows.ledger_entries.at(-1)?.balanceAfter ?? 0;
}

function addLedgerEntry(simulation, entry) {
  const balanceAfter = getBalanceMinutes(simulation) + entry.delta;
  simulation.rows.ledger_entries.push({ id: simulation.createId(), ...entry, balanceAfter });
}

function addSession({ rows, createId }, kind, startedAt) {
  const counters = { itemsAnswered: 0, correctCount: 0, minutesEarned: 0, studySeconds: 0 };
  rows.sessions.push({ id: createId(), kind, startedAt, endedAt: startedAt, ...counters });
  return rows.sessions.at(-1);
}

function addStudyTime({ rows }, session, studySeconds) {
  session.endedAt += studySeconds * SECOND_MS;
  session.studySeconds += studySeconds;
  rows.daily_activity.at(-1).studySeconds += studySeconds;
}

function createResponse(itemType, attemptIndex) {
  const recall = RECALL_SEQUENCE[attemptIndex % RECALL_SEQUENCE.length];
  const responsesByType = {
    quiz: { grade: getQuizGrade(recall !== 'again') },
    flashcard: { grade: FLASHCARD_GRADES[recall] },
    oral: { grade: getOralGrade(ORAL_SCORES[recall]), oralScore: ORAL_SCORES[recall] },
  };
  return responsesByType[itemType];
}

function simulateAnswer(simulation, session, item) {
  const { rows, createId, settings } = simulation;
  addStudyTime(simulation, session, STUDY_SECONDS_BY_TYPE[item.type]);
  const now = session.endedAt;
  const response = createResponse(item.type, rows.attempts.length);
  const isCorrect = Number(isPassingGrade(response.grade));
  const minutesEarned = computeEarnedMinutes(getEarnableMinutes(item, settings, now), response);

  const keys = { id: createId(), itemId: item.id, sessionId: session.id };
  const outcome = { oralScore: null, ...response, isCorrect, minutesEarned };
  rows.attempts.push({ ...keys, ...outcome, answeredAt: now });

  const activity = rows.daily_activity.at(-1);
  session.itemsAnswered += 1;
  activity.attemptCount += 1;
  activity.newItemCount += Number(item.dueDate === null);
  for (const counters of [session, activity]) {
    counters.correctCount += isCorrect;
    counters.minutesEarned += minutesEarned;
  }

  Object.assign(item, computeNextSchedule(item, response.grade, activity.localDate));
  item.firstAnsweredAt ??= now;
  item.lastReviewedAt = now;
  if (!isCorrect) {
    item.lastFailedAt = now;
  }
  if (minutesEarned > 0) {
    item.lastEarnedAt = now;
    addLedgerEntry(simulation, { delta: minutesEarned, reason: 'answer', createdAt: now });
  }
}

/**
 * Answers the due items and a few new ones, then practices those that earned longest ago if they are few.
 *
 * @param {Simulation} simulation
 * @param {'study' | 'unlockStudy'} kind
 * @param {number} startedAt Epoch milliseconds.
 * @returns {void}
 */
export function simulateStudySession(simulation, kind, startedAt) {
  const { courses, items: allItems } = simulation.rows;
  const today = getLocalDate(startedAt);
  const items = courses
    .filter((course) => !course.isPaused)
    .flatMap((course) => {
      const courseItems = allItems.filter((item) => item.courseId === course.id);
      const answeredCount = courseItems.filter((item) => item.dueDate !== null).length;
      return courseItems.slice(0, answeredCount + NEW_ITEMS_PER_COURSE);
    });
  const scheduledItems = items.filter((item) => !isPractice(item, today));
  const practiceItems = items
    .filter((item) => isPractice(item, today))
    .sort((first, second) => first.lastEarnedAt - second.lastEarnedAt)
    .slice(0, Math.max(0, MIN_SESSION_ITEM_COUNT - scheduledItems.length));

  const session = addSession(simulation, kind, startedAt);
  for (const item of [...scheduledItems, ...practiceItems]) {
    simulateAnswer(simulation, session, item);
  }
}

/**
 * Records the longest unlock that leaves `MIN_BALANCE_MINUTES`, used to its end.
 *
 * @param {Simulation} simulation
 * @param {number} startedAt Epoch milliseconds.
 * @returns {void}
 */
export function simulateUnlock(simulation, startedAt) {
  const spareMinutes = getBalanceMinutes(simulation) - MIN_BALANCE_MINUTES;
  const minutes = UNLOCK_DURATIONS_MINUTES.findLast((duration) => duration <= spareMinutes);
  if (minutes) {
    const endedAt = startedAt + minutes * MINUTE_MS;
    addLedgerEntry(simulation, { delta: -minutes, reason: 'unlock', createdAt: startedAt });
    addLedgerEntry(simulation, { delta: 0, reason: 'expiry', createdAt: endedAt });
    simulation.rows.daily_activity.at(-1).minutesSpent += minutes;
  }
}

/**
 * @param {Simulation} simulation
 * @param {number} startedAt Epoch milliseconds.
 * @returns {void}
 */
export function simulatePomodoro(simulation, startedAt) {
  addStudyTime(simulation, addSession(simulation, 'pomodoro', startedAt), POMODORO_SECONDS);
}
