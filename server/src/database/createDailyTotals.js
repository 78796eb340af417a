// The date is the database's, so that instances with different clocks agree on it.
const ADD_COUNTS_SQL = `
  INSERT INTO daily_totals AS totals (utc_date, endpoint, request_count, failure_count, token_count)
  VALUES ((now() AT TIME ZONE 'UTC')::date, $1, $2, $3, $4)
  ON CONFLICT (utc_date, endpoint) DO UPDATE SET
    request_count = totals.request_count + excluded.request_count,
    failure_count = totals.failure_count + excluded.failure_count,
    token_count = totals.token_count + excluded.token_count`;

const SELECT_TOKEN_COUNT_SQL = `
  SELECT coalesce(sum(token_count), 0) AS token_count
  FROM daily_totals
  WHERE utc_date = (now() AT TIME ZONE 'UTC')::date`;

/**
 * @typedef {{ requestCount?: number, failureCount?: number, tokenCount?: number }} Counts
 *
 * @typedef {object} DailyTotals
 * @property {(endpoint: string, counts: Counts) => void} addCounts Buffers `counts` in memory.
 * @property {() => Promise<void>} flushCounts Writes the buffer. It never rejects: counts that
 *   cannot be written stay in the buffer.
 * @property {() => Promise<number>} getTodayTokenCount Sums all endpoints and instances.
 */

/**
 * @param {{ pool: import('pg').Pool, logger: import('pino').Logger }} dependencies
 * @returns {DailyTotals}
 */
export function createDailyTotals({ pool, logger }) {
  const bufferByEndpoint = new Map();

  function addCounts(endpoint, { requestCount = 0, failureCount = 0, tokenCount = 0 }) {
    if (!bufferByEndpoint.has(endpoint)) {
      bufferByEndpoint.set(endpoint, { requestCount: 0, failureCount: 0, tokenCount: 0 });
    }
    const counts = bufferByEndpoint.get(endpoint);
    counts.requestCount += requestCount;
    counts.failureCount += failureCount;
    counts.tokenCount += tokenCount;
  }

  async function writeCounts(endpoint, counts) {
    const { requestCount, failureCount, tokenCount } = counts;
    try {
      await pool.query(ADD_COUNTS_SQL, [endpoint, requestCount, failureCount, tokenCount]);
    } catch (error) {
      addCounts(endpoint, counts);
      logger.warn({ error, endpoint }, 'daily totals not written; will retry');
    }
  }

  async function flushCounts() {
    const entries = [...bufferByEndpoint];
    bufferByEndpoint.clear();
    await Promise.all(entries.map(([endpoint, counts]) => writeCounts(endpoint, counts)));
  }

  async function getTodayTokenCount() {
    const { rows } = await pool.query(SELECT_TOKEN_COUNT_SQL);
    return Number(rows[0].token_count);
  }

  return { addCounts, flushCounts, getTodayTokenCount };
}
