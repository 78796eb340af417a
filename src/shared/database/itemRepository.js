import { insertRows } from './insertRows';

/** @typedef {import('./openDatabase').Connection} Connection */

/**
 * @typedef {object} NewItem
 * @property {string} id
 * @property {string} courseId
 * @property {string | null} [chunkId]
 * @property {number} sortOrder Items with equal values keep their insertion order.
 * @property {'quiz' | 'flashcard' | 'oral'} type
 * @property {'generated' | 'manual' | 'deck'} origin
 * @property {1 | 2 | 3} difficulty
 * @property {string} prompt
 * @property {string} answer
 * @property {string[] | null} [choices]
 * @property {number | null} [correctIndex]
 * @property {string} [explanation]
 * @property {string | null} [sourceQuote]
 * @property {number | null} [sourcePage]
 */

/**
 * @typedef {object} ReviewState
 * @property {number} ease
 * @property {number} intervalDays
 * @property {number} repetitions
 * @property {number} lapses
 * @property {string | null} dueDate Local date; null until the first answer.
 * @property {number | null} lastEarnedAt Epoch milliseconds.
 * @property {number | null} lastFailedAt Epoch milliseconds.
 */

/** @typedef {NewItem & ReviewState & { courseTitle: string, language: string | null }} Item */

/**
 * @param {Connection} connection
 * @param {NewItem[]} items
 * @returns {Promise<void>}
 */
export function insertItems(connection, items) {
  const rows = items.map((item) => ({
    id: item.id,
    courseId: item.courseId,
    chunkId: item.chunkId ?? null,
    sortOrder: item.sortOrder,
    type: item.type,
    origin: item.origin,
    difficulty: item.difficulty,
    prompt: item.prompt,
    answer: item.answer,
    choices: item.choices ? JSON.stringify(item.choices) : null,
    correctIndex: item.correctIndex ?? null,
    explanation: item.explanation ?? '',
    sourceQuote: item.sourceQuote ?? null,
    sourcePage: item.sourcePage ?? null,
  }));
  return insertRows(connection, 'items', rows);
}

/**
 * @param {Connection} connection
 * @param {string} itemId
 * @returns {Promise<Item | null>}
 */
export async function findItem(connection, itemId) {
  const row = await connection.getFirstAsync(
    `SELECT items.*, courses.title AS courseTitle, courses.language
     FROM items JOIN courses ON courses.id = items.courseId
     WHERE items.id = ?`,
    [itemId],
  );
  return row && { ...row, choices: JSON.parse(row.choices) };
}
