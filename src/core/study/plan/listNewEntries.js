import { listCourseRotation, listNewEntryPages } from './studyQueueRepository';

function listCoursesWithFullPage(entries, pageSize) {
  const countsByCourseId = new Map();
  for (const { courseId } of entries) {
    countsByCourseId.set(courseId, (countsByCourseId.get(courseId) ?? 0) + 1);
  }
  return [...countsByCourseId.keys()].filter((id) => countsByCourseId.get(id) === pageSize);
}

/** Reads an equal page from each course, and further pages only if a course runs out. */
async function listRoundRobin(allCourseIds, maxCount, listPages) {
  const entries = [];
  let courseIds = allCourseIds;
  let pageOffset = 0;
  while (entries.length < maxCount && courseIds.length > 0) {
    const missingCount = maxCount - entries.length;
    const pageSize = Math.ceil(missingCount / courseIds.length);
    const pageEntries = await listPages({
      courseIds,
      pageOffset,
      pageSize,
      maxCount: missingCount,
    });
    entries.push(...pageEntries);
    courseIds = listCoursesWithFullPage(pageEntries, pageSize);
    pageOffset += pageSize;
  }
  return entries;
}

/**
 * Lists new items, one from each course in turn. A note's second item of the day is listed only
 * when no other item is left.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./queueConditions').QueueOptions} options
 * @param {{ courseIds: string[], maxCount: number }} selection
 * @returns {Promise<import('./studyQueueRepository').QueueEntry[]>}
 */
export async function listNewEntries(connection, options, { courseIds, maxCount }) {
  const listGroup = (followsSibling, groupMaxCount) =>
    listRoundRobin(courseIds, groupMaxCount, (pages) =>
      listNewEntryPages(connection, options, { ...pages, followsSibling }),
    );
  const entries = await listGroup(false, maxCount);
  return [...entries, ...(await listGroup(true, maxCount - entries.length))];
}

/**
 * Lists new items regardless of the daily limit and of exam shares.
 *
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {import('./queueConditions').QueueOptions} options
 * @param {number} maxCount
 * @returns {Promise<import('./studyQueueRepository').QueueEntry[]>}
 */
export async function listExtraNewEntries(connection, options, maxCount) {
  const courseIds = await listCourseRotation(connection, options);
  return listNewEntries(connection, options, { courseIds, maxCount });
}
