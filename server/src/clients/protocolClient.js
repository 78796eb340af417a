import OpenAI from 'openai';
import { ApiError } from '../errors.js';

// llama.cpp and whisper.cpp answer 503 while they load, and Ollama when its queue is full.
const BUSY_STATUSES = [429, 503];
// The protocol has no code for this: llama.cpp says "context size", and vLLM "context length".
const CONTEXT_OVERFLOW_PATTERN = /context (?:size|length)/i;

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

function convertModelError(cause, serverName) {
  if (BUSY_STATUSES.includes(cause.status)) {
    return new ApiError('server_busy', `the ${serverName} is loading or overloaded`, { cause });
  }
  if (cause.status === 400 && CONTEXT_OVERFLOW_PATTERN.test(cause.message)) {
    const detail = `the input exceeds the context of the ${serverName}`;
    return new ApiError('payload_too_large', detail, { cause });
  }
  return new ApiError('model_unavailable', `the ${serverName} failed or timed out`, { cause });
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
 * @throws {ApiError} `server_busy`, `payload_too_large` or `model_unavailable`.
 */
export async function readModelResponse(pendingResponse, responseSchema, serverName) {
  try {
    return responseSchema.parse(await pendingResponse);
  } catch (cause) {
    throw convertModelError(cause, serverName);
  }
}
