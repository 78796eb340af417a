import { createModelClients } from '../src/clients/createModelClients.js';
import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { createFakeLanguageModel } from './createFakeLanguageModel.js';
import { createFakeSpeechRecognizer } from './createFakeSpeechRecognizer.js';
import { createTemporarySchema } from './createTemporarySchema.js';
import { DEVELOPMENT_SETTINGS } from './developmentSettings.js';

/**
 * Starts the real server on a free loopback port and a schema of its own. Of the environment it
 * reads only `DATABASE_URL`. A model without an address in `settings` is a fake.
 *
 * @param {object} [options]
 * @param {Record<string, string | number | undefined>} [options.settings] As in .env.example.
 * @param {ReturnType<typeof createFakeLanguageModel>} [options.fakeLanguageModel]
 * @param {import('pino').Logger} [options.logger] Silent by default.
 * @param {import('express').RequestHandler[]} [options.extraMiddleware]
 * @returns {Promise<{
 *   url: string,
 *   databaseUrl: string,
 *   pool: import('pg').Pool,
 *   close: () => Promise<void>,
 * }>} `close` drains the server and drops the schema.
 */
export async function startIsolatedServer({
  settings,
  fakeLanguageModel = createFakeLanguageModel(),
  logger = createLogger('silent'),
  extraMiddleware,
} = {}) {
  const { databaseUrl, pool, drop } = await createTemporarySchema();
  try {
    await migrateDatabase(databaseUrl);
    const config = parseConfig({
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: databaseUrl,
      PORT: 0,
      ...settings,
    });
    const modelClients = createModelClients(config);
    modelClients.languageModel ??= fakeLanguageModel;
    modelClients.speechRecognizer ??= createFakeSpeechRecognizer();

    const server = await startServer({ config, logger, modelClients, extraMiddleware });
    return { url: server.url, databaseUrl, pool, close: () => server.close().finally(drop) };
  } catch (error) {
    await drop();
    throw error;
  }
}
