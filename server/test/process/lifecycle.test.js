import request from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporarySchema } from '../../dev/createTemporarySchema.js';
import { DEVELOPMENT_SETTINGS } from '../../dev/developmentSettings.js';
import { postGenerate, sendInBackground } from '../support/requests.js';
import { createGenerationOutput } from '../support/samples.js';
import { spawnEntryPoint, spawnProductionServer } from '../support/spawnProductionServer.js';
import { startDatabaseProxy } from '../support/startDatabaseProxy.js';
import { leaveUnanswered, replyWithOutput, startModelServer } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

async function startModels() {
  const models = await startModelServer();
  onTestFinished(models.close);
  return models;
}

describe('startup exits with one line', () => {
  async function expectStartupFailure(settings, expectedReason) {
    const models = await startModels();
    const { exit } = spawnEntryPoint({
      ...DEVELOPMENT_SETTINGS,
      ...models.settings,
      VISION_MODEL: 'vision-model',
      ...settings,
    });

    expect(await exit).toEqual({ exitCode: 1, output: `Cannot start: ${expectedReason}\n` });
  }

  test('for a missing setting', async () => {
    await expectStartupFailure({ SPEECH_MODEL: '' }, 'SPEECH_MODEL is required');
  });

  test('for an unreachable database, without its password', async () => {
    const proxy = await startDatabaseProxy(DEVELOPMENT_SETTINGS.DATABASE_URL);
    proxy.stop();
    const { host } = new URL(proxy.databaseUrl);

    await expectStartupFailure(
      { DATABASE_URL: `postgres://unlatch:secret@${host}/unlatch` },
      `PostgreSQL at DATABASE_URL (${host}/unlatch) is unreachable: connect ECONNREFUSED ${host}`,
    );
  });

  test('for a pending migration', async () => {
    const { databaseUrl, drop } = await createTemporarySchema();
    onTestFinished(drop);

    await expectStartupFailure(
      { DATABASE_URL: databaseUrl },
      'migration 001_create_rate_limit_counters is pending; run "npm run migrate"',
    );
  });

  test('for a port in use', async () => {
    const { server } = await startServers();
    const { port } = new URL(server.url);

    await expectStartupFailure(
      { DATABASE_URL: server.databaseUrl, PORT: port },
      `HOST 127.0.0.1 and PORT ${port} are unavailable (EADDRINUSE)`,
    );
  });
});

describe('SIGTERM during a model call', () => {
  async function drainServer() {
    const { chat, settings } = await startModels();
    const server = await spawnProductionServer(settings);
    onTestFinished(server.close);
    chat.enqueueReplies(leaveUnanswered);
    const { response } = sendInBackground(postGenerate(server).set('Connection', 'keep-alive'));
    await expect.poll(() => chat.requests.length).toBe(1);

    const exit = server.stop();
    await expect
      .poll(() =>
        request(server.url)
          .get('/health')
          .catch((error) => error.message),
      )
      .toContain('ECONNREFUSED');
    replyWithOutput(createGenerationOutput())(chat.requests[0].response);
    return { response: await response, exit: await exit, pool: server.pool };
  }

  test('answers the open request, then exits with code 0', async () => {
    const { response, exit } = await drainServer();

    expect(response.status).toBe(200);
    expect(exit.exitCode).toBe(0);
  });

  test('writes the daily totals before it exits', async () => {
    const { pool } = await drainServer();

    const { rows } = await pool.query('SELECT request_count::int FROM daily_totals');

    expect(rows).toEqual([{ request_count: 1 }]);
  });
});
