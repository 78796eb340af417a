import { LIMITS } from '../../contract.js';
import { ApiError } from '../../errors.js';
import { MAX_REPLY_BYTES, MAX_REPLY_DURATION_MS } from '../pageRange.js';
import { closeCursor, createPageCursor, selectReplyPages } from './pageCursor.js';
import { HEAP_LIMIT_ERROR_CODE, MAX_HEAP_MEGABYTES } from './pdfium.js';
import { analyzeDocument } from './structure/analyzeDocument.js';

// Leaves time to render the requested pages of a document that is slow to parse.
const MAX_TEXT_DURATION_MS = 12_000;
const LARGE_PDF_BYTES = 16_000_000;

/**
 * @typedef {object} PdfRequest
 * @property {Uint8Array} pdfBuffer
 * @property {string} [password]
 * @property {number} [firstPage] Counts from 1.
 * @property {number} [lastPage] May exceed the page count.
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} ExtractedPage The `PdfPage` of openapi.yaml.
 * @property {number} pageNumber
 * @property {string} text
 * @property {string} [imageBase64]
 * @property {string} [figureImageBase64]
 * @property {true} [isRepeated]
 *
 * @typedef {object} PdfReply
 * @property {number} pageCount
 * @property {ExtractedPage[]} pages Consecutive, from `firstPage`.
 * @property {number | null} nextPage The `firstPage` of the next request, if requested pages remain.
 * @property {import('../normalizeOutline.js').OutlineEntry[]} outline
 * @property {boolean} isSlideDeck
 */

/**
 * Extracts pages until `lastPage`, or until the reply reaches its size or time limit.
 *
 * The text of every page is read, because headers, overlays and the outline depend on the whole
 * document. Images, which take about 100 times as long, are rendered only for the requested pages.
 *
 * @param {PdfRequest} request
 * @param {import('../workerPool.js').WorkerPool} pool
 * @returns {Promise<PdfReply>}
 */
export async function extractPdfPages(request, pool) {
  const { firstPage = 1, lastPage = LIMITS.maxPdfPageCount } = request;
  const startTime = Date.now();

  const contentResults = await runOnIdleWorkers(
    { operation: 'readContents', firstPage, lastPage },
    { request, pool, deadline: startTime + MAX_TEXT_DURATION_MS },
  );
  const [{ pageCount }] = contentResults;
  const { pages: analyzedPages, ...structure } = analyzeDocument(
    mergePages(contentResults),
    contentResults.flatMap((result) => result.bookmarks),
  );

  const requestedPages = analyzedPages.filter(
    ({ pageNumber }) => pageNumber >= firstPage && pageNumber <= lastPage,
  );
  const deadline = startTime + MAX_REPLY_DURATION_MS;
  const finishedPages = await addImages(requestedPages, { request, pool, deadline });
  const pages = selectReplyPages(finishedPages, MAX_REPLY_BYTES);
  const nextPage = firstPage + pages.length;
  const hasNextPage = nextPage <= Math.min(lastPage, pageCount);
  return { pageCount, pages, nextPage: hasNextPage ? nextPage : null, ...structure };
}

// The result ends before the first page that was not rendered within the limits.
async function addImages(pages, options) {
  const jobs = pages
    .filter((page) => page.needsRendering)
    .map(({ pageNumber, textLayer, pictures }) => ({ pageNumber, textLayer, pictures }));
  const images = mergePages(
    await runOnIdleWorkers({ operation: 'renderImages', jobs }, options, jobs.length),
  );
  const imagesByPageNumber = new Map(images.map((page) => [page.pageNumber, page]));
  const endPageNumber = jobs[images.length]?.pageNumber ?? Infinity;
  return pages
    .filter((page) => page.pageNumber < endPageNumber)
    .map((page) => createReplyPage(page, imagesByPageNumber.get(page.pageNumber)));
}

function createReplyPage({ pageNumber, text, commentText, isRepeated }, images) {
  if (images?.imageBase64) {
    return { pageNumber, text: commentText, imageBase64: images.imageBase64 };
  }
  if (images?.figureImageBase64) {
    return { pageNumber, text, figureImageBase64: images.figureImageBase64 };
  }
  return isRepeated ? { pageNumber, text, isRepeated } : { pageNumber, text };
}

function mergePages(results) {
  return results
    .flatMap((result) => result.pages)
    .sort((first, second) => first.pageNumber - second.pageNumber);
}

async function runOnIdleWorkers(fields, { request, pool, deadline }, pageCount = Infinity) {
  const { pdfBuffer, password, signal } = request;
  // Each thread has a PDFium heap. These counts keep full heaps and the upload under 1 GB.
  const maxTaskCount = pdfBuffer.length > LARGE_PDF_BYTES ? 2 : 3;
  const taskCount = Math.min(Math.max(1, pool.getIdleWorkerCount()), maxTaskCount, pageCount);
  const cursor = createPageCursor({ maxBytes: MAX_REPLY_BYTES, deadline });
  // Each thread gets a copy of the file. V8 does not count a SharedArrayBuffer as memory pressure,
  // so shared files would accumulate between garbage collections.
  const task = { ...fields, pdfBytes: pdfBuffer, password, cursor };
  try {
    return await Promise.all(Array.from({ length: taskCount }, () => pool.runTask(task, signal)));
  } catch (error) {
    if (error.code === HEAP_LIMIT_ERROR_CODE) {
      const detail = `A page of the PDF needs more than ${MAX_HEAP_MEGABYTES} MB of memory.`;
      throw new ApiError('payload_too_large', detail, { cause: error });
    }
    throw error;
  } finally {
    closeCursor(cursor);
  }
}
