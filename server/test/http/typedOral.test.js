import { expect, test } from 'vitest';
import { expectProblem, expectToMatchContract } from '../support/assertions.js';
import { postOral } from '../support/requests.js';
import { startServers } from '../support/startServers.js';

const TYPED_ANSWER = { audio: null, answerText: ' They release énergie.\r\nFrom glucose. ' };

test('grades answerText without the speech recognizer', async () => {
  const { server, speech } = await startServers();

  const { body } = await postOral(server, TYPED_ANSWER).expect(200);

  expectToMatchContract(body, 'OralResponse');
  expect(body.transcript).toBe('They release énergie.\nFrom glucose.');
  expect(speech.requests).toHaveLength(0);
});

test('tells the model that the answer was typed', async () => {
  const { server, chat } = await startServers();

  await postOral(server, TYPED_ANSWER);

  expect(chat.requests[0].body.messages[0].content).toContain('This student typed');
});

test('accepts 8,000 characters of three bytes each', async () => {
  const { server } = await startServers();

  const response = await postOral(server, { audio: null, answerText: '細'.repeat(8000) });

  expect(response.status).toBe(200);
});

test.each([
  ['both audio and answerText', { answerText: 'Energy.' }],
  ['neither audio nor answerText', { audio: null }],
  ['a blank answerText', { audio: null, answerText: ' ' }],
])('refuses %s', async (description, fields) => {
  const { server } = await startServers();

  expectProblem(await postOral(server, fields), 400, 'invalid_request');
});

test('refuses audio in a language that Whisper lacks', async () => {
  const { server, speech } = await startServers();

  expectProblem(await postOral(server, { language: 'zu-ZA' }), 422, 'speech_language_unsupported');
  expect(speech.requests).toHaveLength(0);
});

test('grades answerText in a language that Whisper lacks', async () => {
  const { server } = await startServers();

  expect((await postOral(server, { ...TYPED_ANSWER, language: 'zu' })).status).toBe(200);
});
