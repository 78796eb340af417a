import { incrementDailyActivity } from '../../src/shared/database/dailyActivityRepository';
import { appendLedgerEntry, getBalanceMinutes } from '../../src/shared/database/ledgerRepository';
import { FLASHCARD_GRADES, getOralGrade, getQuizGrade } from '../../src/shared/domain/grades';
import { getLocalDate } from '../../src/shared/domain/localDate';
import { UNLOCK_DURATIONS_MINUTES } from '../../src/shared/domain/settingsLimits';
import { MINUTE_MS, SECOND_MS } from '../../src/shared/domain/timeUnits';
import { creditWorkTime } from '../../src/shared/pomodoro/creditWorkTime';
import { createRun } from '../../src/shared/pomodoro/runTransitions';
import { loadStudyQueue } from '../../src/shared/study/studyQueues';
import { submitAnswer } from '../../src/shared/study/submitAnswer';

const STUDY_SECONDS_BY_TYPE = { quiz: 35, flashcard: 20, oral: 110 };
const MIN_SESSION_ITEM_COUNT = 7;
const MIN_BALANCE_MINUTES = 15;

/** Answers cycle through these self-assessments. */
const RECALL_SEQUENCE = 'good easy good good again good hard good easy'.split(' ');
const ORAL_SCORES = { again: 32, hard: 55, good: 74, easy: 91 };

/** @typedef {import('../../src/shared/createRuntime').Runtime} Runtime */

function gradeRecall(itemType, recall) {
  const gradesByType = {
    quiz: { grade: getQuizGrade(recall !== 'again') },
    flashcard: { grade: FLASHCARD_GRADES[recall] },
    oral: { grade: getOralGrade(ORAL_SCORES[recall]), oralScore: ORAL_SCORES[recall] },
  };
  return gradesByType[itemType];
}

async function listSessionEntries(connection, options) {
  const { entries } = await loadStudyQueue(connection, 'scheduled', options);
  const practiceQueue = await loadStudyQueue(connection, 'practice', options);
  const itemCount = Math.max(entries.length, MIN_SESSION_ITEM_COUNT);
  return [...entries, ...practiceQueue.entries].slice(0, itemCount);
}

/**
 * Answers the scheduled queue, then practice items if it is short.
 *
 * @param {Runtime} runtime
 * @param {{ kind: 'study' | 'unlockStudy', startedAt: number, recallOffset: number }} options
 *   `recallOffset` is the index in `RECALL_SEQUENCE` of the first answer.
 * @returns {Promise<void>}
 */
export async function simulateStudySession(runtime, { kind, startedAt, recallOffset }) {
  const session = { id: runtime.createId(), kind, startedAt };
  const settings = runtime.settingsStore.getState();
  const entries = await runtime.database.runRead((connection) =>
    listSessionEntries(connection, { now: startedAt, settings, includesOral: true }),
  );

  let now = startedAt;
  for (const [entryIndex, { id, type }] of entries.entries()) {
    const recall = RECALL_SEQUENCE[(recallOffset + entryIndex) % RECALL_SEQUENCE.length];
    const studySeconds = STUDY_SECONDS_BY_TYPE[type];
    const answer = { itemId: id, session, studySeconds, ...gradeRecall(type, recall) };
    now += studySeconds * SECOND_MS;
    await submitAnswer(runtime, answer, now);
  }
}

/**
 * Records the longest unlock that leaves `MIN_BALANCE_MINUTES`, used to its end.
 *
 * @param {Runtime} runtime
 * @param {number} startedAt Epoch milliseconds.
 * @returns {Promise<void>}
 */
export function simulateUnlock({ database, createId }, startedAt) {
  return database.runTransaction(async (connection) => {
    const spareMinutes = (await getBalanceMinutes(connection)) - MIN_BALANCE_MINUTES;
    const minutes = UNLOCK_DURATIONS_MINUTES.findLast((duration) => duration <= spareMinutes);
    if (!minutes) {
      return;
    }
    const debit = { delta: -minutes, reason: 'unlock', createdAt: startedAt };
    const expiry = { delta: 0, reason: 'expiry', createdAt: startedAt + minutes * MINUTE_MS };
    await appendLedgerEntry(connection, { id: createId(), ...debit });
    await appendLedgerEntry(connection, { id: createId(), ...expiry });
    await incrementDailyActivity(connection, getLocalDate(startedAt), { minutesSpent: minutes });
  });
}

/**
 * Records a Pomodoro run that is stopped at `endedAt`.
 *
 * @param {Runtime} runtime
 * @param {{ startedAt: number, endedAt: number }} interval Epoch milliseconds.
 * @returns {Promise<void>}
 */
export function simulatePomodoro({ database, createId, pomodoro }, { startedAt, endedAt }) {
  const run = createRun(createId(), pomodoro.preferencesStore.getState(), startedAt);
  return database.runTransaction((connection) => creditWorkTime(connection, run, endedAt));
}
