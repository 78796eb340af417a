import express from 'express';
import helmet from 'helmet';
import { LIMITS } from './contract.js';
import { ApiError } from './errors.js';
import { attachCloseSignal, createResponseTimeout } from './middleware/cancellation.js';
import { sendProblem } from './middleware/problemResponse.js';
import { createJsonBody, createMultipartBody } from './middleware/requestBody.js';
import { createRequestCounter, createRequestLogger } from './middleware/requestReporting.js';
import { attachTaskRunner } from './middleware/taskRunner.js';
import { createUploadLimiter } from './middleware/uploadLimit.js';
import { createDocumentHandler } from './routes/document.js';
import { createGenerateHandler } from './routes/generate.js';
import { createHealthHandler } from './routes/health.js';
import { createOcrHandler } from './routes/ocr.js';
import { createOralHandler } from './routes/oral.js';
import { createPdfHandler } from './routes/pdf.js';
import { createQueueHandler } from './routes/queue.js';

const MAX_QUEUE_BODY_BYTES = 1024;

function rejectMethodsExcept(allowedMethod) {
  return (request, response) => {
    response.set('Allow', allowedMethod);
    throw new ApiError('method_not_allowed', `method must be ${allowedMethod}`);
  };
}

function rejectUnknownPath() {
  throw new ApiError('not_found', 'path is not an endpoint of this API');
}

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function queueAsDocument(handler) {
  return (request, response) =>
    response.locals.runQueued('document', () => handler(request, response));
}

/**
 * Creates the Express application.
 *
 * @param {object} dependencies
 * @param {import('./config.js').Config} dependencies.config
 * @param {import('pino').Logger} dependencies.logger
 * @param {import('./startServices.js').Services} dependencies.services
 * @param {import('express').RequestHandler[]} dependencies.extraMiddleware Runs before the routes.
 * @returns {import('express').Express}
 */
export function createApp({ config, logger, services, extraMiddleware }) {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  // A route must match only the paths that the request validator recognizes.
  app.set('case sensitive routing', true);
  app.set('strict routing', true);

  app.use(...extraMiddleware, attachCloseSignal, createRequestLogger(logger));
  app.use(helmet(), disableCaching);

  app.route('/health').get(createHealthHandler(services)).all(rejectMethodsExcept('GET'));

  const limitUpload = createUploadLimiter(config.UPLOAD_MEMORY_MB * 1024 * 1024);
  const jsonBody = createJsonBody(LIMITS.maxJsonBodyBytes);
  const fileBody = createMultipartBody('file', LIMITS.maxPdfBytes);
  const audioBody = createMultipartBody('audio', LIMITS.maxAudioBytes);

  async function limitRate(request, response, next) {
    await services.rateLimiter.consumeRequest(request.ip);
    next();
  }

  function addEndpoint(path, body, handler) {
    app
      .route(path)
      .post(
        limitRate,
        createRequestCounter(services.dailyTotals, path),
        limitUpload(body.maxBytes),
        body.middleware,
        createResponseTimeout(config.RESPONSE_TIMEOUT_MS),
        attachTaskRunner(services.taskScheduler),
        handler,
      )
      .all(rejectMethodsExcept('POST'));
  }

  addEndpoint('/generate', jsonBody, createGenerateHandler(services));
  addEndpoint('/pdf', fileBody, queueAsDocument(createPdfHandler(services)));
  addEndpoint('/document', fileBody, queueAsDocument(createDocumentHandler(services)));
  addEndpoint('/ocr', jsonBody, createOcrHandler(services));
  addEndpoint('/oral', audioBody, createOralHandler(services));
  addEndpoint('/queue', createJsonBody(MAX_QUEUE_BODY_BYTES), createQueueHandler(services));

  app.use(rejectUnknownPath, sendProblem);
  return app;
}
