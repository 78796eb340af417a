import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {'pending' | 'covered' | 'failed' | 'excluded'} ChunkStatus */

/**
 * @typedef {object} SourceChunk
 * @property {string} id
 * @property {string} courseId
 * @property {number} chunkIndex
 * @property {ChunkStatus} status
 * @property {string} text
 * @property {{ pageNumber: number, offset: number }[]} pageStarts Empty for pasted text.
 */

/**
 * @param {Connection} connection
 * @param {SourceChunk[]} chunks
 * @returns {Promise<void>}
 */
export function insertChunks(connection, chunks) {
  const rows = chunks.map((chunk) => ({ ...chunk, pageStarts: JSON.stringify(chunk.pageStarts) }));
  return insertRows(connection, 'source_chunks', rows);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {number} chunkIndex Of an existing chunk.
 * @returns {Promise<SourceChunk & { language: string }>}
 */
export async function getChunk(connection, courseId, chunkIndex) {
  const row = await connection.getFirstAsync(
    `SELECT source_chunks.*, courses.language
     FROM source_chunks JOIN courses ON courses.id = courseId
     WHERE courseId = ? AND chunkIndex = ?`,
    [courseId, chunkIndex],
  );
  return { ...row, pageStarts: JSON.parse(row.pageStarts) };
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<{ includedCount: number, coveredCount: number }>}
 */
export function countChunks(connection, courseId) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) FILTER (WHERE status <> 'excluded') AS includedCount,
       COUNT(*) FILTER (WHERE status = 'covered') AS coveredCount
     FROM source_chunks WHERE courseId = ?`,
    [courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {ChunkStatus} status
 * @returns {Promise<number[]>} Ascending.
 */
export async function listChunkIndexes(connection, courseId, status) {
  const rows = await connection.getAllAsync(
    'SELECT chunkIndex FROM source_chunks WHERE courseId = ? AND status = ? ORDER BY chunkIndex',
    [courseId, status],
  );
  return rows.map((row) => row.chunkIndex);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<number[]>} Ascending.
 */
export async function listChunkIndexesToRegenerate(connection, courseId) {
  const rows = await connection.getAllAsync(
    'SELECT chunkIndex FROM source_chunks WHERE courseId = ? AND needsRegeneration ORDER BY chunkIndex',
    [courseId],
  );
  return rows.map((row) => row.chunkIndex);
}

/**
 * Also clears `needsRegeneration`.
 *
 * @param {Connection} connection
 * @param {Pick<SourceChunk, 'courseId' | 'chunkIndex' | 'status'>} chunk
 * @returns {Promise<void>}
 */
export async function updateChunkStatus(connection, { courseId, chunkIndex, status }) {
  await connection.runAsync(
    'UPDATE source_chunks SET status = ?, needsRegeneration = 0 WHERE courseId = ? AND chunkIndex = ?',
    [status, courseId, chunkIndex],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @param {'pending' | 'excluded'} status
 * @returns {Promise<void>}
 */
export async function updateFailedChunks(connection, courseId, status) {
  await connection.runAsync(
    "UPDATE source_chunks SET status = ? WHERE courseId = ? AND status = 'failed'",
    [status, courseId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<void>}
 */
export async function markChunksForRegeneration(connection, courseId) {
  await connection.runAsync(
    "UPDATE source_chunks SET needsRegeneration = 1 WHERE courseId = ? AND status = 'covered'",
    [courseId],
  );
}
