import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../errors.js';

const DEFAULT_CONNECTION_TIMEOUT_MS = 30_000;

// Like psql, default to the operating-system account. pg reads $USER, which containers leave unset.
function addDefaultUser(databaseUrl) {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url;
}

/**
 * Opens a connection pool and checks that the database answers.
 *
 * @param {string} databaseUrl
 * @param {{ timeoutMs?: number }} [options] `timeoutMs` limits each connection attempt and query.
 *   Without it a query has no limit, as a migration and the wait for its lock require.
 * @returns {Promise<pg.Pool>}
 * @throws {StartupError} Naming the database, without its credentials.
 */
export async function connectDatabase(databaseUrl, { timeoutMs } = {}) {
  const url = addDefaultUser(databaseUrl);
  const pool = new pg.Pool({
    connectionString: url.href,
    connectionTimeoutMillis: timeoutMs ?? DEFAULT_CONNECTION_TIMEOUT_MS,
    query_timeout: timeoutMs,
  });
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    // ECONNREFUSED from a host with several addresses is an AggregateError with an empty message.
    const reason = error.message || error.code;
    throw new StartupError(
      `PostgreSQL at DATABASE_URL (${url.host}${url.pathname}) is unreachable: ${reason}`,
    );
  }
}
