import { insertRows } from '../../platform/database/insertRows';
import { linkItemMedia } from '../content/media/mediaRepository';
import { hasCheckableAnswer } from '../study/questions/getCardAnswer';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} NewItem
 * @property {string} id
 * @property {string} courseId
 * @property {string | null} [sourceId] Null for an item that the student wrote.
 * @property {string | null} [chapterId]
 * @property {string | null} [chunkId]
 * @property {number} sortOrder Items with equal values keep their insertion order.
 * @property {'quiz' | 'flashcard' | 'oral'} type
 * @property {'generated' | 'manual' | 'deck'} origin
 * @property {1 | 2 | 3} difficulty
 * @property {import('../content/parseContent').ContentFormat} [contentFormat] `sourceQuote` is never HTML.
 * @property {string} prompt
 * @property {string} answer
 * @property {string[] | null} [choices]
 * @property {number | null} [correctIndex]
 * @property {string} [explanation]
 * @property {string | null} [sourceQuote]
 * @property {number | null} [sourcePage]
 * @property {string | null} [noteKey] Shared by the clozes or directions of one note.
 * @property {boolean | 0 | 1} [isSuspended]
 * @property {number | null} [authoredAt] When the student wrote, edited or imported it as a deck.
 */

/**
 * @typedef {object} ReviewState
 * @property {number} ease
 * @property {number} intervalDays
 * @property {number} repetitions
 * @property {number} lapses
 * @property {string | null} dueDate Local date; null until the first answer.
 * @property {number | null} firstAnsweredAt Epoch milliseconds.
 * @property {number | null} lastReviewedAt Epoch milliseconds.
 * @property {number | null} lastEarnedAt Epoch milliseconds.
 * @property {number | null} lastFailedAt Epoch milliseconds.
 */

/** @typedef {NewItem & ReviewState & { courseTitle: string, language: string | null }} Item */

const OPTIONAL_COLUMN_DEFAULTS = Object.entries({
  sourceId: null,
  chapterId: null,
  chunkId: null,
  sourceQuote: null,
  sourcePage: null,
  noteKey: null,
  ease: 2.5,
  intervalDays: 0,
  repetitions: 0,
  lapses: 0,
  dueDate: null,
  lastReviewedAt: null,
  lastFailedAt: null,
});

function serializeContent(item) {
  return {
    type: item.type,
    difficulty: item.difficulty,
    contentFormat: item.contentFormat ?? 'plain',
    prompt: item.prompt,
    answer: item.answer,
    choices: item.choices ? JSON.stringify(item.choices) : null,
    correctIndex: item.correctIndex ?? null,
    explanation: item.explanation ?? '',
    authoredAt: item.authoredAt ?? null,
    isCheckable: Number(item.type !== 'flashcard' || hasCheckableAnswer(item)),
  };
}

function serializeItem(item) {
  const { id, courseId, sortOrder, origin } = item;
  const isSuspended = Number(item.isSuspended ?? false);
  const row = { id, courseId, sortOrder, origin, isSuspended, ...serializeContent(item) };
  for (const [columnName, defaultValue] of OPTIONAL_COLUMN_DEFAULTS) {
    row[columnName] = item[columnName] ?? defaultValue;
  }
  return row;
}

/**
 * @param {Connection} connection
 * @param {(NewItem & Partial<ReviewState>)[]} items
 * @returns {Promise<void>}
 */
export async function insertItems(connection, items) {
  await insertRows(connection, 'items', items.map(serializeItem));
  await linkItemMedia(connection, items);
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

/** Keeps the generated form of an item, so that no later generation brings it back. */
function recordRejectedItem(connection, itemId) {
  return connection.runAsync(
    `INSERT OR IGNORE INTO rejected_items (itemId, chunkId, type, prompt, answer, sourceQuote)
     SELECT id, chunkId, type, prompt, answer, sourceQuote FROM items
     WHERE id = ? AND chunkId IS NOT NULL`,
    [itemId],
  );
}

/**
 * Replaces the content and marks the item as edited. Its review state is not written.
 *
 * @param {Connection} connection
 * @param {string} itemId
 * @param {import('./itemValidation').ItemContent & Pick<NewItem, 'authoredAt'>} content
 * @returns {Promise<void>}
 */
export async function updateItemContent(connection, itemId, content) {
  await recordRejectedItem(connection, itemId);
  const columns = serializeContent(content);
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  await connection.runAsync(
    `UPDATE items SET ${assignments.join(', ')}, isEdited = 1 WHERE id = ?`,
    [...Object.values(columns), itemId],
  );
  await linkItemMedia(connection, [{ ...content, id: itemId }]);
}

/**
 * Deletes an item and, through a foreign key, its attempts.
 *
 * @param {Connection} connection
 * @param {string} itemId
 * @returns {Promise<void>}
 */
export async function deleteItemRow(connection, itemId) {
  await recordRejectedItem(connection, itemId);
  await connection.runAsync('DELETE FROM items WHERE id = ?', [itemId]);
}
