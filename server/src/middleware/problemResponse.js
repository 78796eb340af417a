import { ApiError } from '../errors.js';

function convertToApiError(error, signal) {
  if (error instanceof ApiError) {
    return error;
  }
  if (signal?.aborted) {
    return new ApiError('server_busy', 'the request did not finish within the response timeout');
  }
  return new ApiError('internal_error', 'the request failed unexpectedly', { cause: error });
}

/**
 * Sends any error as RFC 9457 problem details.
 *
 * @type {import('express').ErrorRequestHandler}
 */
// eslint-disable-next-line no-unused-vars -- Express recognizes error handlers by their arity.
export function sendProblem(error, request, response, next) {
  const apiError = convertToApiError(error, response.locals.signal);
  const { title, status, code, message: detail, retryAfterSeconds } = apiError;
  response.locals.apiError = apiError;
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).type('application/problem+json').json({ title, status, code, detail });
}
