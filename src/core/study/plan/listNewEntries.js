import { listCourseNewEntries, listCourseRotation } from './studyQueueRepository';

function interleavePages(pages, pageSize) {
  return Array.from({ length: pageSize }, (_, index) => pages.map((page) => page[index]))
    .flat()
    .filter(Boolean);
}

/** Reads an equal page from each course, and further pages only if a course runs out. */
async function listRoundRobin(courseIds, maxCount, listPage) {
  const entries = [];
  let remainingCourseIds = courseIds;
  let offset = 0;
  while (entries.length < maxCount && remainingCourseIds.length > 0) {
    const missingCount = maxCount - entries.length;
    const pageSize = Math.ceil(missingCount / remainingCourseIds.length);
    const pages = [];
    for (const courseId of remainingCourseIds) {
      const page = await listPage(courseId, { offset, maxCount: pageSize });
      if (page.length > 0) {
        pages.push(page);
      }
      if (pages.length === missingCount) {
        break;
      }
    }
    entries.push(...interleavePages(pages, pageSize).slice(0, missingCount));
    remainingCourseIds = pages
      .filter((page) => page.length === pageSize)
      .map((page) => page[0].courseId);
    offset += pageSize;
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
    listRoundRobin(courseIds, groupMaxCount, (courseId, page) =>
      listCourseNewEntries(connection, { ...options, courseId }, { ...page, followsSibling }),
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
