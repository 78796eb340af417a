import { createStudyStopwatch } from './createStudyStopwatch';
import { getLocalDate } from '../../../platform/time/localDate';
import { applyAnswerTotals } from '../answerTotals';
import { submitAnswer } from '../submitAnswer';
import { undoAnswer } from '../undoAnswer';

/** @typedef {import('../submitAnswer').AnswerOutcome} AnswerOutcome */

/**
 * @typedef {object} SessionRecorder
 * @property {string} sessionId
 * @property {() => void} beginItem
 * @property {(
 *   step: import('./sessionState').SessionStep,
 *   response: import('./sessionState').ItemResponse,
 * ) => Promise<AnswerOutcome | null>} persistResponse
 * @property {(outcome: AnswerOutcome) => Promise<boolean>} revertAnswer
 * @property {(isVisible: boolean) => void} setVisible Hiding stores the time since the last answer.
 */

/**
 * Stores the answers and the study time of one session. A session without answers stores nothing.
 *
 * @param {import('../../createRuntime').Runtime} runtime
 * @param {'study' | 'unlockStudy'} kind
 * @returns {SessionRecorder}
 */
export function createSessionRecorder(runtime, kind) {
  const session = { id: runtime.createId(), kind, startedAt: Date.now() };
  const stopwatch = createStudyStopwatch(runtime.pomodoro);
  let answerCount = 0;

  async function persistResponse({ item, question, isRelearning }, response) {
    const now = Date.now();
    const answer = {
      itemId: item.id,
      session,
      isRelearning,
      grade: response.grade,
      answerMode: response.answerMode ?? question.answerMode,
      oralScore: response.evaluation?.score,
      transcript: response.evaluation?.transcript,
      durationMs: stopwatch.getItemDurationMs(now),
      studySeconds: stopwatch.consumeElapsedSeconds(now),
    };
    const outcome = await submitAnswer(runtime, answer, now);
    answerCount += Number(outcome !== null);
    return outcome;
  }

  async function revertAnswer({ undoRecord }) {
    const isUndone = await undoAnswer(runtime, undoRecord);
    if (isUndone) {
      answerCount -= 1;
      stopwatch.restoreSeconds(undoRecord.totals.increments.studySeconds);
    }
    return isUndone;
  }

  function setVisible(isVisible) {
    const now = Date.now();
    stopwatch.setRunning(isVisible, now);
    const studySeconds = !isVisible && answerCount > 0 ? stopwatch.consumeElapsedSeconds(now) : 0;
    if (studySeconds > 0) {
      const totals = {
        session: { ...session, endedAt: now },
        localDate: getLocalDate(now),
        increments: { studySeconds },
      };
      runtime.database
        .runTransaction((connection) => applyAnswerTotals(connection, totals))
        .catch(runtime.logError);
    }
  }

  return {
    sessionId: session.id,
    beginItem: () => stopwatch.beginItem(Date.now()),
    persistResponse,
    revertAnswer,
    setVisible,
  };
}
