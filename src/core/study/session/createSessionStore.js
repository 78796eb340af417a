import { createStore } from 'zustand/vanilla';

import { createSessionRecorder } from './createSessionRecorder';
import { createStepLoader } from './createStepLoader';
import {
  applyItemEdit,
  applyResult,
  INITIAL_SESSION_DATA,
  moveOralEntriesFirst,
  needsFeedbackPanel,
  replaceMistakeItem,
} from './sessionState';
import { getBalanceMinutes } from '../../ledger/ledgerRepository';

/** @typedef {import('./sessionState').SessionData} SessionData */

/**
 * Oral items stay queued while `skipsOral` is true, and return once it is false.
 *
 * @typedef {object} SessionMethods
 * @property {(skipsOral: boolean) => Promise<void>} showNextItem An unanswered item is queued again.
 * @property {(response: import('./sessionState').ItemResponse, skipsOral: boolean) =>
 *   Promise<import('./sessionState').ItemResult | null>} answerItem Null if the item was deleted.
 * @property {() => Promise<boolean>} undoLastAnswer Resolves to false if it was refused.
 * @property {(skipsOral: boolean) => Promise<void>} reloadItem Follows an edit of the current item,
 *   and an unlock that was bought meanwhile.
 * @property {() => Promise<void>} showOralItems Moves the skipped ones before the current item.
 * @property {(skipsOral: boolean) => Promise<void>} startRelearning
 * @property {() => void} stopRelearning
 * @property {(isVisible: boolean) => void} setVisible Study time runs only while visible.
 */

/** @typedef {SessionData & SessionMethods & { id: string }} SessionState */

function listUnansweredEntries({ step, pendingEntries }) {
  return step && !step.result ? [step.item, ...pendingEntries] : pendingEntries;
}

/**
 * Holds one study session and the repetition of its mistakes.
 *
 * @param {import('../../createRuntime').Runtime} runtime
 * @param {{
 *   entries: SessionData['pendingEntries'],
 *   kind: 'study' | 'unlockStudy',
 *   omitsOral: boolean,
 *   unlockMinutes?: number,
 * }} options `omitsOral` is whether oral items were left out of `entries`. `unlockMinutes` is the
 *   balance that the student is studying for.
 * @returns {Promise<import('zustand').StoreApi<SessionState>>}
 */
export async function createSessionStore(runtime, { entries, kind, omitsOral, unlockMinutes = 0 }) {
  const recorder = createSessionRecorder(runtime, kind);
  const loader = createStepLoader(runtime);
  const balanceMinutes = await runtime.database.runRead(getBalanceMinutes);
  let stateBeforeAnswer = null;

  async function computeNextState(state, skipsOral) {
    const next = await loader.loadNextStep(state, skipsOral);
    const hasWaitingOral = omitsOral || next.pendingEntries.some(({ type }) => type === 'oral');
    recorder.beginItem();
    return {
      ...state,
      ...next,
      isRelearning: state.isRelearning && next.step !== null,
      previousResult: state.step?.question.answerMode === 'flip' ? state.step.result : null,
      noticeStepId:
        skipsOral && hasWaitingOral ? (state.noticeStepId ?? next.step?.id ?? null) : null,
    };
  }

  return createStore((setState, getState) => {
    async function advanceSession(changes, skipsOral) {
      setState(await computeNextState({ ...getState(), ...changes }, skipsOral));
    }

    async function reloadItem(skipsOral) {
      const { step } = getState();
      const content = await loader.reloadContent(step.item.id);
      const changes = {
        mistakes: replaceMistakeItem(getState(), content?.item ?? null),
        balanceMinutes: await runtime.database.runRead(getBalanceMinutes),
      };
      if (content?.item.type !== step.item.type) {
        await advanceSession(changes, skipsOral);
      } else {
        setState({ ...changes, step: applyItemEdit(step, content.item) });
      }
    }

    async function answerItem(response, skipsOral) {
      const state = getState();
      const commit = recorder.persistResponse(state.step, response);
      // Queued now, this read precedes those that the commit causes.
      loader.prefetchNextStep(state, skipsOral);
      const outcome = await commit;
      if (!outcome) {
        await reloadItem(skipsOral);
        return null;
      }
      const missingMinutes = unlockMinutes - (outcome.balanceMinutes - outcome.minutesEarned);
      const reachesUnlock = missingMinutes > 0 && missingMinutes <= outcome.minutesEarned;
      const answeredState = applyResult(state, { ...response, ...outcome, reachesUnlock });
      stateBeforeAnswer = state;
      try {
        const isPaused = needsFeedbackPanel(answeredState.step);
        setState(isPaused ? answeredState : await computeNextState(answeredState, skipsOral));
      } catch (error) {
        setState(answeredState);
        throw error;
      }
      return answeredState.step.result;
    }

    async function undoLastAnswer() {
      if (!(await recorder.revertAnswer(getState().undoableResult))) {
        setState({ undoableResult: null });
        return false;
      }
      const step = { ...stateBeforeAnswer.step, id: runtime.createId(), isRevealed: true };
      setState({ ...stateBeforeAnswer, step, previousResult: null, undoableResult: null });
      return true;
    }

    return {
      ...INITIAL_SESSION_DATA,
      id: recorder.sessionId,
      pendingEntries: entries,
      balanceMinutes,
      answerItem,
      undoLastAnswer,
      reloadItem,
      setVisible: recorder.setVisible,
      showNextItem: (skipsOral) =>
        advanceSession({ pendingEntries: listUnansweredEntries(getState()) }, skipsOral),
      showOralItems() {
        const pendingEntries = moveOralEntriesFirst(listUnansweredEntries(getState()));
        return advanceSession({ pendingEntries }, false);
      },
      startRelearning(skipsOral) {
        const openMistakes = getState().mistakes.filter(({ isFixed }) => !isFixed);
        const pendingEntries = openMistakes.map(({ item }) => item);
        return advanceSession(
          { pendingEntries, isRelearning: true, undoableResult: null },
          skipsOral,
        );
      },
      stopRelearning: () =>
        setState({ step: null, pendingEntries: [], isRelearning: false, previousResult: null }),
    };
  });
}
