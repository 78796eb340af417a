import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createTemporarySchema } from '../../dev/createTemporarySchema.js';
import { DEVELOPMENT_SETTINGS } from '../../dev/developmentSettings.js';
import { SETTING_NAMES } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrations.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/**
 * Spawns the entry point of `npm start` with no other settings than `settings`.
 *
 * @param {Record<string, string | number>} settings
 * @returns {{
 *   child: import('node:child_process').ChildProcess,
 *   exit: Promise<{ exitCode: number, output: string }>,
 * }} `output` is all of standard output and standard error.
 */
export function spawnEntryPoint(settings) {
  // An empty value keeps a developer's server/.env from supplying the setting.
  const emptySettings = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, ...emptySettings, ...settings },
  });
  const chunks = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output: Buffer.concat(chunks).toString(),
  }));
  return { child, exit };
}

/**
 * Starts the production server in a child process, on a free port and a schema of its own. `stop`
 * sends SIGTERM and resolves with the exit; `close` also drops the schema.
 *
 * @param {Record<string, string | number>} settings Must include the model addresses.
 */
export async function spawnProductionServer(settings) {
  const { databaseUrl, pool, drop } = await createTemporarySchema();
  await migrateDatabase(databaseUrl);
  const { child, exit } = spawnEntryPoint({
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: databaseUrl,
    PORT: 0,
    VISION_MODEL: 'vision-model',
    ...settings,
  });

  const [firstLogLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(() => []),
  ]);
  if (!firstLogLine) {
    await drop();
    throw new Error(`The server exited before listening: ${(await exit).output}`);
  }

  function stop() {
    child.kill('SIGTERM');
    return exit;
  }

  const url = `http://127.0.0.1:${JSON.parse(firstLogLine).port}`;
  return { url, pool, stop, close: () => stop().then(drop) };
}
