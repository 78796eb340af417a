import { collapseWhitespace } from '../../content/collapseWhitespace';
import { validateItem } from '../../courses/itemValidation';

const MIN_ITEM_COUNTS = { quiz: 2, flashcard: 2, oral: 1 };

/** @typedef {import('../../../platform/api/createApiClient').Schemas['GeneratedItem']} GeneratedItem */
/** @typedef {Pick<GeneratedItem, 'type' | 'prompt' | 'answer' | 'sourceQuote'>} ComparableItem */
/** @typedef {Record<GeneratedItem['type'], number>} ItemCounts */

/** Case is kept, because "What is r?" and "What is R?" can be different questions. */
function getPromptKey({ prompt }) {
  return collapseWhitespace(prompt.normalize('NFC'));
}

/** Items with equal keys ask for the same thing in other words. */
function getAnswerKey({ type, answer, sourceQuote }) {
  return JSON.stringify([type, answer, collapseWhitespace(sourceQuote ?? '')]);
}

function deriveAnswerFields({ choices, correctIndex, ...item }) {
  return item.type === 'quiz'
    ? { ...item, choices, correctIndex, answer: choices[correctIndex] }
    : item;
}

function countItemsOfType(items, type) {
  return items.filter((item) => item.type === type).length;
}

/**
 * @param {{ type: string }[]} items The items of one chunk.
 * @returns {ItemCounts} What they lack of two quizzes, two flashcards and one oral item.
 */
export function countMissingItems(items) {
  return Object.fromEntries(
    Object.entries(MIN_ITEM_COUNTS).map(([type, minCount]) => [
      type,
      Math.max(0, minCount - countItemsOfType(items, type)),
    ]),
  );
}

/**
 * @param {{ type: string }[]} items The items of one chunk.
 * @returns {boolean}
 */
export function hasFullCoverage(items) {
  return Object.values(countMissingItems(items)).every((missingCount) => missingCount === 0);
}

/**
 * Drops the received items that are invalid, repeat one another, or repeat or reword a known item.
 *
 * @param {GeneratedItem[]} receivedItems
 * @param {ComparableItem[]} knownItems
 * @returns {GeneratedItem[]}
 */
export function selectNewItems(receivedItems, knownItems) {
  const promptKeys = new Set(knownItems.map(getPromptKey));
  const answerKeys = new Set(knownItems.map(getAnswerKey));
  const validItems = receivedItems
    .filter((item) => Object.keys(validateItem(item)).length === 0)
    .map(deriveAnswerFields);
  const newItems = [];
  for (const item of validItems) {
    if (!promptKeys.has(getPromptKey(item)) && !answerKeys.has(getAnswerKey(item))) {
      promptKeys.add(getPromptKey(item));
      newItems.push(item);
    }
  }
  return newItems;
}

/**
 * Drops each new item whose prompt another chunk has, while this chunk keeps its minimum.
 *
 * @param {GeneratedItem[]} newItems
 * @param {{ keptItems: ComparableItem[], repeatedPrompts: string[] }} context
 * @returns {GeneratedItem[]}
 */
export function dropRepeatedItems(newItems, { keptItems, repeatedPrompts }) {
  let remainingItems = newItems;
  for (const item of newItems.filter(({ prompt }) => repeatedPrompts.includes(prompt))) {
    if (
      countItemsOfType([...keptItems, ...remainingItems], item.type) > MIN_ITEM_COUNTS[item.type]
    ) {
      remainingItems = remainingItems.filter((otherItem) => otherItem !== item);
    }
  }
  return remainingItems;
}
