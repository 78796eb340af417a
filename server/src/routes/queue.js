/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /queue`, a long poll that ends
 *   at the ticket's turn or at the response timeout.
 */
export function createQueueHandler({ taskScheduler }) {
  return async (request, response) => {
    response.json(
      await taskScheduler.waitForTurn({
        clientId: request.get('Queue-Client'),
        ticket: request.body.ticket,
        signal: response.locals.signal,
      }),
    );
  };
}
