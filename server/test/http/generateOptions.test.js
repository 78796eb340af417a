import { expect, onTestFinished, test } from 'vitest';
import { startIsolatedServer } from '../../dev/startIsolatedServer.js';
import { createLogger } from '../../src/logger.js';
import { expectProblem, expectToMatchContract } from '../support/assertions.js';
import { postGenerate } from '../support/requests.js';
import {
  COURSE_TEXT,
  createGenerationOutput,
  createModelCard,
  SENTENCES,
} from '../support/samples.js';
import { replyWithOutput } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

const REFERENCES_OUTPUT = createGenerationOutput({ excerptKind: 'references' });

test('gives every one of focusRanges an item, in the types of itemCounts', async () => {
  const server = await startIsolatedServer();
  onTestFinished(server.close);
  const focusRanges = SENTENCES.slice(1).map((sentence) => {
    const start = COURSE_TEXT.indexOf(sentence);
    return { start, end: start + sentence.length };
  });

  const { body } = await postGenerate(server, { focusRanges, itemCounts: { quiz: 1, oral: 1 } });

  expect(body.items).toMatchObject([
    { type: 'quiz', sourceQuote: SENTENCES[2] },
    { type: 'oral', sourceQuote: SENTENCES[1] },
  ]);
});

test('with allowNothingToLearn, returns no items for a list of references', async () => {
  const { server, chat } = await startServers();
  chat.enqueueReplies(replyWithOutput(REFERENCES_OUTPUT));

  const { body } = await postGenerate(server, { allowNothingToLearn: true });

  expectToMatchContract(body, 'GenerateResponse');
  expect(body).toEqual({ items: [], isNothingToLearn: true });
  expect(chat.requests).toHaveLength(1);
});

test('without allowNothingToLearn, returns items for a list of references', async () => {
  const { server, chat } = await startServers();
  chat.enqueueReplies(replyWithOutput(REFERENCES_OUTPUT));

  expect((await postGenerate(server)).body.items).toHaveLength(5);
});

test('returns TeX unchanged', async () => {
  const { server, chat } = await startServers();
  const answer = String.raw`\(\frac{\nu}{\beta} \neq \ce{H2O}\)`;
  chat.enqueueReplies(replyWithOutput({ flashcard: [createModelCard({ answer })] }));

  const { body } = await postGenerate(server, { allowTex: true, itemCounts: { flashcard: 1 } });

  expect(body.items).toMatchObject([{ answer }]);
});

test.each([
  { itemCounts: {} },
  { itemCounts: { quiz: 10, flashcard: 3 } },
  { focusRanges: [{ start: 5, end: 5 }] },
  { focusRanges: [{ start: 0, end: COURSE_TEXT.length + 1 }] },
])('refuses %j', async (fields) => {
  const { server } = await startServers();

  expectProblem(await postGenerate(server, fields), 400, 'invalid_request');
});

test('logs why each attempt was invalid', async () => {
  const entries = [];
  const logger = createLogger('info', { write: (line) => entries.push(JSON.parse(line)) });
  const { server, chat } = await startServers({}, logger);
  chat.enqueueReplies(
    replyWithOutput('No JSON'),
    replyWithOutput({ oral: [createModelCard({ answer: '2 \times 3' })] }),
  );

  await postGenerate(server, { itemCounts: { oral: 1 } });

  await expect
    .poll(() => entries.at(-1).invalidOutputReasons)
    .toEqual(['malformed_json', 'oral: answer: control_character']);
});
