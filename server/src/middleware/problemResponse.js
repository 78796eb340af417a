import { ApiError } from '../errors.js';

function convertToApiError(error, isAborted) {
  if (error instanceof ApiError) {
    return error;
  }
  return isAborted
    ? new ApiError('internal_error', 'the request did not finish within the response timeout')
    : new ApiError('internal_error', 'the request failed unexpectedly', { cause: error });
}

/**
 * Sends any error as RFC 9457 problem details.
 *
 * @type {import('express').ErrorRequestHandler}
 */
// eslint-disable-next-line no-unused-vars -- Express recognizes error handlers by their arity.
export function sendProblem(error, request, response, next) {
  const isAborted = Boolean(response.locals.signal?.aborted);
  const apiError = convertToApiError(error, isAborted);
  const { title, status, code, message: detail, retryAfterSeconds, ticket } = apiError;
  const isTimeout = isAborted && status >= 500 ? true : undefined;
  Object.assign(response.locals, { apiError, isTimeout });
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response
    .status(status)
    .type('application/problem+json')
    .json({ title, status, code, detail, ticket, isTimeout });
}
