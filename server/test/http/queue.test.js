import { expect, test } from 'vitest';
import { expectProblem, expectToMatchContract } from '../support/assertions.js';
import { postGenerate, postOral, postQueue, sendInBackground } from '../support/requests.js';
import { createGenerationOutput } from '../support/samples.js';
import { leaveUnanswered, replyWithOutput } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

/** Fills the only slot and the four waiting positions, and returns the next request's refusal. */
async function startFullServers() {
  const { server, chat } = await startServers({ LLM_CONCURRENCY: 1 });
  chat.enqueueReplies(leaveUnanswered);
  const responses = Array.from(
    { length: 6 },
    () => sendInBackground(postGenerate(server)).response,
  );
  const refusal = await Promise.race(responses);
  await expect.poll(() => chat.requests.length).toBe(1);
  const releaseSlot = () => replyWithOutput(createGenerationOutput())(chat.requests[0].response);
  return { server, chat, refusal, releaseSlot };
}

test('a refusal has a ticket and Retry-After', async () => {
  const { refusal } = await startFullServers();

  expectProblem(refusal, 429, 'server_busy');
  expect(refusal.body.ticket).toEqual(expect.any(String));
  expect(refusal.headers['retry-after']).toBe('2');
});

test('a refused request succeeds after its turn', async () => {
  const { server, refusal, releaseSlot } = await startFullServers();
  const poll = sendInBackground(postQueue(server, refusal.body.ticket));

  releaseSlot();
  const { body } = await poll.response;

  expectToMatchContract(body, 'QueueResponse');
  expect(body).toMatchObject({ isReady: true, nextTicket: expect.any(String) });
  expect((await postGenerate(server).set('Queue-Ticket', body.ticket)).status).toBe(200);
});

test('an oral answer is graded although generation fills the queue', async () => {
  const { server, releaseSlot } = await startFullServers();
  const oral = sendInBackground(postOral(server, { audio: null, answerText: 'They respire.' }));
  await postGenerate(server).expect(429);

  releaseSlot();

  expect((await oral.response).status).toBe(200);
});

test('an invalid ticket tells the client to send its request again', async () => {
  const { server } = await startServers();

  expect((await postQueue(server, 'expired')).body).toEqual({ isReady: true });
});

test('a request with an invalid ticket is served like one without', async () => {
  const { server } = await startServers();

  expect((await postGenerate(server).set('Queue-Ticket', 'expired')).status).toBe(200);
});
