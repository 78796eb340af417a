import { LIMITS } from '../contract.js';
import { ApiError } from '../errors.js';
import { generateItems } from '../generation/generateItems.js';
import { decodeImages, parseLanguageTag } from './requestFields.js';

function assertConsistentFields({ text, images, itemCounts, focusRanges }) {
  if (Boolean(images) === Boolean(text)) {
    throw new ApiError('invalid_request', 'body must have exactly one of text and images');
  }
  const itemCount = itemCounts && Object.values(itemCounts).reduce((sum, count) => sum + count, 0);
  if (itemCount < 1 || itemCount > LIMITS.maxItemCount) {
    throw new ApiError(
      'invalid_request',
      `itemCounts must total from 1 to ${LIMITS.maxItemCount}, received ${itemCount}`,
    );
  }
  if (focusRanges?.some(({ start, end }) => !text || start >= end || end > text.length)) {
    throw new ApiError(
      'invalid_request',
      'each of focusRanges must have start < end <= text length',
    );
  }
}

async function recognizeChunk({ extraction, images, language, signal, runQueued }) {
  const imageBuffers = decodeImages(images);
  const { text } = await extraction.recognizeImages({ imageBuffers, language, signal }, runQueued);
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
  const { extraction, tokenBudget } = services;
  const languageModel = tokenBudget.meterModel(services.languageModel, '/generate');

  return async (request, response) => {
    const { images } = request.body;
    const { runQueued, signal } = response.locals;
    assertConsistentFields(request.body);
    const language = parseLanguageTag(request.body.language);
    const text = images
      ? await recognizeChunk({ extraction, images, language, signal, runQueued })
      : request.body.text;

    // A request with images is costly to send again, like a page for the vision model.
    const { items, isNothingToLearn, invalidOutputReasons } = await runQueued(
      images ? 'vision' : 'generation',
      () => generateItems({ ...request.body, languageModel, text, language, signal }),
    );
    if (invalidOutputReasons.length > 0) {
      response.locals.invalidOutputReasons = invalidOutputReasons;
    }
    response.json({ items, isNothingToLearn });
  };
}
