import { ApiError } from '../errors.js';

/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `GET /health`.
 */
export function createHealthHandler({ pool }) {
  return async (request, response) => {
    await pool.query('SELECT 1').catch((cause) => {
      throw new ApiError('database_unavailable', 'the PostgreSQL health query failed', { cause });
    });
    response.json({ status: 'ok' });
  };
}
