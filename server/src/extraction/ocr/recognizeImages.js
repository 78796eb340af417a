import { ApiError } from '../../errors.js';
import { normalizeText } from '../normalizeText.js';
import { validateImage } from './decodeImage.js';

const DETAIL_BY_CAUSE = {
  dark: 'The image is too dark to read.',
  blurred: 'The image is too blurred to read.',
  illegible: 'The text cannot be read with confidence. It may be handwritten or too small.',
};

/**
 * @typedef {object} OcrRequest
 * @property {Buffer[]} imageBuffers JPEG, PNG or WebP.
 * @property {string} [language] BCP 47; detected if absent.
 * @property {boolean} [allowPartial] Illegible text gives `partialCause` instead of an error.
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} OcrReply
 * @property {string} text
 * @property {import('./recognizeImage.js').Omission['cause']} [partialCause]
 *
 * @callback VisionReader
 * @param {{ jpegBuffer: Buffer, language?: string, signal?: AbortSignal }} request
 * @returns {Promise<import('../../clients/transcribeImage.js').Transcription>}
 */

/**
 * Returns the text of the images, in order and separated by blank lines. The images are read one
 * at a time, so that a request occupies one worker.
 *
 * @param {OcrRequest} request
 * @param {object} dependencies
 * @param {import('../workerPool.js').WorkerPool} dependencies.pool
 * @param {import('./ocrModels.js').OcrModel[]} dependencies.ocrModels
 * @param {VisionReader} [dependencies.readImageWithVisionModel]
 * @returns {Promise<OcrReply>}
 */
export async function recognizeImages({ imageBuffers, ...options }, dependencies) {
  await mapImages(imageBuffers, validateImage);
  const results = await mapImages(imageBuffers, (imageBuffer) =>
    readImage({ imageBuffer, ...options }, dependencies),
  );
  const texts = results.map((result) => result.text).filter(Boolean);
  const partialCause = results.map((result) => result.partialCause).find(Boolean);
  return { text: texts.join('\n\n'), partialCause };
}

async function readImage({ imageBuffer, language, allowPartial, signal }, dependencies) {
  const { pool, ocrModels, readImageWithVisionModel } = dependencies;
  const hasVisionModel = Boolean(readImageWithVisionModel);
  const task = { imageBuffer, language, ocrModels, hasVisionModel };
  const { text, omission, missingOcrData, jpegBytes } = await pool.runTask(task, signal);

  if (jpegBytes) {
    const jpegBuffer = Buffer.from(jpegBytes);
    const transcription = await readImageWithVisionModel({ jpegBuffer, language, signal });
    const transcribedText = normalizeText(transcription.text);
    if (transcribedText !== '') {
      const isPartial = allowPartial && transcription.hasOmissions;
      const cause = omission?.cause ?? 'illegible';
      return { text: transcribedText, partialCause: isPartial ? cause : undefined };
    }
  }
  if (missingOcrData) {
    const detail = `The server has no OCR data for ${missingOcrData}.`;
    throw new ApiError('ocr_language_unsupported', detail);
  }
  if (allowPartial) {
    return { text, partialCause: omission?.cause };
  }
  if (omission?.isMajor) {
    throw new ApiError('image_unreadable', DETAIL_BY_CAUSE[omission.cause]);
  }
  return { text };
}

// Runs `processImage` on each image in turn, and names the image in an ApiError.
async function mapImages(imageBuffers, processImage) {
  const results = [];
  for (const [index, imageBuffer] of imageBuffers.entries()) {
    try {
      results.push(await processImage(imageBuffer));
    } catch (error) {
      if (error instanceof ApiError) {
        error.message = `Image ${index + 1}: ${error.message}`;
      }
      throw error;
    }
  }
  return results;
}
