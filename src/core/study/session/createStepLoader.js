import { isStrictModeOn } from '../../blocking/strictMode';
import { getContinueTime } from '../answerHold';
import { FLIP_QUESTION, loadQuestion } from '../questions/loadQuestion';
import { findStudyItem } from '../questions/studyItemRepository';

/** @typedef {import('./sessionState').SessionData} SessionData */
/** @typedef {Pick<import('./sessionState').SessionStep, 'item' | 'question' | 'heldUntil'>} StepContent */

/**
 * @typedef {object} StepLoader
 * @property {(itemId: string) => Promise<StepContent | null>} reloadContent Discards any prefetch.
 * @property {(state: SessionData, skipsOral: boolean) => void} prefetchNextStep
 * @property {(state: SessionData, skipsOral: boolean) => Promise<Pick<SessionData, 'step' | 'pendingEntries'>>} loadNextStep
 */

function findNextEntry({ pendingEntries, isRelearning }, skipsOral) {
  return pendingEntries.find(({ type }) => type !== 'oral' || !skipsOral || isRelearning);
}

/**
 * Reads an item only once its predecessor is answered, because it can be edited, hidden or deleted
 * while it is queued.
 *
 * @param {Pick<import('../../createRuntime').Runtime, 'database' | 'settingsStore' | 'createId'>} runtime
 * @returns {StepLoader}
 */
export function createStepLoader({ database, settingsStore, createId }) {
  let prefetch = null;

  function readContent(itemId) {
    const settings = settingsStore.getState();
    const requiresCheck = isStrictModeOn(settings, Date.now());
    return database.runRead(async (connection) => {
      const item = await findStudyItem(connection, itemId);
      if (!item) {
        return null;
      }
      const question = await loadQuestion(connection, item, { requiresCheck });
      return { item, question, heldUntil: await getContinueTime(connection, settings, Date.now()) };
    });
  }

  async function loadNextStep(state, skipsOral) {
    const entry = findNextEntry(state, skipsOral);
    if (!entry) {
      return { step: null, pendingEntries: state.pendingEntries };
    }
    const prefetchedContent = prefetch?.itemId === entry.id ? await prefetch.content : null;
    prefetch = null;
    const content = prefetchedContent ?? (await readContent(entry.id));
    const pendingEntries = state.pendingEntries.filter((other) => other !== entry);
    if (!content) {
      return loadNextStep({ ...state, pendingEntries }, skipsOral);
    }

    const { isRelearning } = state;
    // An oral mistake that the server cannot grade is fixed like a flashcard.
    const isFlippedOral = content.item.type === 'oral' && skipsOral && isRelearning;
    const question = isFlippedOral ? FLIP_QUESTION : content.question;
    const step = {
      id: createId(),
      ...content,
      question,
      isRelearning,
      displayedAt: Date.now(),
      result: null,
    };
    return { step, pendingEntries };
  }

  return {
    loadNextStep,
    reloadContent(itemId) {
      prefetch = null;
      return readContent(itemId);
    },
    prefetchNextStep(state, skipsOral) {
      const entry = findNextEntry(state, skipsOral);
      // After a failure `loadNextStep` reads again, and reports its own error.
      prefetch = entry && { itemId: entry.id, content: readContent(entry.id).catch(() => null) };
    },
  };
}
