import { addAbortListener } from 'node:events';

/**
 * Sets `response.locals.closeSignal`, which aborts once the response is sent or the client
 * disconnects.
 *
 * @type {import('express').RequestHandler}
 */
export function attachCloseSignal(request, response, next) {
  const { socket } = request;
  const controller = new AbortController();
  function handleClose() {
    socket.off('close', handleClose);
    controller.abort();
  }
  response.once('close', handleClose);
  // A pipelined response that still waits for the socket emits no 'close' of its own.
  socket.once('close', handleClose);
  response.locals.closeSignal = controller.signal;
  next();
}

/**
 * Calls `listener` once the response is sent or the client disconnects, even if that has already
 * happened.
 *
 * @param {import('express').Response} response
 * @param {() => void} listener
 */
export function addCloseListener(response, listener) {
  addAbortListener(response.locals.closeSignal, listener);
}

/**
 * Creates middleware that sets `response.locals.signal`, which cancels a handler's work when the
 * client disconnects or `timeoutMs` has passed.
 *
 * @param {number} timeoutMs
 * @returns {import('express').RequestHandler}
 */
export function createResponseTimeout(timeoutMs) {
  return (request, response, next) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    addCloseListener(response, () => {
      clearTimeout(timer);
      controller.abort();
    });
    response.locals.signal = controller.signal;
    next();
  };
}
