import { findCourse } from './courseRepository';
import { listPageSummaries, listSectionSummaries } from './partSummaryRepository';
import { IS_CHUNK_SELECTED } from '../generation/chunkRepository';
import { IS_PAGE_SELECTED } from '../generation/pageRepository';
import { listCourseSources } from '../generation/sourceRepository';
import { hasPageNumbers, PAGED_TYPES } from '../generation/sourceTypes';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Coverage
 * @property {number} sectionCount Excluded sections too, but none of a deselected chapter.
 * @property {number} coveredCount
 * @property {number} excludedCount
 * @property {number} omittedPageCount Pages that gave no text or were excluded.
 */

/**
 * @typedef {object} SourceOmissions
 * @property {import('../generation/sourceRepository').Source} source
 * @property {number[]} emptyPageNumbers
 * @property {number[]} excludedPageNumbers
 * @property {import('./partSummaryRepository').SectionSummary[]} excludedSections
 */

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<Coverage>}
 */
export function countCoverage(connection, courseId) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS sectionCount,
       COUNT(*) FILTER (WHERE status = 'covered') AS coveredCount,
       COUNT(*) FILTER (WHERE status = 'excluded') AS excludedCount,
       (SELECT COUNT(*) FROM source_pages
        WHERE status IN ('empty', 'excluded') AND ${IS_PAGE_SELECTED} AND sourceId IN (
          SELECT id FROM sources
          WHERE courseId = $courseId AND type IN (SELECT value FROM json_each($pagedTypes))
        )
       ) AS omittedPageCount
     FROM source_chunks
     WHERE sourceId IN (SELECT id FROM sources WHERE courseId = $courseId) AND ${IS_CHUNK_SELECTED}`,
    { $courseId: courseId, $pagedTypes: JSON.stringify(PAGED_TYPES) },
  );
}

async function listPageNumbers(connection, source, status) {
  const pages = hasPageNumbers(source)
    ? await listPageSummaries(connection, source.id, status)
    : [];
  return pages.map(({ pageNumber }) => pageNumber);
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<{
 *   course: import('./courseRepository').Course,
 *   omissions: SourceOmissions[],
 * } | null>} The sources with parts that have no questions; null if the course was deleted.
 */
export async function loadOmittedParts(connection, courseId) {
  const course = await findCourse(connection, courseId);
  const omissions = [];
  for (const source of await listCourseSources(connection, courseId)) {
    const parts = {
      emptyPageNumbers: await listPageNumbers(connection, source, 'empty'),
      excludedPageNumbers: await listPageNumbers(connection, source, 'excluded'),
      excludedSections: await listSectionSummaries(connection, source.id, 'excluded'),
    };
    if (Object.values(parts).some((list) => list.length > 0)) {
      omissions.push({ source, ...parts });
    }
  }
  return course && { course, omissions };
}
