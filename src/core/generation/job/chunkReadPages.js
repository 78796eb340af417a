import {
  deletePages,
  findChapterWithReadPages,
  insertPages,
  listReadPages,
  listSelectedPages,
} from '../pageRepository';
import { saveChunks } from '../saveChunks';
import { SOURCE_LIMITS } from '../sourceLimits';
import { findSource } from '../sourceRepository';
import { chunkDocumentPages, restoreChunkPages } from '../text/chunkDocumentPages';
import { splitPagesIntoChunks } from '../text/pagedChunks';

/** Bounds the time for which one batch blocks the JavaScript thread. */
const MAX_BATCH_LENGTH = 24_000;

/** Photos are chunked together, once each is read or excluded. */
async function preparePhotoBatch(connection, sourceId) {
  const listPages = (status) => listSelectedPages(connection, { sourceId, status });
  const unsettledPages = [...(await listPages('pending')), ...(await listPages('failed'))];
  const pages = unsettledPages.length === 0 ? await listPages('read') : [];
  if (pages.length === 0) {
    return null;
  }
  const chunks = splitPagesIntoChunks(pages).map((chunk) => ({
    ...chunk,
    exclusionReason: chunk.text.length < SOURCE_LIMITS.minTextLength ? 'too_short' : null,
  }));
  return { pages, chunks, remainingPages: [] };
}

/**
 * Chunks a chapter up to its first unread page. Until the chapter is complete, the last chunk stays
 * in its pages, so that no chunk ends where a batch happens to end.
 */
async function prepareChapterBatch(connection, sourceId, chapter) {
  const { chapterId, firstPage, lastReadPage, firstUnreadPage } = chapter;
  const pages = await listReadPages(connection, {
    sourceId,
    firstPage,
    lastPage: firstUnreadPage ?? lastReadPage,
    maxLength: MAX_BATCH_LENGTH,
  });
  if (pages.length === 0) {
    return null;
  }
  const { isSlideDeck } = await findSource(connection, sourceId);
  const hasMorePages = firstUnreadPage !== null || pages.at(-1).pageNumber < lastReadPage;
  const chunks = chunkDocumentPages(pages, { isSlideDeck, hasMorePages });
  const remainingPages = hasMorePages ? restoreChunkPages(chunks.pop(), pages) : [];
  if (chunks.length === 0) {
    return null;
  }
  return { pages, chunks: chunks.map((chunk) => ({ ...chunk, chapterId })), remainingPages };
}

async function prepareDocumentBatch(connection, sourceId) {
  let chapter = await findChapterWithReadPages(connection, sourceId, 0);
  while (chapter) {
    const batch = await prepareChapterBatch(connection, sourceId, chapter);
    if (batch) {
      return batch;
    }
    chapter = await findChapterWithReadPages(connection, sourceId, chapter.chapterIndex + 1);
  }
  return null;
}

/**
 * Moves the text of the next batch of read pages into chunks.
 *
 * @param {import('./runSourceJob').Job} job
 * @returns {Promise<boolean>} Whether there was such a batch.
 */
export async function chunkReadPages(job) {
  const { database, source } = job;
  const prepareBatch = source.type === 'photo' ? preparePhotoBatch : prepareDocumentBatch;
  const batch = await database.runRead((connection) => prepareBatch(connection, source.id));
  if (!batch) {
    return false;
  }
  await database.runTransaction(async (connection) => {
    await saveChunks(job, connection, source, batch.chunks);
    await deletePages(connection, source.id, batch.pages);
    await insertPages(
      connection,
      batch.remainingPages.map((page) => ({ ...page, sourceId: source.id, status: 'read' })),
    );
  });
  return true;
}
