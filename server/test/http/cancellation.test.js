import { connect } from 'node:net';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { expectProblem } from '../support/assertions.js';
import { postGenerate, postOcr, postOral, sendInBackground } from '../support/requests.js';
import { COURSE_TEXT, createBlankImage } from '../support/samples.js';
import { leaveUnanswered, replyWithJson, TRANSCRIPT } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

describe('RESPONSE_TIMEOUT_MS', () => {
  const RESPONSE_TIMEOUT_MS = 1000;

  async function startServersWithFakeTimers() {
    const servers = await startServers({ RESPONSE_TIMEOUT_MS });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    return servers;
  }

  function delayReply(delayMs, reply) {
    return (response) => {
      vi.advanceTimersByTime(delayMs);
      reply(response);
    };
  }

  test.each([
    ['generation', postGenerate, 'chat'],
    ['transcription', postOral, 'speech'],
    ['grading', postOral, 'chat'],
  ])('ends %s that hangs with model_unavailable', async (description, postRequest, endpoint) => {
    const servers = await startServersWithFakeTimers();
    servers[endpoint].enqueueReplies(delayReply(RESPONSE_TIMEOUT_MS, leaveUnanswered));

    const response = await postRequest(servers.server);

    expectProblem(response, 502, 'model_unavailable');
    expect(response.body.isTimeout).toBe(true);
  });

  test('ends a completion that hangs in the middle of its body', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => fetchSpy.mockRestore());
    const { server, chat } = await startServersWithFakeTimers();
    chat.enqueueReplies(async (response) => {
      response.type('json').write('{"choices":');
      // fetch resolves once the headers have arrived.
      await fetchSpy.mock.results.at(-1).value;
      vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
    });

    expectProblem(await postGenerate(server), 502, 'model_unavailable');
  });

  test('ends slow OCR as a timeout, which a client does not resend as it does a refusal', async () => {
    const { server } = await startServers({ RESPONSE_TIMEOUT_MS: 1 });

    const response = await postOcr(server, [await createBlankImage()]);

    expectProblem(response, 500, 'internal_error');
    expect(response.body.isTimeout).toBe(true);
  });

  test('covers transcription and grading together', async () => {
    const { server, chat, speech } = await startServersWithFakeTimers();
    speech.enqueueReplies(delayReply(RESPONSE_TIMEOUT_MS / 2, replyWithJson({ text: TRANSCRIPT })));
    chat.enqueueReplies(delayReply(RESPONSE_TIMEOUT_MS / 2, leaveUnanswered));

    expectProblem(await postOral(server), 502, 'model_unavailable');
  });
});

describe('a client that disconnects', () => {
  async function disconnectDuringModelCall(pendingRequest, endpoint) {
    endpoint.enqueueReplies(leaveUnanswered);
    const { disconnect } = sendInBackground(pendingRequest);
    await expect.poll(() => endpoint.requests.length).toBe(1);
    disconnect();
  }

  test.each([
    ['generation', postGenerate, 'chat'],
    ['transcription', postOral, 'speech'],
  ])('cancels %s', async (description, postRequest, endpoint) => {
    const servers = await startServers();

    await disconnectDuringModelCall(postRequest(servers.server), servers[endpoint]);

    await expect.poll(() => servers[endpoint].requests[0].response.closed).toBe(true);
  });

  test('frees the model slot', async () => {
    const { server, chat } = await startServers({ LLM_CONCURRENCY: 1 });

    await disconnectDuringModelCall(postGenerate(server), chat);

    await expect.poll(async () => (await postGenerate(server)).status).toBe(200);
  });

  test('cancels a pipelined request too', async () => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(leaveUnanswered, leaveUnanswered);
    const body = JSON.stringify({ courseId: 'a', chunkId: 'b', language: 'en', text: COURSE_TEXT });
    const message = [
      'POST /generate HTTP/1.1',
      'Host: localhost',
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
      '',
      body,
    ].join('\r\n');
    const { hostname, port } = new URL(server.url);
    const socket = connect(port, hostname);
    socket.write(message.repeat(2));
    await expect.poll(() => chat.requests.length).toBe(2);

    socket.destroy();

    await expect.poll(() => chat.requests.every(({ response }) => response.closed)).toBe(true);
  });
});
