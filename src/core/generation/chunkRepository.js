import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {'pending' | 'covered' | 'failed' | 'excluded'} ChunkStatus */

/**
 * @typedef {object} SourceChunk
 * @property {string} id
 * @property {string} sourceId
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
 * @param {string} sourceId
 * @param {number} chunkIndex Of an existing chunk.
 * @returns {Promise<SourceChunk & { language: string }>}
 */
export async function getChunk(connection, sourceId, chunkIndex) {
  const row = await connection.getFirstAsync(
    `SELECT source_chunks.*, courses.language
     FROM source_chunks
       JOIN sources ON sources.id = sourceId JOIN courses ON courses.id = sources.courseId
     WHERE sourceId = ? AND chunkIndex = ?`,
    [sourceId, chunkIndex],
  );
  return { ...row, pageStarts: JSON.parse(row.pageStarts) };
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<{ includedCount: number, coveredCount: number }>}
 */
export function countChunks(connection, sourceId) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) FILTER (WHERE status <> 'excluded') AS includedCount,
       COUNT(*) FILTER (WHERE status = 'covered') AS coveredCount
     FROM source_chunks WHERE sourceId = ?`,
    [sourceId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {ChunkStatus} status
 * @returns {Promise<number[]>} Ascending.
 */
export async function listChunkIndexes(connection, sourceId, status) {
  const rows = await connection.getAllAsync(
    'SELECT chunkIndex FROM source_chunks WHERE sourceId = ? AND status = ? ORDER BY chunkIndex',
    [sourceId, status],
  );
  return rows.map((row) => row.chunkIndex);
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<number[]>} Ascending.
 */
export async function listChunkIndexesToUpdate(connection, sourceId) {
  const rows = await connection.getAllAsync(
    'SELECT chunkIndex FROM source_chunks WHERE sourceId = ? AND pendingUpdate IS NOT NULL ORDER BY chunkIndex',
    [sourceId],
  );
  return rows.map((row) => row.chunkIndex);
}

/**
 * Also clears `pendingUpdate`.
 *
 * @param {Connection} connection
 * @param {Pick<SourceChunk, 'sourceId' | 'chunkIndex' | 'status'>} chunk
 * @returns {Promise<void>}
 */
export async function updateChunkStatus(connection, { sourceId, chunkIndex, status }) {
  await connection.runAsync(
    'UPDATE source_chunks SET status = ?, pendingUpdate = NULL WHERE sourceId = ? AND chunkIndex = ?',
    [status, sourceId, chunkIndex],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {'pending' | 'excluded'} status
 * @returns {Promise<void>}
 */
export async function updateFailedChunks(connection, sourceId, status) {
  await connection.runAsync(
    "UPDATE source_chunks SET status = ? WHERE sourceId = ? AND status = 'failed'",
    [status, sourceId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<void>}
 */
export async function markChunksForRegeneration(connection, sourceId) {
  await connection.runAsync(
    "UPDATE source_chunks SET pendingUpdate = 'replace' WHERE sourceId = ? AND status = 'covered'",
    [sourceId],
  );
}
