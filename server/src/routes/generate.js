import { LIMITS } from '../contract.js';
import { ApiError } from '../errors.js';
import { generateItems } from '../generation/generateItems.js';
import { decodeImages, parseLanguageTag } from './requestFields.js';

async function recognizeChunk({ extraction, images, language, signal }) {
  const imageBuffers = decodeImages(images);
  const text = await extraction.recognizeImages({ imageBuffers, language, signal });
  if (text.trim() === '') {
    throw new ApiError('image_unreadable', 'images contain no text');
  }
  if (text.length > LIMITS.maxChunkLength) {
    throw new ApiError(
      'payload_too_large',
      `images must hold at most ${LIMITS.maxChunkLength} characters, received ${text.length}`,
    );
  }
  return text;
}

/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /generate`.
 */
export function createGenerateHandler(services) {
  const { extraction, languageModelQueue, tokenBudget } = services;
  const languageModel = tokenBudget.meterModel(services.languageModel, '/generate');

  return async (request, response) => {
    const { images } = request.body;
    const { signal } = response.locals;
    if (Boolean(images) === Boolean(request.body.text)) {
      throw new ApiError('invalid_request', 'body must have exactly one of text and images');
    }
    const language = parseLanguageTag(request.body.language);
    const text = images
      ? await recognizeChunk({ extraction, images, language, signal })
      : request.body.text;

    const items = await languageModelQueue.runTask(
      () => generateItems({ languageModel, text, language, signal }),
      { priority: images ? 'high' : 'low', signal },
    );
    response.json({ items });
  };
}
