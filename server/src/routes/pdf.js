/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /pdf`.
 */
export function createPdfHandler({ extraction }) {
  return async (request, response) => {
    const { password, firstPage, lastPage } = request.body;
    const reply = await extraction.extractPdfPages({
      pdfBuffer: request.file.buffer,
      password,
      firstPage,
      lastPage,
      signal: response.locals.signal,
    });
    response.json(reply);
  };
}
