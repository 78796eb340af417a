import { SECOND_MS } from '../../../platform/time/timeUnits';
import { MAX_NOTE_LENGTH } from '../deckLimits';

const CARDS_PER_QUERY = 200;
const REVIEWS_PER_QUERY = 500;

/** @typedef {import('./openCollection').Collection} Collection */

/**
 * A card with its note. The note's columns are null if the note is missing.
 *
 * @typedef {object} CardRow
 * @property {number} id
 * @property {number} ordinal Selects the template, or the cloze number minus 1.
 * @property {number} deckId The home deck, also while the card is in a filtered deck.
 * @property {number} type
 * @property {number} queue
 * @property {number} due
 * @property {number} intervalDays
 * @property {number} factor
 * @property {number} lapses
 * @property {number | null} lastReviewedAt Epoch milliseconds.
 * @property {number | null} lastFailedAt Epoch milliseconds.
 * @property {string | null} guid
 * @property {number | null} noteTypeId
 * @property {number | null} modifiedAt Epoch milliseconds.
 * @property {string | null} fields Cut just past `MAX_NOTE_LENGTH`.
 */

/**
 * @typedef {object} ReviewRow
 * @property {number} cardId
 * @property {number} answeredAt Epoch milliseconds.
 * @property {1 | 2 | 3 | 4} button Again, Hard, Good or Easy.
 * @property {number} intervalDays After the answer; 0 for a learning step.
 * @property {number} durationMs
 */

/**
 * @param {Collection} collection
 * @returns {Promise<{ createdAt: number, cardCount: number }>} `createdAt` is in epoch milliseconds.
 */
export async function loadCollectionInfo({ selectRows }) {
  const [info] = await selectRows(
    `SELECT (SELECT crt FROM col) * ${SECOND_MS} AS createdAt, COUNT(*) AS cardCount FROM cards`,
  );
  return info;
}

/**
 * @param {Collection} collection
 * @yields {CardRow[]} Studied cards in order of creation, then new cards in the order in which Anki
 *   would introduce them.
 */
export async function* readCardRows({ executeScript, selectRows }) {
  await executeScript(`
    CREATE INDEX IF NOT EXISTS ix_revlog_cid ON revlog (cid);
    CREATE TABLE import_order AS
      SELECT id AS cardId FROM cards
      ORDER BY IIF(type = 0, IIF(odid AND odue, odue, due), NULL), nid, ord;
  `);
  for (let offset = 0; ; offset += CARDS_PER_QUERY) {
    // An entry of the log with `ease` 0 is a manual rescheduling, not an answer.
    const rows = await selectRows(
      `SELECT cards.id, ord AS ordinal, IIF(odid, odid, did) AS deckId, type, queue,
         IIF(odid AND odue, odue, due) AS due, ivl AS intervalDays, factor, lapses,
         (SELECT MAX(id) FROM revlog WHERE cid = cards.id AND ease > 0) AS lastReviewedAt,
         (SELECT MAX(id) FROM revlog WHERE cid = cards.id AND ease = 1) AS lastFailedAt,
         CAST(guid AS TEXT) AS guid, mid AS noteTypeId, CAST(tags AS TEXT) AS tags,
         CAST(notes.mod AS INTEGER) * ${SECOND_MS} AS modifiedAt,
         substr(CAST(flds AS TEXT), 1, ${MAX_NOTE_LENGTH + 1}) AS fields
       FROM import_order
       JOIN cards ON cards.id = cardId
       LEFT JOIN notes ON notes.id = nid
       WHERE import_order.rowid > ? ORDER BY import_order.rowid LIMIT ${CARDS_PER_QUERY}`,
      [offset],
    );
    yield rows;
    if (rows.length < CARDS_PER_QUERY) {
      return;
    }
  }
}

/**
 * @param {Collection} collection
 * @param {number[]} cardIds
 * @yields {ReviewRow[]}
 */
export async function* readReviewRows({ selectRows }, cardIds) {
  for (let offset = 0; ; offset += REVIEWS_PER_QUERY) {
    const rows = await selectRows(
      `SELECT cid AS cardId, id AS answeredAt, ease AS button,
         MAX(0, CAST(ivl AS INTEGER)) AS intervalDays, CAST(time AS INTEGER) AS durationMs
       FROM revlog WHERE cid IN (SELECT value FROM json_each(?)) AND ease IN (1, 2, 3, 4)
       ORDER BY cid, id LIMIT ${REVIEWS_PER_QUERY} OFFSET ${offset}`,
      [JSON.stringify(cardIds)],
    );
    yield rows;
    if (rows.length < REVIEWS_PER_QUERY) {
      return;
    }
  }
}
