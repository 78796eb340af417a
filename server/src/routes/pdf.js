/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /pdf`.
 */
export function createPdfHandler({ extraction }) {
  return async (request, response) => {
    const { password, firstPage = 1 } = request.body;
    const { pageCount, pages, nextPage } = await extraction.extractPdfPages({
      pdfBuffer: request.file.buffer,
      password,
      firstPage,
      signal: response.locals.signal,
    });
    response.json({ pageCount, pages, nextPage });
  };
}
