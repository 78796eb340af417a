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

function isConnectionRefused(error) {
  return (
    error instanceof Error && (error.code === 'ECONNREFUSED' || isConnectionRefused(error.cause))
  );
}

/**
 * Creates the function that awaits one model server's responses and validates them. whisper.cpp
 * can report an error as `{"error": "..."}` with a success status.
 *
 * @param {string} serverName Names the server in an error.
 * @returns {<T>(pendingResponse: Promise<unknown>, responseSchema: import('zod').ZodType<T>) =>
 *   Promise<T>} Throws `server_busy`, `payload_too_large` or `model_unavailable`.
 */
export function createResponseReader(serverName) {
  let hasResponded = false;

  return async function readResponse(pendingResponse, responseSchema) {
    try {
      const response = responseSchema.parse(await pendingResponse);
      hasResponded = true;
      return response;
    } catch (cause) {
      // Before the first response, a refused connection more likely means a wrong address.
      if (hasResponded && isConnectionRefused(cause)) {
        throw new ApiError('server_busy', `the ${serverName} is restarting`, { cause });
      }
      throw convertModelError(cause, serverName);
    }
  };
}
