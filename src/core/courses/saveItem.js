import { findItem, insertItems, updateItemContent } from './itemRepository';
import { assertStrictModeOff } from '../blocking/strictMode';
import { syncReversedCards } from '../study/options/reversedCardRepository';

/** Precedes every chunk index, so that the student's own items are listed and studied first. */
const MANUAL_ITEM_SORT_ORDER = -1;

function normalizeContent({
  type,
  difficulty,
  contentFormat,
  prompt,
  answer,
  choices,
  correctIndex,
  explanation,
}) {
  const content = {
    type,
    difficulty,
    contentFormat,
    prompt: prompt.trim(),
    explanation: explanation.trim(),
  };
  if (type !== 'quiz') {
    return { ...content, answer: answer.trim() };
  }
  const trimmedChoices = choices.map((choice) => choice.trim());
  return {
    ...content,
    choices: trimmedChoices,
    correctIndex,
    answer: trimmedChoices[correctIndex],
  };
}

/**
 * Updates the item `itemId`, or adds a manual item if there is none. Regenerate may have replaced
 * the item while it was being edited. Strict mode refuses a higher difficulty.
 *
 * @param {Pick<import('../createRuntime').Runtime, 'database' | 'createId' | 'settingsStore'>} runtime
 * @param {{ courseId: string, itemId?: string }} target
 * @param {import('./itemValidation').ItemContent} draft Passes `validateItem`.
 * @returns {Promise<void>}
 */
export function saveItem({ database, createId, settingsStore }, { courseId, itemId }, draft) {
  const content = { ...normalizeContent(draft), authoredAt: Date.now() };
  return database.runTransaction(async (connection) => {
    const storedItem = itemId && (await findItem(connection, itemId));
    const id = storedItem ? itemId : createId();
    if (storedItem) {
      if (content.difficulty > storedItem.difficulty) {
        assertStrictModeOff(settingsStore.getState(), Date.now(), 'Raising difficulty');
      }
      await updateItemContent(connection, itemId, content);
    } else {
      await insertItems(connection, [
        {
          ...content,
          id,
          courseId,
          origin: 'manual',
          sortOrder: MANUAL_ITEM_SORT_ORDER,
        },
      ]);
    }
    await syncReversedCards(connection, courseId, content.authoredAt, id);
  });
}
