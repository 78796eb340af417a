import { collapseWhitespace } from '../../content/collapseWhitespace';
import { insertItems } from '../../courses/itemRepository';
import { deleteReplaceableItems, listChunkItems } from '../chunkItemRepository';
import { getChunk, updateChunkStatus } from '../chunkRepository';
import { hasFullCoverage, selectNewItems } from './coverage';
import { GenerationError } from './failures';
import { getItemSortOrder } from '../sourceRepository';
import { findQuotePage } from '../text/pagedChunks';

const MAX_REQUESTS_PER_CHUNK = 3;

function selectKeptItems(storedItems) {
  return storedItems.filter((item) => !item.isReplaceable);
}

async function requestItems(job, chunk, storedItems) {
  const { id: chunkId, language, text } = chunk;
  const keptItems = selectKeptItems(storedItems);
  const needsReplacements = keptItems.length < storedItems.length;
  const receivedItems = [];
  let requestCount = 0;

  function hasEnoughItems() {
    const newItems = selectNewItems(receivedItems, keptItems);
    return (
      hasFullCoverage([...keptItems, ...newItems]) && (!needsReplacements || newItems.length > 0)
    );
  }

  while (!hasEnoughItems() && requestCount < MAX_REQUESTS_PER_CHUNK) {
    requestCount++;
    const { items } = await job.sendRequest('generateItems', {
      courseId: job.source.courseId,
      chunkId,
      language,
      text,
    });
    receivedItems.push(...items);
  }
  if (!hasEnoughItems()) {
    throw new GenerationError('too_few_items');
  }
  return receivedItems;
}

async function replaceItems({ createId, source }, connection, chunk, receivedItems) {
  // Read again: the student may have answered or edited an item during the request.
  const keptItems = selectKeptItems(await listChunkItems(connection, chunk.id));
  await deleteReplaceableItems(connection, chunk.id);
  await insertItems(
    connection,
    selectNewItems(receivedItems, keptItems).map((item) => ({
      ...item,
      id: createId(),
      courseId: source.courseId,
      sourceId: source.id,
      chunkId: chunk.id,
      sortOrder: getItemSortOrder(source, chunk.chunkIndex),
      origin: 'generated',
      // The line breaks inside a quoted sentence are those of the page's layout.
      sourceQuote: collapseWhitespace(item.sourceQuote),
      sourcePage: findQuotePage(chunk, item.sourceQuote),
    })),
  );
  await updateChunkStatus(connection, { ...chunk, status: 'covered' });
}

/**
 * Generates the items of one chunk, and commits them together with its `covered` status. Items that
 * were answered or edited are kept and count toward coverage; the chunk's other items are replaced.
 *
 * @param {import('./runSourceJob').Job} job
 * @param {number} chunkIndex
 * @returns {Promise<void>}
 */
export async function generateChunkItems(job, chunkIndex) {
  const { database, source } = job;
  const chunk = await database.runRead((connection) => getChunk(connection, source.id, chunkIndex));
  const storedItems = await database.runRead((connection) => listChunkItems(connection, chunk.id));
  const receivedItems = await requestItems(job, chunk, storedItems);
  await database.runTransaction((connection) =>
    replaceItems(job, connection, chunk, receivedItems),
  );
}
