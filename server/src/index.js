import { createModelClients } from './clients/createModelClients.js';
import { parseProductionConfig, readEnvironment } from './config.js';
import { runEntryPoint, waitForShutdownSignal } from './lifecycle.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

await runEntryPoint(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const config = parseProductionConfig(readEnvironment());
  const server = await startServer({
    config,
    logger: createLogger(config.LOG_LEVEL),
    modelClients: createModelClients(config),
  });
  await shutdownSignal;
  await server.close();
});
