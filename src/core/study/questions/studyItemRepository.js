import { IS_REVERSED_SQL } from '../options/reversedCardRepository';

const NEIGHBOR_COUNT = 15;
const COURSE_SAMPLE_COUNT = 25;

const CARD_COLUMNS = `id, courseId, sortOrder, lastReviewedAt, prompt, answer, contentFormat,
  ${IS_REVERSED_SQL} AS isReversed`;
const COURSE_CARDS = `SELECT ${CARD_COLUMNS} FROM items INDEXED BY items_by_course
  WHERE courseId = $courseId AND type = 'flashcard' AND NOT isSuspended AND isCheckable`;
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

/**
 * @typedef {Pick<StudyItem, 'id' | 'courseId' | 'sortOrder' | 'lastReviewedAt' | 'prompt' | 'answer'
 *   | 'contentFormat' | 'isReversed'>} CardRow
 */

/**
 * @param {Connection} connection
 * @param {string} itemId
 * @returns {Promise<StudyItem | null>} Null if it is deleted or hidden.
 */
export async function findStudyItem(connection, itemId) {
  const row = await connection.getFirstAsync(
    `SELECT items.*, courses.title AS courseTitle, courses.language, courses.colorIndex,
       courses.answerMode AS courseAnswerMode, ${IS_REVERSED_SQL} AS isReversed
     FROM items JOIN courses ON courses.id = items.courseId
     WHERE items.id = ? AND NOT items.isSuspended`,
    [itemId],
  );
  return row && { ...row, choices: JSON.parse(row.choices) };
}

/**
 * @param {Connection} connection
 * @param {string[]} itemIds
 * @returns {Promise<CardRow[]>}
 */
export function listCards(connection, itemIds) {
  return connection.getAllAsync(
    `SELECT ${CARD_COLUMNS} FROM items WHERE id IN (SELECT value FROM json_each(?))`,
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
 * @param {CardRow} card
 * @returns {Promise<CardRow[]>} The flashcards around `card` and those of `listSampleCards`.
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
