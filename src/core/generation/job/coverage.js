import { collapseWhitespace } from '../../content/collapseWhitespace';
import { validateItem } from '../../courses/itemValidation';

const MIN_ITEM_COUNTS = { quiz: 2, flashcard: 2, oral: 1 };

/** @typedef {import('../../../platform/api/createApiClient').Schemas['GeneratedItem']} GeneratedItem */
/** @typedef {Pick<GeneratedItem, 'type' | 'prompt' | 'answer' | 'sourceQuote'>} ComparableItem */

/** Case is kept, because "What is r?" and "What is R?" can be different questions. */
function normalizePrompt({ prompt }) {
  return collapseWhitespace(prompt.normalize('NFC'));
}

function hasSamePrompt(item, otherItem) {
  return normalizePrompt(item) === normalizePrompt(otherItem);
}

function hasSameAnswerAndQuote(item, keptItem) {
  return (
    item.type === keptItem.type &&
    item.answer === keptItem.answer &&
    collapseWhitespace(item.sourceQuote) === keptItem.sourceQuote
  );
}

function deriveAnswerFields({ choices, correctIndex, ...item }) {
  return item.type === 'quiz'
    ? { ...item, choices, correctIndex, answer: choices[correctIndex] }
    : item;
}

/**
 * @param {{ type: string }[]} items The items of one chunk.
 * @returns {boolean} Whether they include two quizzes, two flashcards and one oral item.
 */
export function hasFullCoverage(items) {
  return Object.entries(MIN_ITEM_COUNTS).every(
    ([type, minCount]) => items.filter((item) => item.type === type).length >= minCount,
  );
}

/**
 * Drops the received items that are invalid, repeat one another, or repeat or reword a kept item.
 *
 * @param {GeneratedItem[]} receivedItems
 * @param {ComparableItem[]} keptItems
 * @returns {GeneratedItem[]}
 */
export function selectNewItems(receivedItems, keptItems) {
  const validItems = receivedItems
    .filter((item) => Object.keys(validateItem(item)).length === 0)
    .map(deriveAnswerFields);
  return validItems
    .filter((item) => validItems.find((otherItem) => hasSamePrompt(item, otherItem)) === item)
    .filter(
      (item) =>
        !keptItems.some(
          (keptItem) => hasSamePrompt(item, keptItem) || hasSameAnswerAndQuote(item, keptItem),
        ),
    );
}
