import { once } from 'node:events';
import express from 'express';
import multer from 'multer';
import { createEvaluationOutput, createGenerationOutput } from './samples.js';

export const TOKENS_PER_COMPLETION = 100;
export const TRANSCRIPT = 'Mitochondria release energy.';

/** @typedef {(response: import('express').Response) => void} Reply */

/**
 * @param {object | string} output A string is sent as it is.
 * @param {object} [overrides] Replace properties of the completion.
 * @returns {Reply} A chat completion.
 */
export function replyWithOutput(output, overrides) {
  const content = typeof output === 'string' ? output : JSON.stringify(output);
  return replyWithJson({
    choices: [{ message: { role: 'assistant', content } }],
    usage: { total_tokens: TOKENS_PER_COMPLETION },
    ...overrides,
  });
}

/**
 * @param {object} body
 * @param {number} [status]
 * @returns {Reply}
 */
export function replyWithJson(body, status = 200) {
  return (response) => response.status(status).json(body);
}

/**
 * Leaves the request open. A test can answer later through the recorded `response`.
 *
 * @type {Reply}
 */
export function leaveUnanswered() {}

function createEndpoint(getDefaultReply) {
  const requests = [];
  const replies = [];
  function handleRequest({ headers, body, file }, response) {
    requests.push({ headers, body, file, response });
    const reply = replies.shift() ?? getDefaultReply(body);
    reply(response);
  }
  return {
    requests,
    handleRequest,
    enqueueReplies: (...newReplies) => replies.push(...newReplies),
  };
}

function getDefaultChatReply(body) {
  const isGeneration = body.response_format.json_schema.name === 'study_items';
  return replyWithOutput(isGeneration ? createGenerationOutput() : createEvaluationOutput());
}

/**
 * Starts a loopback server that speaks the model protocol. `chat` and `speech` record their
 * requests, and send their enqueued replies in order, then valid ones.
 *
 * @param {(body: object) => Reply} [getChatReply] Replaces the valid replies of `chat`.
 */
export async function startModelServer(getChatReply = getDefaultChatReply) {
  const chat = createEndpoint(getChatReply);
  const speech = createEndpoint(() => replyWithJson({ text: ` ${TRANSCRIPT}\n` }));
  const server = express()
    .post('/v1/chat/completions', express.json({ limit: '10mb' }), chat.handleRequest)
    .post('/v1/audio/transcriptions', multer().single('file'), speech.handleRequest)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return {
    chat,
    speech,
    settings: {
      LLM_BASE_URL: baseUrl,
      LLM_MODEL: 'language-model',
      SPEECH_BASE_URL: baseUrl,
      SPEECH_MODEL: 'speech-model',
    },
    close: () => server.close().closeAllConnections(),
  };
}
