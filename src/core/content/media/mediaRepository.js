import { listMediaNames } from './mediaNames';
import { insertRows } from '../../../platform/database/insertRows';

const NAMES_PER_QUERY = 500;

/** @typedef {import('../../../platform/database/openDatabase').Connection} Connection */

function listItemMediaNames({ contentFormat, prompt, answer, choices, explanation }) {
  return contentFormat === 'html'
    ? listMediaNames([prompt, answer, choices, explanation].flat().join(''))
    : [];
}

/**
 * Records which files the items reference, in place of their earlier references. Call it in the
 * transaction that writes their content: a file with no reference is deleted.
 *
 * @param {Connection} connection
 * @param {({ id: string } & import('../../courses/itemValidation').ItemContent)[]} items
 * @returns {Promise<void>}
 */
export async function linkItemMedia(connection, items) {
  await connection.runAsync(
    'DELETE FROM item_media WHERE itemId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(items.map((item) => item.id))],
  );
  const rows = items.flatMap((item) =>
    listItemMediaNames(item).map((mediaName) => ({ itemId: item.id, mediaName })),
  );
  await insertRows(connection, 'item_media', rows);
}

/**
 * @param {Connection} connection
 * @param {string} prefix
 * @returns {Promise<string[]>} The names that start with `prefix` and that an item references.
 */
export async function listReferencedMediaNames(connection, prefix) {
  const rows = await connection.getAllAsync(
    'SELECT DISTINCT mediaName FROM item_media WHERE mediaName BETWEEN ? AND ?',
    [prefix, `${prefix}~`],
  );
  return rows.map((row) => row.mediaName);
}

/**
 * @param {Connection} connection
 * @returns {AsyncGenerator<string>} The name of every referenced file, once.
 */
export async function* selectMediaNames(connection) {
  let lastName = '';
  while (lastName !== undefined) {
    const rows = await connection.getAllAsync(
      'SELECT DISTINCT mediaName FROM item_media WHERE mediaName > ? ORDER BY mediaName LIMIT ?',
      [lastName, NAMES_PER_QUERY],
    );
    yield* rows.map((row) => row.mediaName);
    lastName = rows.at(-1)?.mediaName;
  }
}

/**
 * @param {Connection} connection
 * @returns {Promise<number>}
 */
export async function countMediaFiles(connection) {
  const { fileCount } = await connection.getFirstAsync(
    'SELECT COUNT(DISTINCT mediaName) AS fileCount FROM item_media',
  );
  return fileCount;
}

/**
 * @param {Connection} connection
 * @returns {Promise<boolean>} Whether a stored file may have no reference.
 */
export async function isMediaCleanupPending(connection) {
  return (await connection.getFirstAsync('SELECT 1 FROM pending_media_cleanup')) !== null;
}

/**
 * @param {Connection} connection
 * @param {boolean} isPending
 * @returns {Promise<void>}
 */
export async function setMediaCleanupPending(connection, isPending) {
  await connection.runAsync(
    isPending
      ? 'INSERT OR IGNORE INTO pending_media_cleanup VALUES (1)'
      : 'DELETE FROM pending_media_cleanup',
  );
}
