import { ApiError } from '../errors.js';

/**
 * Returns the error for a request whose limits cannot be checked. It is `server_busy`, which the
 * app retries, so a restart of PostgreSQL neither fails an import nor suspends a limit.
 *
 * @param {unknown} cause
 * @returns {ApiError}
 */
export function createDatabaseOutageError(cause) {
  return new ApiError('server_busy', 'the database is unavailable', { cause });
}
