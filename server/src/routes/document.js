/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /document`.
 */
export function createDocumentHandler({ extraction }) {
  return async (request, response) => {
    const { firstPage, lastPage } = request.body;
    const documentRequest = { fileBytes: request.file.buffer, firstPage, lastPage };
    response.json(await extraction.extractDocumentPages(documentRequest, response.locals.signal));
  };
}
