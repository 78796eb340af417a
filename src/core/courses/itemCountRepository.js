import { ITEM_TYPES } from './itemValidation';
import { MASTERED_INTERVAL_DAYS } from './mastery';
import { sumProperty } from '../../platform/sumProperty';

/**
 * SQLite uses `items_by_stage` and `items_by_source` only for exactly this expression. Counting an
 * index range is several times faster than grouping or filtering its rows.
 */
export const ITEM_STAGE = `CASE WHEN isSetAside THEN 'setAside' WHEN isSuspended THEN 'hidden'
  WHEN intervalDays >= ${MASTERED_INTERVAL_DAYS} THEN 'mastered' WHEN dueDate IS NULL THEN 'new'
  ELSE 'learning' END`;

const COUNTED_STAGES = ['new', 'learning', 'mastered'];

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {{ newCount: number, learningCount: number, masteredCount: number }} StageRow */

/**
 * Only `hiddenCount` counts hidden items, and none counts those that are set aside.
 *
 * @typedef {import('./mastery').StageCounts & {
 *   quizCount: number,
 *   flashcardCount: number,
 *   oralCount: number,
 *   hiddenCount: number,
 * }} ItemCounts
 */

function buildCountColumns(stages, indexName, condition) {
  return stages
    .map(
      (stage) => `(SELECT COUNT(*) FROM items INDEXED BY ${indexName}
        WHERE ${condition} AND ${ITEM_STAGE} = '${stage}') AS ${stage}Count`,
    )
    .join(', ');
}

/**
 * @param {StageRow[]} rows
 * @returns {import('./mastery').StageCounts}
 */
export function sumStageRows(rows) {
  const newCount = sumProperty(rows, 'newCount');
  const masteredCount = sumProperty(rows, 'masteredCount');
  return {
    itemCount: newCount + sumProperty(rows, 'learningCount') + masteredCount,
    newCount,
    masteredCount,
  };
}

function sumTypeRows(rows) {
  const typeCounts = rows.map((row) => [`${row.type}Count`, sumStageRows([row]).itemCount]);
  return {
    ...sumStageRows(rows),
    ...Object.fromEntries(typeCounts),
    hiddenCount: sumProperty(rows, 'hiddenCount'),
  };
}

/**
 * @param {Connection} connection
 * @param {string[]} courseIds
 * @returns {Promise<Map<string, ItemCounts>>} By course id.
 */
export async function countItemsByCourse(connection, courseIds) {
  const condition = 'items.courseId = ids.value AND items.type = types.value';
  const rows = await connection.getAllAsync(
    `SELECT ids.value AS courseId, types.value AS type,
       ${buildCountColumns([...COUNTED_STAGES, 'hidden'], 'items_by_stage', condition)}
     FROM json_each(?) AS ids, json_each(?) AS types`,
    [JSON.stringify(courseIds), JSON.stringify(ITEM_TYPES)],
  );
  const rowsByCourseId = new Map(courseIds.map((courseId) => [courseId, []]));
  rows.forEach((row) => rowsByCourseId.get(row.courseId).push(row));
  return new Map(
    courseIds.map((courseId) => [courseId, sumTypeRows(rowsByCourseId.get(courseId))]),
  );
}

/**
 * @param {Connection} connection
 * @param {string} courseId
 * @returns {Promise<(StageRow & { sourceId: string, chapterId: string | null })[]>} A row for each
 *   chapter, and one for each source's items that have no chapter.
 */
export function countItemsByChapter(connection, courseId) {
  const condition = 'items.sourceId = parts.sourceId AND items.chapterId IS parts.chapterId';
  return connection.getAllAsync(
    `SELECT sourceId, chapterId, ${buildCountColumns(COUNTED_STAGES, 'items_by_source', condition)}
     FROM (
       SELECT id AS sourceId, NULL AS chapterId FROM sources WHERE courseId = $courseId
       UNION ALL
       SELECT sourceId, chapters.id FROM sources JOIN chapters ON sourceId = sources.id
       WHERE courseId = $courseId
     ) AS parts`,
    { $courseId: courseId },
  );
}
