import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporarySchema } from '../../dev/createTemporarySchema.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { expectProblem } from '../support/assertions.js';
import { postGenerate } from '../support/requests.js';
import { createGenerationOutput } from '../support/samples.js';
import { startDatabaseProxy } from '../support/startDatabaseProxy.js';
import { replyWithOutput, TOKENS_PER_COMPLETION } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

async function startServersWithProxy() {
  const { databaseUrl, pool, drop } = await createTemporarySchema();
  onTestFinished(drop);
  await migrateDatabase(databaseUrl);
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.stop);
  return { proxy, pool, ...(await startServers({ DATABASE_URL: proxy.databaseUrl })) };
}

function stopProxyThenReply(proxy) {
  return (response) => {
    proxy.stop();
    replyWithOutput(createGenerationOutput())(response);
  };
}

test('/health is database_unavailable during an outage', async () => {
  const { server, proxy } = await startServersWithProxy();

  proxy.stop();

  expectProblem(await request(server.url).get('/health'), 503, 'database_unavailable');
});

test('a new request is server_busy during an outage', async () => {
  const { server, proxy } = await startServersWithProxy();

  proxy.stop();

  expectProblem(await postGenerate(server), 429, 'server_busy');
});

test('requests succeed again after a restart', async () => {
  const { server, proxy } = await startServersWithProxy();
  await postGenerate(server).expect(200);
  proxy.stop();
  await postGenerate(server).expect(429);

  await proxy.restart();

  expect((await postGenerate(server)).status).toBe(200);
});

test('a model call that ends during an outage still returns its items', async () => {
  const { server, proxy, chat } = await startServersWithProxy();
  chat.enqueueReplies(stopProxyThenReply(proxy));

  expect((await postGenerate(server)).body.items).toHaveLength(5);
});

test('tokens consumed during an outage are counted after the restart', async () => {
  const { server, proxy, chat, pool } = await startServersWithProxy();
  chat.enqueueReplies(stopProxyThenReply(proxy));
  await postGenerate(server).expect(200);

  await proxy.restart();

  await expect
    .poll(async () => (await pool.query('SELECT token_count::int FROM daily_totals')).rows)
    .toEqual([{ token_count: TOKENS_PER_COMPLETION }]);
});
