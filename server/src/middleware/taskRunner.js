/**
 * Creates middleware that sets `response.locals.runQueued`, through which a handler takes a model
 * slot or a worker. It requires `response.locals.signal`.
 *
 * @param {import('../queue/createTaskScheduler.js').TaskScheduler} taskScheduler
 * @returns {import('express').RequestHandler}
 */
export function attachTaskRunner(taskScheduler) {
  return (request, response, next) => {
    response.locals.runQueued = taskScheduler.createTaskRunner({
      clientId: request.get('Queue-Client'),
      ticket: request.get('Queue-Ticket'),
      signal: response.locals.signal,
    });
    next();
  };
}
