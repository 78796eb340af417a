import { MAX_CHOICE_LENGTH } from './getCardAnswer';
import { IS_REVERSED_SQL } from '../options/reversedCardRepository';

const MAX_CHECKABLE_HTML_LENGTH = 1500;
const NEIGHBOR_COUNT = 15;
const COURSE_SAMPLE_COUNT = 25;

/** False for a flashcard that can only be flipped. `filterCheckableEntries` decides the others. */
export const IS_CHECKABLE_SQL = `(items.type <> 'flashcard' OR (
  length(items.answer) <= IIF(items.contentFormat = 'html', ${MAX_CHECKABLE_HTML_LENGTH}, ${MAX_CHOICE_LENGTH})
  AND NOT instr(items.prompt, 'data-masks=')))`;

const CARD_COLUMNS = `id, courseId, prompt, answer, contentFormat, ${IS_REVERSED_SQL} AS isReversed`;
const COURSE_CARDS = `SELECT ${CARD_COLUMNS} FROM items INDEXED BY items_by_course
  WHERE courseId = $courseId AND type = 'flashcard' AND NOT isSuspended AND ${IS_CHECKABLE_SQL}`;
const COURSE_SAMPLE = `${COURSE_CARDS} ORDER BY sortOrder LIMIT ${COURSE_SAMPLE_COUNT}`;

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {import('../../courses/itemRepository').Item & {
 *   colorIndex: number | null,
 *   courseAnswerMode: 'flip' | 'choose' | 'type',
 *   isReversed: 0 | 1,
 *   isCheckable: 0 | 1,
 * }} StudyItem
 */

/** @typedef {Pick<StudyItem, 'id' | 'courseId' | 'prompt' | 'answer' | 'contentFormat' | 'isReversed'>} CardRow */

/**
 * @param {Connection} connection
 * @param {string} itemId
 * @returns {Promise<StudyItem | null>} Null if it is deleted or hidden.
 */
export async function findStudyItem(connection, itemId) {
  const row = await connection.getFirstAsync(
    `SELECT items.*, courses.title AS courseTitle, courses.language, courses.colorIndex,
       courses.answerMode AS courseAnswerMode, ${IS_REVERSED_SQL} AS isReversed,
       ${IS_CHECKABLE_SQL} AS isCheckable
     FROM items JOIN courses ON courses.id = items.courseId
     WHERE items.id = ? AND NOT items.isSuspended`,
    [itemId],
  );
  return row && { ...row, choices: JSON.parse(row.choices) };
}

/**
 * @param {Connection} connection
 * @param {string[]} itemIds
 * @returns {Promise<CardRow[]>} Those that satisfy `IS_CHECKABLE_SQL`.
 */
export function listCheckableCards(connection, itemIds) {
  return connection.getAllAsync(
    `SELECT ${CARD_COLUMNS} FROM items
     WHERE id IN (SELECT value FROM json_each(?)) AND ${IS_CHECKABLE_SQL}`,
    [JSON.stringify(itemIds)],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<CardRow[]>} The first flashcards of the course.
 */
export function listSampleCards(connection, courseId) {
  return connection.getAllAsync(COURSE_SAMPLE, { $courseId: courseId });
}

/**
 * @param {Connection} connection
 * @param {StudyItem} item
 * @returns {Promise<CardRow[]>} The flashcards around `item` and those of `listSampleCards`.
 */
export function listNearbyCards(connection, { courseId, sortOrder }) {
  const selections = [
    `${COURSE_CARDS} AND sortOrder < $sortOrder ORDER BY sortOrder DESC LIMIT ${NEIGHBOR_COUNT}`,
    `${COURSE_CARDS} AND sortOrder >= $sortOrder ORDER BY sortOrder LIMIT ${NEIGHBOR_COUNT}`,
    COURSE_SAMPLE,
  ];
  return connection.getAllAsync(
    selections.map((selection) => `SELECT * FROM (${selection})`).join(' UNION '),
    { $courseId: courseId, $sortOrder: sortOrder },
  );
}

/**
 * Reads the whole course, so the session asks for it while the previous feedback is on screen.
 *
 * @param {Connection} connection
 * @param {StudyItem} item
 * @returns {Promise<CardRow[]>}
 */
export function listCardsWithSamePrompt(connection, { courseId, prompt }) {
  return connection.getAllAsync(
    `SELECT ${CARD_COLUMNS} FROM items INDEXED BY items_by_course
     WHERE courseId = ? AND prompt = ? AND type = 'flashcard' LIMIT ${NEIGHBOR_COUNT}`,
    [courseId, prompt],
  );
}
