import { decodeImages, parseLanguageTag } from './requestFields.js';

/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /ocr`.
 */
export function createOcrHandler({ extraction }) {
  return async (request, response) => {
    const { images, language } = request.body;
    const text = await extraction.recognizeImages(
      {
        imageBuffers: decodeImages(images),
        language: language && parseLanguageTag(language),
        signal: response.locals.signal,
      },
      response.locals.runQueued,
    );
    response.json({ text });
  };
}
