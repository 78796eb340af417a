import { ApiError } from '../../errors.js';
import { normalizeText } from '../normalizeText.js';
import { validateImage } from './decodeImage.js';

/**
 * @typedef {object} OcrRequest
 * @property {Buffer[]} imageBuffers JPEG, PNG or WebP.
 * @property {string} [language] BCP 47; detected if absent.
 * @property {AbortSignal} [signal]
 *
 * @callback VisionReader
 * @param {{ jpegBuffer: Buffer, language?: string, signal?: AbortSignal }} request
 * @returns {Promise<string>} Empty if the image has no legible text.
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
 * @returns {Promise<string>}
 */
export async function recognizeImages({ imageBuffers, language, signal }, dependencies) {
  await mapImages(imageBuffers, validateImage);
  const texts = await mapImages(imageBuffers, (imageBuffer) =>
    readImage({ imageBuffer, language, signal }, dependencies),
  );
  return texts.filter(Boolean).join('\n\n');
}

async function readImage({ imageBuffer, language, signal }, dependencies) {
  const { pool, ocrModels, readImageWithVisionModel } = dependencies;
  const hasVisionModel = Boolean(readImageWithVisionModel);
  const task = { imageBuffer, language, ocrModels, hasVisionModel };
  const { text: recognizedText, error, jpegBytes } = await pool.runTask(task, signal);

  const transcription = jpegBytes
    ? await readImageWithVisionModel({ jpegBuffer: Buffer.from(jpegBytes), language, signal })
    : '';
  const text = normalizeText(transcription) || recognizedText;
  if (error && text === '') {
    throw new ApiError(error.code, error.detail);
  }
  return text;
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
