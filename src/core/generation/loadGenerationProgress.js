/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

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
 * @param {string} status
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
 * @param {Connection} connection
 * @param {string} sourceId
 * @returns {Promise<{ storedCount: number, readCount: number, emptyCount: number, excludedCount: number }>}
 */
export function countPages(connection, sourceId) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS storedCount,
       COUNT(*) FILTER (WHERE status = 'read') AS readCount,
       COUNT(*) FILTER (WHERE status = 'empty') AS emptyCount,
       COUNT(*) FILTER (WHERE status = 'excluded') AS excludedCount
     FROM source_pages WHERE sourceId = ?`,
    [sourceId],
  );
}

/**
 * @param {Connection} connection
 * @param {string} sourceId
 * @param {string} status
 * @returns {Promise<number[]>} Ascending.
 */
export async function listPageNumbers(connection, sourceId, status) {
  const rows = await connection.getAllAsync(
    'SELECT pageNumber FROM source_pages WHERE sourceId = ? AND status = ? ORDER BY pageNumber',
    [sourceId, status],
  );
  return rows.map((row) => row.pageNumber);
}

/**
 * @typedef {object} GenerationProgress
 * @property {'page' | 'photo' | 'section'} unit What the counts and numbers refer to.
 * @property {number} completedCount
 * @property {number} totalCount Without excluded parts; 0 until a PDF has been opened.
 * @property {number[]} failedNumbers Counted from 1.
 * @property {boolean} canExclude Whether some parts failed and others gave content.
 */

/**
 * @param {{ type: string }} source
 * @returns {'page' | 'photo'} What the interface calls the source's pages.
 */
export function getPageUnit(source) {
  return source.type === 'photo' ? 'photo' : 'page';
}

async function loadPageProgress(connection, source) {
  const { storedCount, readCount, emptyCount, excludedCount } = await countPages(
    connection,
    source.id,
  );
  const failedNumbers = await listPageNumbers(connection, source.id, 'failed');
  return {
    unit: getPageUnit(source),
    completedCount: readCount + emptyCount + (source.pageCount ?? 0) - storedCount,
    totalCount: (source.pageCount ?? 0) - excludedCount,
    failedNumbers,
    failedParts: { pageNumbers: failedNumbers },
    canExclude: failedNumbers.length > 0 && readCount > 0,
  };
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./sourceRepository').Source} source
 * @returns {Promise<GenerationProgress | null>} Null if nothing is running and nothing failed.
 */
export async function loadGenerationProgress(connection, source) {
  if (source.status === 'ready' && !source.isUpdating && !source.errorCode) {
    return null;
  }
  const { includedCount, coveredCount } = await countChunks(connection, source.id);
  const pageProgress = await loadPageProgress(connection, source);
  if (includedCount === 0 || pageProgress.completedCount < pageProgress.totalCount) {
    return pageProgress;
  }
  const staleIndexes = await listChunkIndexesToUpdate(connection, source.id);
  const failedIndexes = await listChunkIndexes(connection, source.id, 'failed');
  const failedChunks = await connection.getAllAsync(
    "SELECT id FROM source_chunks WHERE sourceId = ? AND status = 'failed'",
    [source.id],
  );
  return {
    failedParts: { chunkIds: failedChunks.map((chunk) => chunk.id) },
    unit: 'section',
    completedCount: coveredCount - staleIndexes.length,
    totalCount: includedCount,
    failedNumbers: failedIndexes.map((chunkIndex) => chunkIndex + 1),
    canExclude: failedIndexes.length > 0 && coveredCount > 0,
  };
}
