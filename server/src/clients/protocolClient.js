import OpenAI from 'openai';
import { ApiError } from '../errors.js';

/** @typedef {{ baseUrl: string, model: string, apiKey?: string }} ModelServerSettings */

/**
 * Creates a client for the protocol that llama.cpp, Ollama, vLLM and whisper.cpp serve.
 *
 * @param {ModelServerSettings} settings
 * @returns {OpenAI}
 */
export function createProtocolClient({ baseUrl, apiKey }) {
  return new OpenAI({
    baseURL: baseUrl,
    // The constructor requires a key. A null header keeps the placeholder from being sent.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    // These three would otherwise come from OPENAI_* variables; debug logs include request bodies.
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });
}

/**
 * Awaits a model server's response and validates it with `responseSchema`. whisper.cpp can report
 * an error as `{"error": "..."}` with a success status.
 *
 * @template T
 * @param {Promise<unknown>} pendingResponse
 * @param {import('zod').ZodType<T>} responseSchema
 * @param {string} serverName Names the server in the error.
 * @returns {Promise<T>}
 * @throws {ApiError} `model_unavailable`.
 */
export async function readModelResponse(pendingResponse, responseSchema, serverName) {
  try {
    return responseSchema.parse(await pendingResponse);
  } catch (cause) {
    throw new ApiError('model_unavailable', `the ${serverName} failed or timed out`, { cause });
  }
}
