import request from 'supertest';
import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { ApiError } from '../../src/errors.js';
import { expectProblem } from '../support/assertions.js';
import { postGenerate } from '../support/requests.js';
import { startServers } from '../support/startServers.js';

async function getStatusesForAddresses(settings, forwardedAddresses) {
  const { server } = await startServers({ RATE_LIMIT_PER_MINUTE: 1, ...settings });
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await postGenerate(server).set('X-Forwarded-For', address)).status);
  }
  return statuses;
}

test('rejects the first request past the limit, with Retry-After', async () => {
  const { server } = await startServers({ RATE_LIMIT_PER_MINUTE: 2 });
  await postGenerate(server).expect(200);
  await postGenerate(server).expect(200);

  const response = await postGenerate(server);

  expectProblem(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toSatisfy(
    (seconds) => seconds >= 1 && seconds <= 60,
  );
});

test('does not limit /health', async () => {
  const { server } = await startServers({ RATE_LIMIT_PER_MINUTE: 1 });
  await postGenerate(server);

  expect((await request(server.url).get('/health')).body).toEqual({ status: 'ok' });
});

test('two instances admit exactly the limit between them', async () => {
  const settings = { RATE_LIMIT_PER_MINUTE: 10, LLM_CONCURRENCY: 10 };
  const first = await startServers(settings);
  const second = await startServers({ ...settings, DATABASE_URL: first.server.databaseUrl });

  const responses = await Promise.all(
    [first, second].flatMap(({ server }) => Array.from({ length: 15 }, () => postGenerate(server))),
  );

  expect(responses.filter((response) => response.status === 200)).toHaveLength(10);
});

test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
  expect(await getStatusesForAddresses({}, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
});

test.each(['1', 'loopback'])('counts each forwarded address with TRUST_PROXY=%s', async (value) => {
  const statuses = await getStatusesForAddresses({ TRUST_PROXY: value }, [
    '192.0.2.1',
    '192.0.2.2',
  ]);

  expect(statuses).toEqual([200, 200]);
});

test.each([
  ['addresses that the client prepended', ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9']],
  ['addresses in one IPv6 /64', ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2']],
  ['an IPv4 address and its IPv6 mapping', ['192.0.2.1', '::ffff:192.0.2.1']],
])('counts %s as one client', async (description, addresses) => {
  expect(await getStatusesForAddresses({ TRUST_PROXY: '1' }, addresses)).toEqual([200, 429]);
});

test('deletes a counter once its window has ended', async () => {
  const { server } = await startServers();
  await postGenerate(server);

  const { rowCount } = await server.pool.query('UPDATE rate_limit_counters SET expire = 0');

  expect(rowCount).toBe(1);
  await expect
    .poll(async () => (await server.pool.query('TABLE rate_limit_counters')).rows)
    .toEqual([]);
});

test('the default admits 20 imports of 100 pages from one address, and their retries', () => {
  const requestsInFlight = 4;
  const retriesPerMinute = 60 / new ApiError('server_busy', '').retryAfterSeconds;
  const requestsPerImport = 1 + 100 + requestsInFlight * retriesPerMinute;

  expect(parseConfig({}).RATE_LIMIT_PER_MINUTE).toBeGreaterThanOrEqual(20 * requestsPerImport);
});
