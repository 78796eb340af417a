import { createModelClients } from '../src/clients/createModelClients.js';
import { parseConfig, readEnvironment } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { runEntryPoint, waitForShutdownSignal } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { allowBrowserOrigins } from './allowBrowserOrigins.js';
import { createFakeLanguageModel } from './createFakeLanguageModel.js';
import { createFakeSpeechRecognizer } from './createFakeSpeechRecognizer.js';
import { DEVELOPMENT_SETTINGS } from './developmentSettings.js';

// Every interface, so that a phone on the same network can connect.
const DEFAULT_HOST = '0.0.0.0';

await runEntryPoint(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const config = parseConfig({ ...DEVELOPMENT_SETTINGS, HOST: DEFAULT_HOST, ...readEnvironment() });
  await migrateDatabase(config.DATABASE_URL);

  const modelClients = createModelClients(config);
  if (!modelClients.languageModel) {
    console.log('LLM_BASE_URL is not set: a fake language model writes fill-in-the-blank items.');
    modelClients.languageModel = createFakeLanguageModel();
  }
  if (!modelClients.speechRecognizer) {
    console.log('SPEECH_BASE_URL is not set: a fake recognizer returns a sample transcript.');
    modelClients.speechRecognizer = createFakeSpeechRecognizer();
  }

  const server = await startServer({
    config,
    logger: createLogger(config.LOG_LEVEL),
    modelClients,
    extraMiddleware: [allowBrowserOrigins],
  });
  await shutdownSignal;
  await server.close();
});
