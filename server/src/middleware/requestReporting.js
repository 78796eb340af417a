import { addCloseListener } from './cancellation.js';

// nginx's status for a client that disconnected before the response.
const CLIENT_CLOSED_STATUS = 499;

function getFinalStatus(response) {
  return response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS;
}

function getLogLevel(status, apiError) {
  if (status >= 500) {
    return 'error';
  }
  // A refusal has a cause if a model server or PostgreSQL is unavailable.
  return status === 429 && apiError.cause ? 'warn' : 'info';
}

/**
 * Creates middleware that logs one line per request. The line holds the matched route, and never
 * the URL, a header, the body or the client's address.
 *
 * @param {import('pino').Logger} logger
 * @returns {import('express').RequestHandler}
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    addCloseListener(response, () => {
      const { apiError, isTimeout, invalidOutputReasons } = response.locals;
      const status = getFinalStatus(response);
      const entry = {
        method: request.method,
        route: request.route?.path,
        status,
        durationMs: Math.round(performance.now() - startTime),
        code: apiError?.code,
        isTimeout,
        invalidOutputReasons: apiError?.invalidOutputReasons ?? invalidOutputReasons,
        error: apiError?.cause,
      };
      logger[getLogLevel(status, apiError)](entry, 'request ended');
    });
    next();
  };
}

/**
 * Creates middleware that counts each request in the daily totals. Any outcome other than status
 * 200 is a failure.
 *
 * @param {import('../database/createDailyTotals.js').DailyTotals} dailyTotals
 * @param {string} endpoint
 * @returns {import('express').RequestHandler}
 */
export function createRequestCounter(dailyTotals, endpoint) {
  return (request, response, next) => {
    addCloseListener(response, () => {
      const failureCount = getFinalStatus(response) === 200 ? 0 : 1;
      dailyTotals.addCounts(endpoint, { requestCount: 1, failureCount });
    });
    next();
  };
}
