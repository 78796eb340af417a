/**
 * @typedef {import('./schema').components['schemas']['Problem']['code']
 *   | 'offline' | 'timeout' | 'malformed_response' | 'cancelled'} ApiErrorCode
 */

/** A request that gave no usable response. `offline` means that the server was not reached. */
export class ApiRequestError extends Error {
  /**
   * @param {ApiErrorCode} code
   * @param {{ retryAfterMs?: number, ticket?: string }} [details] `ticket` keeps the turn of a
   *   refused request.
   */
  constructor(code, { retryAfterMs, ticket } = {}) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiRequestError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
    this.ticket = ticket;
  }
}
