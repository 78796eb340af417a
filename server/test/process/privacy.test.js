import { watch } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { spawnProductionServer } from '../support/spawnProductionServer.js';
import { startModelServer } from '../support/startModelServer.js';
import { CLIENT_ADDRESS, sendSentinelRequests, SENTINEL } from './sendSentinelRequests.js';

const TICKET_PREFIX = 'generation.1';
const PRIVATE_VALUES = [SENTINEL, CLIENT_ADDRESS, '127.0.0.1', TICKET_PREFIX];

const temporaryFileNames = [];
let processOutput;
let databaseContent;

async function dumpSchema(pool) {
  const { rows } = await pool.query(
    "SELECT schema_to_xml(current_schema(), true, false, '') AS xml",
  );
  return rows[0].xml;
}

beforeAll(async () => {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'unlatch-privacy-'));
  // A watcher also sees a file that is deleted before the test ends.
  const watcher = watch(temporaryDirectory, (event, fileName) => temporaryFileNames.push(fileName));
  const models = await startModelServer();
  const server = await spawnProductionServer({
    ...models.settings,
    LLM_CONCURRENCY: '1',
    TRUST_PROXY: 'loopback',
    TMPDIR: temporaryDirectory,
    OPENAI_LOG: 'debug',
  });
  try {
    await sendSentinelRequests(server, models);
    processOutput = (await server.stop()).output;
    databaseContent = await dumpSchema(server.pool);
  } finally {
    models.close();
    await server.close();
    watcher.close();
    await rm(temporaryDirectory, { recursive: true });
  }
});

test.each(PRIVATE_VALUES)('the log does not contain %s', (value) => {
  expect(processOutput).toContain('"code":"model_unavailable"');
  expect(processOutput).not.toContain(value);
});

test.each(PRIVATE_VALUES)('the database does not contain %s', (value) => {
  expect(databaseContent).toContain('<key>');
  expect(databaseContent).not.toContain(value);
});

test('no file is created in the temporary directory', () => {
  expect(temporaryFileNames).toEqual([]);
});
