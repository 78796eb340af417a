import { decodeImages, parseLanguageTag } from './requestFields.js';

/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /ocr`.
 */
export function createOcrHandler({ extraction }) {
  return async (request, response) => {
    const { images, language, allowPartial } = request.body;
    const reply = await extraction.recognizeImages(
      {
        imageBuffers: decodeImages(images),
        language: language && parseLanguageTag(language),
        allowPartial,
        signal: response.locals.signal,
      },
      response.locals.runQueued,
    );
    response.json(reply);
  };
}
