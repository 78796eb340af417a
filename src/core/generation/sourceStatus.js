import { IS_CHUNK_SELECTED } from './chunkRepository';
import { IS_PAGE_SELECTED } from './pageRepository';
import { updateSource } from './sourceRepository';
import { UPLOADED_FILE_TYPES } from './sourceTypes';

const FROM_PAGES = `FROM source_pages WHERE sourceId = sources.id AND ${IS_PAGE_SELECTED}`;
const FROM_CHUNKS = `FROM source_chunks WHERE sourceId = sources.id AND ${IS_CHUNK_SELECTED}`;

function loadPartSummary(connection, sourceId) {
  return connection.getFirstAsync(
    `SELECT type, status, pageCount,
       EXISTS (SELECT 1 ${FROM_PAGES} AND status IN ('unextracted', 'pending')) AS hasUnreadPages,
       EXISTS (SELECT 1 ${FROM_PAGES} AND status = 'read') AS hasReadPages,
       EXISTS (SELECT 1 ${FROM_CHUNKS} AND status = 'pending') AS hasPendingChunks,
       EXISTS (SELECT 1 ${FROM_CHUNKS} AND pendingUpdate IS NOT NULL) AS hasUpdates,
       (SELECT errorCode ${FROM_PAGES} AND status = 'failed') AS pageErrorCode,
       (SELECT errorCode ${FROM_CHUNKS} AND status = 'failed') AS chunkErrorCode,
       EXISTS (
         SELECT 1 FROM source_chunks
         WHERE sourceId = sources.id AND exclusionReason IS NOT 'too_short'
         UNION ALL
         SELECT 1 FROM chapters WHERE sourceId = sources.id AND NOT isSelected
       ) AS canHaveText
     FROM sources WHERE id = ?`,
    [sourceId],
  );
}

function hasImportWork(summary) {
  const { type, status, pageCount, hasUnreadPages, hasReadPages, hasPendingChunks } = summary;
  const isUnopened = type in UPLOADED_FILE_TYPES && pageCount === null && status !== 'ready';
  // Photos are chunked together, so they wait until none of them is failed.
  const canChunk = hasReadPages && !(type === 'photo' && summary.pageErrorCode);
  return isUnopened || hasUnreadPages || canChunk || hasPendingChunks;
}

function computeStatus(summary, jobErrorCode) {
  if (hasImportWork(summary)) {
    return { status: jobErrorCode ? 'failed' : 'processing', errorCode: jobErrorCode };
  }
  const partErrorCode = summary.pageErrorCode ?? summary.chunkErrorCode;
  if (partErrorCode) {
    return { status: 'failed', errorCode: partErrorCode };
  }
  if (summary.status !== 'ready' && !summary.canHaveText) {
    return { status: 'failed', errorCode: 'no_text' };
  }
  return { status: 'ready', errorCode: summary.hasUpdates ? jobErrorCode : null };
}

/**
 * Derives a source's status from the pages and chunks of its selected chapters, and stores it.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string} sourceId A deleted source is ignored.
 * @param {string | null} [jobErrorCode] Why its job stopped. Without one, remaining work is queued.
 * @returns {Promise<void>}
 */
export async function refreshSourceStatus(connection, sourceId, jobErrorCode = null) {
  const summary = await loadPartSummary(connection, sourceId);
  if (summary) {
    await updateSource(connection, sourceId, {
      ...computeStatus(summary, jobErrorCode),
      isUpdating: Boolean(summary.hasUpdates) && !jobErrorCode,
    });
  }
}
