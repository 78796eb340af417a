import { onTestFinished } from 'vitest';
import { startIsolatedServer } from '../../dev/startIsolatedServer.js';
import { startModelServer } from './startModelServer.js';

/**
 * Starts the server, with its production model clients, and a model server for the current test.
 *
 * @param {Record<string, string | number>} [settings]
 * @param {import('pino').Logger} [logger]
 */
export async function startServers(settings, logger) {
  const models = await startModelServer();
  const server = await startIsolatedServer({
    settings: { ...models.settings, ...settings },
    logger,
  });
  onTestFinished(async () => {
    models.close();
    await server.close();
  });
  return { server, chat: models.chat, speech: models.speech, stopModels: models.close };
}
