import { LIMITS } from '../../contract.js';
import { createPageCursor, selectReplyPages } from './pageCursor.js';

const MAX_REPLY_BYTES = 12_000_000;
const MAX_REPLY_DURATION_MS = 20_000;
// Each thread has its own PDFium heap. Three full heaps keep one request under 1 GB.
const MAX_WORKERS_PER_PDF = 3;

/**
 * @typedef {object} PdfRequest
 * @property {Uint8Array} pdfBuffer
 * @property {string} [password]
 * @property {number} [firstPage] Counts from 1.
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} PdfReply
 * @property {number} pageCount
 * @property {import('./extractPage.js').ExtractedPage[]} pages Consecutive, from `firstPage`.
 * @property {number | null} nextPage The `firstPage` of the next request, if pages remain.
 */

/**
 * Extracts pages until the document ends or the reply reaches its size or time limit.
 *
 * @param {PdfRequest} request
 * @param {import('../workerPool.js').WorkerPool} pool
 * @returns {Promise<PdfReply>}
 */
export async function extractPdfPages({ pdfBuffer, password, firstPage = 1, signal }, pool) {
  const pdfBytes = new Uint8Array(new SharedArrayBuffer(pdfBuffer.length));
  pdfBytes.set(pdfBuffer);
  const cursor = createPageCursor({
    firstPage,
    maxBytes: MAX_REPLY_BYTES,
    deadline: Date.now() + MAX_REPLY_DURATION_MS,
  });

  const task = { pdfBytes, password, cursor, maxPageCount: LIMITS.maxPdfPageCount };
  const taskCount = Math.max(1, Math.min(pool.getIdleWorkerCount(), MAX_WORKERS_PER_PDF));
  const results = await Promise.all(
    Array.from({ length: taskCount }, () => pool.runTask(task, signal)),
  );

  const { pageCount } = results[0];
  const extractedPages = results.flatMap((result) => result.pages);
  const pages = selectReplyPages(extractedPages, MAX_REPLY_BYTES);
  const nextPage = firstPage + pages.length;
  return { pageCount, pages, nextPage: nextPage <= pageCount ? nextPage : null };
}
