import request from 'supertest';
import { expect, vi } from 'vitest';
import {
  postDocument,
  postGenerate,
  postOcr,
  postOral,
  postPdf,
  postQueue,
  sendInBackground,
} from '../support/requests.js';
import { createEncryptedPdf } from '../extraction/fixtures/createEncryptedPdf.js';
import { createHandwritingImage, createTextImage } from '../extraction/fixtures/imageFixtures.js';
import { createDocx, createParagraph } from '../extraction/fixtures/officeFixtures.js';
import { createPdf } from '../extraction/fixtures/pdfFixtures.js';
import { createEvaluationOutput, M4A_HEADER, SENTENCES } from '../support/samples.js';
import { leaveUnanswered, replyWithJson, replyWithOutput } from '../support/startModelServer.js';

// A word that OCR reads, and short enough to survive the excerpt in a JSON.parse error.
export const SENTINEL = 'aardvark';
export const CLIENT_ADDRESS = '203.0.113.77';

const TEXT = [`The ${SENTINEL} is a mammal that feeds on termites.`, ...SENTENCES].join('\n');
const GENERATE_FIELDS = {
  courseId: SENTINEL,
  chunkId: SENTINEL,
  courseTitle: SENTINEL,
  heading: SENTINEL,
  existingPrompts: [SENTINEL],
  text: TEXT,
};
const ORAL_FIELDS = {
  audio: Buffer.concat([M4A_HEADER, Buffer.from(TEXT)]),
  fileName: SENTINEL,
  prompt: TEXT,
  referenceAnswer: TEXT,
};

function addClientHeaders(pendingRequest) {
  return pendingRequest.set({
    'X-Forwarded-For': CLIENT_ADDRESS,
    'User-Agent': SENTINEL,
    'Queue-Client': SENTINEL,
    'Queue-Ticket': SENTINEL,
  });
}

async function expectSuccess(pendingRequest) {
  const response = await addClientHeaders(pendingRequest).expect(200);
  expect(response.text).toContain(SENTINEL);
}

async function expectError(code, pendingRequest) {
  expect((await addClientHeaders(pendingRequest)).body.code).toBe(code);
}

async function sendInvalidRequests(server) {
  const client = request(server.url);
  await expectError('not_found', client.get(`/${SENTINEL}`));
  await expectError('method_not_allowed', client.get(`/generate?${SENTINEL}`));
  await expectError('invalid_request', client.post('/generate').type('json').send(`[${SENTINEL}]`));
  await expectError('invalid_request', postGenerate(server).query({ [SENTINEL]: SENTINEL }));
  await expectError('invalid_request', client.post('/pdf').attach(SENTINEL, M4A_HEADER, SENTINEL));
  await expectError('payload_too_large', postGenerate(server, { text: TEXT.repeat(100) }));
}

async function sendGenerateRequests(server, { chat }) {
  const postText = () => postGenerate(server, GENERATE_FIELDS);
  await expectSuccess(postText());
  chat.enqueueReplies(replyWithJson({ error: { message: TEXT, code: SENTINEL } }, 400));
  await expectError('model_unavailable', postText());
  chat.enqueueReplies((response) => response.type('json').send(SENTINEL));
  await expectError('model_unavailable', postText());
  chat.enqueueReplies(replyWithOutput(TEXT), replyWithOutput(TEXT));
  await expectError('model_output_invalid', postText());
  const invalidItems = replyWithOutput({ quiz: [{ [SENTINEL]: TEXT, sentenceIndex: SENTINEL }] });
  chat.enqueueReplies(invalidItems, invalidItems);
  await expectError('model_output_invalid', postText());

  const previousCount = chat.requests.length;
  chat.enqueueReplies(leaveUnanswered);
  const { disconnect } = sendInBackground(addClientHeaders(postText()));
  await vi.waitUntil(() => chat.requests.length > previousCount, { timeout: 20_000 });
  disconnect();
}

/** Fills the only slot and its four waiting positions, so that the sixth request gets a ticket. */
async function sendQueueRequests(server, { chat }) {
  const previousCount = chat.requests.length;
  chat.enqueueReplies(leaveUnanswered);
  const responses = Array.from(
    { length: 6 },
    () => sendInBackground(addClientHeaders(postGenerate(server, GENERATE_FIELDS))).response,
  );
  const { ticket } = (await Promise.race(responses)).body;
  expect(ticket).not.toContain(SENTINEL);
  await vi.waitUntil(() => chat.requests.length > previousCount, { timeout: 20_000 });
  chat.requests.at(-1).response.destroy();
  await Promise.all(responses);

  expect((await addClientHeaders(postQueue(server, ticket))).body).toHaveProperty('nextTicket');
  expect((await addClientHeaders(postQueue(server, SENTINEL))).body).toEqual({ isReady: true });
}

async function sendDocumentRequests(server) {
  const postDocx = (body) => postDocument(server, createDocx(body), { fileName: SENTINEL });
  await expectSuccess(postDocx(createParagraph(TEXT)));
  await expectError('document_unreadable', postDocx(`<${SENTINEL}>`));
}

async function sendExtractionRequests(server, { chat }) {
  const pdfFields = { fileName: SENTINEL, password: SENTINEL };
  await expectSuccess(postPdf(server, await createPdf([TEXT]), pdfFields));
  await expectError('pdf_unreadable', postPdf(server, Buffer.from(TEXT), pdfFields));
  await expectError(
    'pdf_password_required',
    postPdf(server, await createEncryptedPdf([TEXT], 'secret'), pdfFields),
  );

  const image = await createTextImage(TEXT);
  await expectSuccess(postOcr(server, [image]));
  await expectError('image_unreadable', postOcr(server, [Buffer.from(TEXT)]));

  const handwritingImage = await createHandwritingImage();
  const postHandwritingImage = () => postOcr(server, [handwritingImage], { language: 'ja' });
  chat.enqueueReplies(replyWithOutput({ hasLegibleText: true, text: TEXT }));
  await expectSuccess(postHandwritingImage());
  chat.enqueueReplies(replyWithOutput({ hasLegibleText: false, text: TEXT }));
  await expectError('ocr_language_unsupported', postHandwritingImage());
}

async function sendOralRequests(server, { chat, speech }) {
  speech.enqueueReplies(replyWithJson({ text: TEXT }));
  chat.enqueueReplies(replyWithOutput(createEvaluationOutput({ modelExplanation: TEXT })));
  await expectSuccess(postOral(server, ORAL_FIELDS));
  const postTypedAnswer = () => postOral(server, { ...ORAL_FIELDS, audio: null, answerText: TEXT });
  await expectSuccess(postTypedAnswer());
  chat.enqueueReplies(replyWithOutput(createEvaluationOutput({ score: SENTINEL })));
  await expectError('model_output_invalid', postTypedAnswer());
  speech.enqueueReplies(replyWithJson({ error: TEXT }), replyWithJson({ text: `[${SENTINEL}]` }));
  await expectError('model_unavailable', postOral(server, ORAL_FIELDS));
  await expectError('no_speech', postOral(server, ORAL_FIELDS));
}

async function sendRequestsPastLimits(server) {
  await server.pool.query('UPDATE daily_totals SET token_count = 1e9');
  await expectError('token_budget_exhausted', postOral(server, ORAL_FIELDS));
  await server.pool.query('ALTER TABLE daily_totals RENAME TO unavailable_totals');
  await expectError('server_busy', postOral(server, ORAL_FIELDS));
  await server.pool.query('UPDATE rate_limit_counters SET points = 1e6');
  await expectError('rate_limited', postGenerate(server, { text: TEXT }));
}

/**
 * Sends `SENTINEL` from `CLIENT_ADDRESS` through every endpoint and error path, and checks that
 * each request took the intended path.
 *
 * @param {{ url: string, pool: import('pg').Pool }} server With `LLM_CONCURRENCY` 1.
 * @param {Awaited<ReturnType<import('../support/startModelServer.js').startModelServer>>} models
 * @returns {Promise<void>}
 */
export async function sendSentinelRequests(server, models) {
  await sendInvalidRequests(server);
  // The client's counter must outlive the remaining requests, however long they take.
  await server.pool.query('UPDATE rate_limit_counters SET expire = expire + 3600000');
  await sendGenerateRequests(server, models);
  await sendQueueRequests(server, models);
  await sendDocumentRequests(server);
  await sendExtractionRequests(server, models);
  await sendOralRequests(server, models);
  await sendRequestsPastLimits(server);
}
