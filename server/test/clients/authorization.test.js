import { afterEach, expect, test, vi } from 'vitest';
import { postOral } from '../support/requests.js';
import { startServers } from '../support/startServers.js';

afterEach(() => vi.unstubAllEnvs());

test('sends each model server its own key and model name', async () => {
  const { server, chat, speech } = await startServers({
    LLM_API_KEY: 'language-key',
    SPEECH_API_KEY: 'speech-key',
  });

  await postOral(server);

  const getCredentials = ({ headers, body }) => [headers.authorization, body.model];
  expect(getCredentials(chat.requests[0])).toEqual(['Bearer language-key', 'language-model']);
  expect(getCredentials(speech.requests[0])).toEqual(['Bearer speech-key', 'speech-model']);
});

test('sends no key when none is configured, even if OPENAI_API_KEY is set', async () => {
  vi.stubEnv('OPENAI_API_KEY', 'unrelated-key');
  const { server, chat, speech } = await startServers();

  await postOral(server);

  expect(chat.requests[0].headers).not.toHaveProperty('authorization');
  expect(speech.requests[0].headers).not.toHaveProperty('authorization');
});
