import { listPageSummaries, listSectionSummaries } from './partSummaryRepository';
import { IS_CHUNK_SELECTED } from '../generation/chunkRepository';
import { IS_PAGE_SELECTED } from '../generation/pageRepository';

/** @typedef {import('../generation/sourceRepository').Source} Source */

/**
 * One photo, the pages that failed for one cause, or one section.
 *
 * @typedef {{ pageNumbers: number[], errorCode: string, excerpt: string, canKeep: boolean }
 *   | import('./partSummaryRepository').SectionSummary} FailedPart
 */

/**
 * @typedef {object} SourceProgress
 * @property {Source} source
 * @property {'sending' | 'reading' | 'writing' | 'updating'} stage `reading` counts pages, and the
 *   later stages count sections.
 * @property {number} completedCount
 * @property {number} totalCount Without excluded parts and deselected chapters.
 * @property {FailedPart[]} failedParts Those whose content is at fault. An outage fails no part.
 * @property {boolean} canExclude Whether the source has content apart from `failedParts`.
 */

function countPages(connection, source) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) FILTER (WHERE status IN ('unextracted', 'pending')) AS pendingCount,
       COUNT(*) FILTER (WHERE status = 'read') AS readCount,
       COUNT(*) FILTER (WHERE status = 'failed') AS failedCount,
       COALESCE(
         (SELECT SUM(lastPage - firstPage + 1) FROM chapters WHERE sourceId = $sourceId AND isSelected),
         $pageCount
       ) - COUNT(*) FILTER (WHERE status = 'excluded') AS totalCount
     FROM source_pages WHERE sourceId = $sourceId AND ${IS_PAGE_SELECTED}`,
    { $sourceId: source.id, $pageCount: source.pageCount ?? 0 },
  );
}

function countChunks(connection, source) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) FILTER (WHERE status <> 'excluded') AS totalCount,
       COUNT(*) FILTER (WHERE status = 'covered' AND pendingUpdate IS NULL) AS completedCount,
       COUNT(*) FILTER (WHERE status = 'failed') AS failedCount
     FROM source_chunks WHERE sourceId = ? AND ${IS_CHUNK_SELECTED}`,
    [source.id],
  );
}

function computeStage(source, pages, { completedCount, totalCount }) {
  if (source.status === 'ready') {
    return { stage: 'updating', completedCount, totalCount };
  }
  // The number of sections is final only once every page has been read and chunked.
  if (pages.pendingCount + pages.readCount === 0 && totalCount > 0) {
    return { stage: 'writing', completedCount, totalCount };
  }
  return {
    stage: pages.totalCount === 0 ? 'sending' : 'reading',
    completedCount: pages.totalCount - pages.pendingCount - pages.failedCount,
    totalCount: pages.totalCount,
  };
}

/** Photos stay apart, because each is replaced by itself. */
function groupFailedPages(source, pages) {
  const groups = new Map();
  for (const { pageNumber, errorCode, excerpt } of pages) {
    const canKeep = excerpt !== '';
    const groupKey = source.type === 'photo' ? pageNumber : `${errorCode}:${canKeep}`;
    if (!groups.has(groupKey)) {
      groups.set(groupKey, { pageNumbers: [], errorCode, excerpt, canKeep });
    }
    groups.get(groupKey).pageNumbers.push(pageNumber);
  }
  return [...groups.values()];
}

async function loadSourceProgress(connection, source) {
  const pages = await countPages(connection, source);
  const chunks = await countChunks(connection, source);
  const failedPages =
    pages.failedCount > 0 ? await listPageSummaries(connection, source.id, 'failed') : [];
  const failedSections =
    chunks.failedCount > 0 ? await listSectionSummaries(connection, source.id, 'failed') : [];
  return {
    source,
    ...computeStage(source, pages, chunks),
    failedParts: [...groupFailedPages(source, failedPages), ...failedSections],
    canExclude: pages.readCount > 0 || chunks.totalCount > chunks.failedCount,
  };
}

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {string[]} courseIds
 * @returns {Promise<SourceProgress[]>} Of their sources that are running or failed, in course order.
 */
export async function loadUnfinishedSources(connection, courseIds) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM sources
     WHERE courseId IN (SELECT value FROM json_each(?))
       AND (status <> 'ready' OR isUpdating OR errorCode IS NOT NULL)
     ORDER BY sourceIndex`,
    [JSON.stringify(courseIds)],
  );
  const progresses = [];
  for (const row of rows) {
    progresses.push(
      await loadSourceProgress(connection, { ...row, isUpdating: Boolean(row.isUpdating) }),
    );
  }
  return progresses;
}
