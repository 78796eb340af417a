import { createStore } from 'zustand/vanilla';

import { findItem } from '../../courses/itemRepository';
import { submitAnswer } from '../submitAnswer';
import { createStudyStopwatch } from './createStudyStopwatch';
import { saveStudyTime } from './saveStudyTime';

const ANSWER_MODES_BY_TYPE = { quiz: 'choose', flashcard: 'flip', oral: 'speak' };

/** @typedef {'denied' | 'offline' | 'declined'} OralSkipReason */

/**
 * @typedef {object} ItemResponse
 * @property {number} grade SM-2 grade.
 * @property {number} [choiceIndex] The chosen index of a quiz's `choices`.
 * @property {import('../../../platform/api/createApiClient').Schemas['OralResponse']} [evaluation]
 */

/** @typedef {ItemResponse & import('../submitAnswer').AnswerOutcome} ItemResult */

/**
 * @typedef {object} SessionStep
 * @property {import('../../courses/itemRepository').Item} item
 * @property {number} displayedAt Epoch milliseconds.
 * @property {ItemResult | null} result Null until the answer is committed.
 */

/** @typedef {{ attemptCount: number, correctCount: number, minutesEarned: number }} SessionTotals */

/**
 * @typedef {object} SessionState
 * @property {string} id
 * @property {SessionStep | null} step Null before the first item and after the last.
 * @property {import('../plan/studyQueueRepository').QueueEntry[]} pendingEntries
 * @property {SessionTotals} totals
 * @property {OralSkipReason | null} noticeReason Set for the one step that follows the first skip.
 * @property {(oralSkipReason: OralSkipReason | null) => Promise<void>} showNextItem With a reason,
 *   it drops every remaining oral item.
 * @property {(response: ItemResponse) => Promise<ItemResult | null>} answerItem Resolves to null if
 *   the item was deleted.
 * @property {() => Promise<boolean>} reloadItem Resolves to whether the item can still be shown.
 * @property {(isVisible: boolean) => void} setVisible Study time runs only while visible. The time
 *   since the last answer is stored when the session is hidden.
 */

function addToTotals(totals, { isCorrect, minutesEarned }) {
  return {
    attemptCount: totals.attemptCount + 1,
    correctCount: totals.correctCount + Number(isCorrect),
    minutesEarned: totals.minutesEarned + minutesEarned,
  };
}

/**
 * Holds one study session. Each item is read when it is shown, because it can be edited or deleted
 * while it is queued.
 *
 * @param {import('../../createRuntime').Runtime} runtime
 * @param {{
 *   entries: SessionState['pendingEntries'],
 *   kind: 'study' | 'unlockStudy',
 *   omitsOral: boolean,
 * }} options `omitsOral` is whether oral items were already left out of `entries`.
 * @returns {import('zustand').StoreApi<SessionState>}
 */
export function createSessionStore(runtime, { entries, kind, omitsOral }) {
  const session = { id: runtime.createId(), kind, startedAt: Date.now() };
  const stopwatch = createStudyStopwatch(runtime.pomodoro);
  let hasShownNotice = false;

  function readItem(itemId) {
    return runtime.database.runRead((connection) => findItem(connection, itemId));
  }

  async function loadNextStep(candidates) {
    for (const [index, entry] of candidates.entries()) {
      const item = await readItem(entry.id);
      if (item) {
        const step = { item, displayedAt: Date.now(), result: null };
        return { step, pendingEntries: candidates.slice(index + 1) };
      }
    }
    return { step: null, pendingEntries: [] };
  }

  return createStore((setState, getState) => ({
    id: session.id,
    step: null,
    pendingEntries: entries,
    totals: { attemptCount: 0, correctCount: 0, minutesEarned: 0 },
    noticeReason: null,

    async showNextItem(oralSkipReason) {
      const { step, pendingEntries } = getState();
      const candidates = pendingEntries.filter((entry) => !oralSkipReason || entry.type !== 'oral');
      const nextState = await loadNextStep(candidates);

      const skipsCurrentItem = step?.item.type === 'oral' && !step.result;
      const hasSkipped = omitsOral || skipsCurrentItem || candidates.length < pendingEntries.length;
      const noticeReason = hasSkipped && !hasShownNotice ? oralSkipReason : null;
      hasShownNotice ||= noticeReason !== null;
      stopwatch.beginItem(Date.now());
      setState({ ...nextState, noticeReason });
    },

    async answerItem(response) {
      const { step, totals } = getState();
      const now = Date.now();
      const answer = {
        itemId: step.item.id,
        session,
        grade: response.grade,
        oralScore: response.evaluation?.score,
        transcript: response.evaluation?.transcript,
        answerMode: ANSWER_MODES_BY_TYPE[step.item.type],
        durationMs: stopwatch.getItemDurationMs(now),
        studySeconds: stopwatch.consumeElapsedSeconds(now),
      };
      const outcome = await submitAnswer(runtime, answer, now);
      if (!outcome) {
        return null;
      }
      const result = { ...response, ...outcome };
      setState({ step: { ...step, result }, totals: addToTotals(totals, outcome) });
      return result;
    },

    async reloadItem() {
      const { step } = getState();
      const item = await readItem(step.item.id);
      const canShowItem = item?.type === step.item.type;
      if (canShowItem) {
        setState({ step: { ...step, item } });
      }
      return canShowItem;
    },

    setVisible(isVisible) {
      const now = Date.now();
      stopwatch.setRunning(isVisible, now);
      const mustSave = !isVisible && getState().totals.attemptCount > 0;
      const studySeconds = mustSave ? stopwatch.consumeElapsedSeconds(now) : 0;
      if (studySeconds > 0) {
        saveStudyTime(runtime.database, { session, studySeconds }, now).catch(runtime.logError);
      }
    },
  }));
}
