import { createApp } from './app.js';
import { startHttpServer } from './startHttpServer.js';
import { startServices } from './startServices.js';

/**
 * Starts one server instance on a migrated database.
 *
 * @param {object} dependencies
 * @param {import('./config.js').Config} dependencies.config
 * @param {import('pino').Logger} dependencies.logger
 * @param {import('./clients/createModelClients.js').ModelClients} dependencies.modelClients
 * @param {import('express').RequestHandler[]} [dependencies.extraMiddleware] Runs before the routes.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>} `close` drains open requests.
 */
export async function startServer({ config, logger, modelClients, extraMiddleware = [] }) {
  const services = await startServices({ config, logger, modelClients });
  const app = createApp({ config, logger, services, extraMiddleware });
  const httpServer = await startHttpServer(app, config).catch(async (error) => {
    await services.close();
    throw error;
  });
  logger.info({ port: httpServer.port }, 'server listening');

  return {
    url: httpServer.url,
    async close() {
      logger.info('server draining');
      services.taskScheduler.endPolls();
      await httpServer.drain();
      await services.close();
    },
  };
}
