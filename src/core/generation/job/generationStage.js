import { dropRepeatedItems, selectNewItems } from './coverage';
import { requestChunkItems } from './requestChunkItems';
import { findCourse } from '../../courses/courseRepository';
import { insertItems } from '../../courses/itemRepository';
import {
  deleteReplaceableItems,
  listChunkItems,
  listRejectedItems,
  listStoredPrompts,
} from '../chunkItemRepository';
import { getChunk, listQueuedChunks, updateChunks } from '../chunkRepository';
import { MAX_REQUESTS_IN_FLIGHT } from '../requests/createEndpointQueue';
import { findSource, getItemSortOrder } from '../sourceRepository';
import { hasPageNumbers } from '../sourceTypes';
import { formatQuote } from '../text/formatQuote';
import { findQuotePage } from '../text/pagedChunks';

/**
 * @typedef {object} ChunkContext
 * @property {import('../../courses/courseRepository').Course} course
 * @property {import('../sourceRepository').Source} source
 * @property {Awaited<ReturnType<typeof getChunk>>} chunk
 * @property {import('./coverage').ComparableItem[]} keptItems The chunk's items that are not being
 *   replaced. They count toward its coverage.
 * @property {number} replacedCount The number of its other items.
 * @property {Awaited<ReturnType<typeof listRejectedItems>>} rejectedItems Of the whole course.
 */

async function loadChunkContext(connection, { id: sourceId, courseId }, chunkId) {
  const chunk = await getChunk(connection, chunkId);
  const items = await listChunkItems(connection, chunkId);
  const keptItems = items.filter(
    (item) => chunk.pendingUpdate !== 'replace' || !item.isReplaceable,
  );
  return {
    course: await findCourse(connection, courseId),
    source: await findSource(connection, sourceId),
    chunk,
    keptItems,
    replacedCount: items.length - keptItems.length,
    rejectedItems: await listRejectedItems(connection, courseId),
  };
}

function createItemRow({ source, chunk }, item, id) {
  return {
    ...item,
    id,
    courseId: source.courseId,
    sourceId: source.id,
    chapterId: chunk.chapterId,
    chunkId: chunk.id,
    sortOrder: getItemSortOrder(source, chunk.chunkIndex),
    origin: 'generated',
    contentFormat: 'tex',
    sourceQuote: formatQuote(item.sourceQuote),
    sourcePage: hasPageNumbers(source) ? findQuotePage(chunk, item.sourceQuote) : null,
  };
}

async function saveItems({ createId }, connection, context, receivedItems) {
  const { course, chunk, keptItems, rejectedItems } = context;
  if (chunk.pendingUpdate === 'replace') {
    await deleteReplaceableItems(connection, chunk.id);
  }
  const newItems = selectNewItems(receivedItems, [...keptItems, ...rejectedItems]);
  const prompts = newItems.map((item) => item.prompt);
  const repeatedPrompts = await listStoredPrompts(connection, course.id, prompts);
  const items = dropRepeatedItems(newItems, { keptItems, repeatedPrompts });
  await insertItems(
    connection,
    items.map((item) => createItemRow(context, item, createId())),
  );
  await updateChunks(
    connection,
    { id: chunk.id },
    { status: 'covered', pendingUpdate: null, errorCode: null, isExhausted: items.length === 0 },
  );
}

/** Commits a chunk's items together with its new status. */
async function generateChunkItems(job, { id, status }) {
  const loadContext = (connection) => loadChunkContext(connection, job.source, id);
  const receivedItems = await requestChunkItems(job, await job.database.runRead(loadContext));
  await job.database.runTransaction(async (connection) => {
    if (status === 'pending' && receivedItems.length === 0) {
      await updateChunks(connection, { id }, { status: 'excluded', exclusionReason: 'model' });
    } else {
      // Read again: the student may have answered, edited or deleted an item during the request.
      await saveItems(job, connection, await loadContext(connection), receivedItems);
    }
  });
}

/**
 * Writes the items of new chunks, and replaces or adds to those of covered ones. A covered chunk
 * whose update fails stays covered, and keeps its `pendingUpdate` for a retry.
 *
 * @type {import('./createStageRunner').Stage}
 */
export const GENERATION_STAGE = {
  concurrency: MAX_REQUESTS_IN_FLIGHT,
  listParts: (connection, { source }, options) =>
    listQueuedChunks(connection, { sourceId: source.id, ...options }),
  processPart: generateChunkItems,
  savePartFailure: (connection, { id }, error) =>
    updateChunks(
      connection,
      { id, status: 'pending' },
      { status: 'failed', errorCode: error.code },
    ),
};
