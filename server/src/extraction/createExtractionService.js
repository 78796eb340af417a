import { availableParallelism } from 'node:os';
import { listOcrModels } from './ocr/ocrModels.js';
import { recognizeImages } from './ocr/recognizeImages.js';
import { extractPdfPages } from './pdf/extractPdfPages.js';
import { createWorkerPool } from './workerPool.js';

export const DEFAULT_WORKER_COUNT = Math.min(availableParallelism(), 4);

/**
 * @typedef {object} ExtractionService
 * @property {(request: import('./pdf/extractPdfPages.js').PdfRequest) =>
 *   Promise<import('./pdf/extractPdfPages.js').PdfReply>} extractPdfPages
 * @property {(request: import('./document/readDocument.js').DocumentRequest, signal?: AbortSignal) =>
 *   Promise<import('./pdf/extractPdfPages.js').PdfReply>} extractDocumentPages
 * @property {(request: import('./ocr/recognizeImages.js').OcrRequest,
 *   runQueued?: import('../queue/createTaskScheduler.js').QueuedTaskRunner) =>
 *   Promise<import('./ocr/recognizeImages.js').OcrReply>} recognizeImages
 * @property {() => Promise<void>} close Terminates the workers and rejects their tasks.
 */

/**
 * Creates the PDF, Office and OCR service. Each has a worker pool of its own, so that text never
 * queues behind OCR. No thread starts before the first request.
 *
 * @param {object} [options]
 * @param {string} [options.ocrDataDirectory] Directory of `*.traineddata` files.
 * @param {import('./ocr/recognizeImages.js').VisionReader} [options.readImageWithVisionModel]
 * @param {number} [options.workerCount] Threads per pool.
 * @returns {ExtractionService}
 */
export function createExtractionService({
  ocrDataDirectory,
  readImageWithVisionModel,
  workerCount = DEFAULT_WORKER_COUNT,
} = {}) {
  const ocrModels = listOcrModels(ocrDataDirectory);
  const poolOptions = { workerCount };
  const pdfPool = createWorkerPool(new URL('./pdf/pdfWorker.js', import.meta.url), poolOptions);
  const documentPool = createWorkerPool(
    new URL('./document/documentWorker.js', import.meta.url),
    poolOptions,
  );
  const ocrPool = createWorkerPool(new URL('./ocr/ocrWorker.js', import.meta.url), poolOptions);

  // The worker's slot is released before the vision model's is taken.
  function createOcrDependencies(runQueued) {
    return {
      ocrModels,
      pool: { runTask: (task, signal) => runQueued('ocr', () => ocrPool.runTask(task, signal)) },
      readImageWithVisionModel:
        readImageWithVisionModel &&
        ((image) => runQueued('vision', () => readImageWithVisionModel(image))),
    };
  }

  return {
    extractPdfPages: (request) => extractPdfPages(request, pdfPool),
    extractDocumentPages: documentPool.runTask,
    recognizeImages: (request, runQueued = (taskType, task) => task()) =>
      recognizeImages(request, createOcrDependencies(runQueued)),
    async close() {
      await Promise.all([pdfPool.close(), documentPool.close(), ocrPool.close()]);
    },
  };
}
