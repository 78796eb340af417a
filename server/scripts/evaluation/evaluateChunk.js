import { ApiError } from '../../src/errors.js';
import { generateItems } from '../../src/generation/generateItems.js';
import { checkQuizAnswer } from './checkQuizAnswer.js';
import { computeSum } from './statistics.js';

/**
 * @typedef {object} ChunkResult
 * @property {import('./readChunks.js').Chunk} chunk
 * @property {import('../../src/generation/parseItems.js').GeneratedItem[]} items
 * @property {boolean} [isNothingToLearn]
 * @property {string[]} invalidOutputReasons
 * @property {NonNullable<Awaited<ReturnType<typeof checkQuizAnswer>>>[]} quizChecks
 * @property {number} requestedItemCount Over the model calls that were answered.
 * @property {number} tokenCount
 * @property {number} latencyMs
 * @property {string} [failure] `timeout` or the message of an error.
 */

async function checkQuizzes({ chunk, items }, languageModel, timeoutMs) {
  const quizChecks = [];
  for (const quiz of items.filter((item) => item.type === 'quiz')) {
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      quizChecks.push(await checkQuizAnswer({ languageModel, text: chunk.text, quiz, signal }));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }
  return quizChecks.filter(Boolean);
}

/**
 * Generates the items of one chunk as `/generate` does, and records latency and token count. The
 * quiz checks that follow are not part of either.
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
    result.requestedItemCount += computeSum(arraySchemas.map((schema) => schema.minItems ?? 0));
    result.tokenCount += completion.tokenCount;
    return completion;
  }

  const { text, language } = chunk;
  const signal = AbortSignal.timeout(timeoutMs);
  const startTime = performance.now();
  let errorMessage;
  try {
    const request = { text, language, signal, allowTex: true, allowNothingToLearn: true };
    Object.assign(result, await generateItems({ ...request, languageModel: { completeJson } }));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    result.invalidOutputReasons = error.invalidOutputReasons ?? [];
    errorMessage = (error.cause ?? error).message;
  }
  const latencyMs = performance.now() - startTime;
  const failure = signal.aborted ? 'timeout' : errorMessage;
  const quizChecks = await checkQuizzes(result, languageModel, timeoutMs);
  return { ...result, latencyMs, failure, quizChecks };
}
