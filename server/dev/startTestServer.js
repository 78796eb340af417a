// Serves the API with fake models on a temporary schema, for browser tests and benchmarks.
import { runEntryPoint, waitForShutdownSignal } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { allowBrowserOrigins } from './allowBrowserOrigins.js';
import { createFakeLanguageModel } from './createFakeLanguageModel.js';
import { startIsolatedServer } from './startIsolatedServer.js';

await runEntryPoint(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const { PORT, LLM_CONCURRENCY, OCR_DATA_DIRECTORY, FAKE_MODEL_LATENCY_MS = 0 } = process.env;
  const server = await startIsolatedServer({
    settings: { PORT, LLM_CONCURRENCY, OCR_DATA_DIRECTORY },
    fakeLanguageModel: createFakeLanguageModel({ latencyMs: Number(FAKE_MODEL_LATENCY_MS) }),
    logger: createLogger('error'),
    extraMiddleware: [allowBrowserOrigins],
  });
  await shutdownSignal;
  await server.close();
});
