import { ApiError } from '../../src/errors.js';
import { generateItems } from '../../src/generation/generateItems.js';
import { computeSum } from './statistics.js';

/**
 * @typedef {object} ChunkResult
 * @property {import('./readChunks.js').Chunk} chunk
 * @property {import('../../src/generation/itemSchemas.js').GeneratedItem[]} items
 * @property {number} requestedItemCount Over the model calls that were answered.
 * @property {number} tokenCount
 * @property {number} latencyMs
 * @property {string} [failure] `timeout` or the message of an error.
 */

/**
 * Generates the items of one chunk as `/generate` does, and records latency and token count.
 *
 * @param {import('./readChunks.js').Chunk} chunk
 * @param {import('../../src/clients/createLanguageModelClient.js').LanguageModel} languageModel
 * @param {number} timeoutMs
 * @returns {Promise<ChunkResult>}
 */
export async function evaluateChunk(chunk, languageModel, timeoutMs) {
  const result = { chunk, items: [], requestedItemCount: 0, tokenCount: 0 };

  async function completeJson(completionRequest) {
    const completion = await languageModel.completeJson(completionRequest);
    const arraySchemas = Object.values(completionRequest.jsonSchema.properties);
    result.requestedItemCount += computeSum(arraySchemas.map((schema) => schema.minItems));
    result.tokenCount += completion.tokenCount;
    return completion;
  }

  const { text, language } = chunk;
  const signal = AbortSignal.timeout(timeoutMs);
  const startTime = performance.now();
  let errorMessage;
  try {
    result.items = await generateItems({ languageModel: { completeJson }, text, language, signal });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    errorMessage = (error.cause ?? error).message;
  }
  const latencyMs = performance.now() - startTime;
  return { ...result, latencyMs, failure: signal.aborted ? 'timeout' : errorMessage };
}
