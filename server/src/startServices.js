import { transcribeImage } from './clients/transcribeImage.js';
import { connectDatabase } from './database/connectDatabase.js';
import { createDailyTotals } from './database/createDailyTotals.js';
import { assertMigrated } from './database/migrations.js';
import {
  createExtractionService,
  DEFAULT_WORKER_COUNT,
} from './extraction/createExtractionService.js';
import { createRateLimiter } from './limits/createRateLimiter.js';
import { createTokenBudget } from './limits/createTokenBudget.js';
import { createTaskScheduler } from './queue/createTaskScheduler.js';

const DATABASE_TIMEOUT_MS = 5000;
const MAINTENANCE_INTERVAL_MS = 1000;

/** @typedef {Awaited<ReturnType<typeof startServices>>} Services */

/** Runs `task` periodically, never twice at once. The returned function stops it. */
function startPeriodicTask(task, intervalMs) {
  let currentRun;
  const timer = setInterval(() => {
    currentRun ??= task().finally(() => {
      currentRun = undefined;
    });
  }, intervalMs);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}

function createVisionReader(visionModel, tokenBudget) {
  const meteredModel = tokenBudget.meterModel(visionModel, '/ocr');
  return (image) => transcribeImage({ ...image, visionModel: meteredModel });
}

/**
 * Connects to PostgreSQL and creates everything that the routes depend on.
 *
 * @param {object} dependencies
 * @param {import('./config.js').Config} dependencies.config
 * @param {import('pino').Logger} dependencies.logger
 * @param {import('./clients/createModelClients.js').ModelClients} dependencies.modelClients
 * @throws {import('./errors.js').StartupError} If the database is unreachable or not migrated.
 */
export async function startServices({ config, logger, modelClients }) {
  const pool = await connectDatabase(config.DATABASE_URL, { timeoutMs: DATABASE_TIMEOUT_MS });
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection failed'));
  await assertMigrated(pool).catch(async (error) => {
    await pool.end();
    throw error;
  });

  const { languageModel, speechRecognizer, visionModel } = modelClients;
  const dailyTotals = createDailyTotals({ pool, logger });
  const tokenBudget = createTokenBudget({
    dailyTotals,
    tokenLimit: config.DAILY_TOKEN_BUDGET,
    oralPercent: config.ORAL_BUDGET_PERCENT,
  });
  const taskScheduler = createTaskScheduler({
    secret: config.RATE_LIMIT_SECRET,
    slotCounts: {
      languageModel: config.LLM_CONCURRENCY,
      speech: config.SPEECH_CONCURRENCY,
      ocr: DEFAULT_WORKER_COUNT,
      document: DEFAULT_WORKER_COUNT,
    },
  });
  const rateLimiter = createRateLimiter({
    pool,
    secret: config.RATE_LIMIT_SECRET,
    requestsPerMinute: config.RATE_LIMIT_PER_MINUTE,
  });
  const extraction = createExtractionService({
    ocrDataDirectory: config.OCR_DATA_DIRECTORY,
    readImageWithVisionModel: visionModel && createVisionReader(visionModel, tokenBudget),
  });
  const stopMaintenance = startPeriodicTask(
    () => Promise.all([dailyTotals.flushCounts(), rateLimiter.deleteExpiredCounters()]),
    MAINTENANCE_INTERVAL_MS,
  );

  return {
    pool,
    dailyTotals,
    tokenBudget,
    rateLimiter,
    extraction,
    languageModel,
    speechRecognizer,
    taskScheduler,
    async close() {
      await Promise.all([stopMaintenance(), extraction.close()]);
      await dailyTotals.flushCounts();
      await pool.end();
    },
  };
}
