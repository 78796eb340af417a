import { getLocalDate } from '../../platform/time/localDate';
import { MASTERED_INTERVAL_DAYS } from '../courses/mastery';
import { getStreakDayCount } from '../stats/dailyActivityRepository';

/** @typedef {{ kind: 'streak', count: number } | { kind: 'chapter', title: string }} Milestone */

/** Material without chapters counts as one, under the title of its source or course. */
function findMasteredChapter(connection, { sourceId, chapterId }) {
  return connection.getFirstAsync(
    `SELECT COALESCE(chapters.title, sources.title, courses.title) AS title
     FROM sources JOIN courses ON courses.id = sources.courseId
       LEFT JOIN chapters ON chapters.id = $chapterId
     WHERE sources.id = $sourceId AND NOT EXISTS (
       SELECT 1 FROM items
       WHERE sourceId = $sourceId AND chapterId IS $chapterId
         AND intervalDays < ${MASTERED_INTERVAL_DAYS} AND NOT isSuspended
     )`,
    { $sourceId: sourceId, $chapterId: chapterId },
  );
}

/**
 * Lists what a stored answer has achieved. Most answers need no query.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./reviewStateRepository').AnsweredItem} item As it was before the answer.
 * @param {{ intervalDays: number, answeredAt: number }} attempt
 * @returns {Promise<Milestone[]>}
 */
export async function listMilestones(connection, item, { intervalDays, answeredAt }) {
  const milestones = [];
  if (item.dailyAttemptCount === 0) {
    const count = await getStreakDayCount(connection, getLocalDate(answeredAt));
    milestones.push({ kind: 'streak', count });
  }
  const isNewlyMastered =
    item.intervalDays < MASTERED_INTERVAL_DAYS && intervalDays >= MASTERED_INTERVAL_DAYS;
  const chapter = isNewlyMastered && (await findMasteredChapter(connection, item));
  if (chapter) {
    milestones.push({ kind: 'chapter', title: chapter.title });
  }
  return milestones;
}
