import { LIMITS } from '../../contract.js';
import { ApiError } from '../../errors.js';
import { closeCursor, createPageCursor, selectReplyPages } from './pageCursor.js';
import { HEAP_LIMIT_ERROR_CODE, MAX_HEAP_MEGABYTES } from './pdfium.js';

const MAX_REPLY_BYTES = 12_000_000;
const MAX_REPLY_DURATION_MS = 20_000;
const LARGE_PDF_BYTES = 16_000_000;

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
  const cursor = createPageCursor({
    firstPage,
    maxBytes: MAX_REPLY_BYTES,
    deadline: Date.now() + MAX_REPLY_DURATION_MS,
  });

  // Each thread gets a copy of the file. V8 does not count a SharedArrayBuffer as memory pressure,
  // so shared files would accumulate between garbage collections.
  const task = { pdfBytes: pdfBuffer, password, cursor, maxPageCount: LIMITS.maxPdfPageCount };
  const results = await runOnIdleWorkers(task, pool, signal).finally(() => closeCursor(cursor));

  const { pageCount } = results[0];
  const extractedPages = results.flatMap((result) => result.pages);
  const pages = selectReplyPages(extractedPages, MAX_REPLY_BYTES);
  const nextPage = firstPage + pages.length;
  return { pageCount, pages, nextPage: nextPage <= pageCount ? nextPage : null };
}

async function runOnIdleWorkers(task, pool, signal) {
  // Each thread has a PDFium heap. These counts keep full heaps and the upload under 1 GB.
  const maxTaskCount = task.pdfBytes.length > LARGE_PDF_BYTES ? 2 : 3;
  const taskCount = Math.max(1, Math.min(pool.getIdleWorkerCount(), maxTaskCount));
  try {
    return await Promise.all(Array.from({ length: taskCount }, () => pool.runTask(task, signal)));
  } catch (error) {
    if (error.code === HEAP_LIMIT_ERROR_CODE) {
      const detail = `A page of the PDF needs more than ${MAX_HEAP_MEGABYTES} MB of memory.`;
      throw new ApiError('payload_too_large', detail, { cause: error });
    }
    throw error;
  }
}
