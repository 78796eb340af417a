import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { createDatabaseOutageError } from './createDatabaseOutageError.js';

const WINDOW_SECONDS = 60;

// One IPv6 subscriber controls a whole /64, so the first four groups identify the client.
function getClientNetwork(address) {
  if (!ipaddr.isValid(address)) {
    return 'unknown';
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv6'
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

/**
 * Creates a fixed-window rate limiter whose counters all instances share. A counter's key is an
 * HMAC, so the database never holds an address.
 *
 * @param {{ pool: import('pg').Pool, secret: string, requestsPerMinute: number }} options
 * @returns {{
 *   consumeRequest: (address: string | undefined) => Promise<void>,
 *   deleteExpiredCounters: () => Promise<void>,
 * }} `consumeRequest` throws `rate_limited` past the limit. `deleteExpiredCounters` never rejects.
 */
export function createRateLimiter({ pool, secret, requestsPerMinute }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limit_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: requestsPerMinute,
    duration: WINDOW_SECONDS,
    // A client past the limit is rejected without a query for the rest of its window.
    inMemoryBlockOnConsumed: requestsPerMinute + 1,
  });

  async function consumeRequest(address) {
    const key = createHmac('sha256', secret).update(getClientNetwork(address)).digest('base64url');
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw createDatabaseOutageError(rejection);
      }
      throw new ApiError('rate_limited', `more than ${requestsPerMinute} requests in one minute`, {
        retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      });
    }
  }

  return { consumeRequest, deleteExpiredCounters: () => limiter.clearExpired(Date.now()) };
}
