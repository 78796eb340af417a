import { describe, expect, test } from 'vitest';
import { expectProblem, expectToMatchContract } from '../support/assertions.js';
import { postGenerate } from '../support/requests.js';
import { createGenerationOutput, createModelQuiz, SENTENCES } from '../support/samples.js';
import { replyWithJson, replyWithOutput } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

const INVALID_QUIZ = createModelQuiz({ prompt: 'Invalid?', misconceptions: ['A', 'B'] });
const ONE_INVALID_QUIZ = createGenerationOutput({ quiz: [createModelQuiz(), INVALID_QUIZ] });
const TRUNCATED_JSON = JSON.stringify(createGenerationOutput()).slice(0, 400);

describe('a valid request', () => {
  test('returns 2 quiz questions, 2 flashcards and 1 oral exercise', async () => {
    const { server } = await startServers();

    const { body } = await postGenerate(server).expect(200);

    expectToMatchContract(body, 'GenerateResponse');
    expect(body.items.map((item) => item.type).join()).toBe('quiz,quiz,flashcard,flashcard,oral');
  });

  test('makes one model call when every item is valid', async () => {
    const { server, chat } = await startServers();

    await postGenerate(server);

    expect(chat.requests).toHaveLength(1);
  });

  test('bounds sentenceIndex in the schema that it sends', async () => {
    const { server, chat } = await startServers();

    await postGenerate(server);

    const { schema } = chat.requests[0].body.response_format.json_schema;
    expect(schema.properties.quiz.items.properties.sentenceIndex).toEqual({
      type: 'integer',
      minimum: 0,
      maximum: SENTENCES.length - 1,
    });
  });

  test('asks for more items from a full chunk', async () => {
    const { server, chat } = await startServers();

    await postGenerate(server, { text: `${SENTENCES[0]} `.repeat(50) });

    expect(chat.requests[0].body.response_format.json_schema.schema.properties).toMatchObject({
      quiz: { minItems: 3 },
      flashcard: { minItems: 3 },
      oral: { minItems: 1 },
    });
  });

  test('asks for items in the language of the request', async () => {
    const { server, chat } = await startServers();

    await postGenerate(server, { language: 'fr' });

    expect(chat.requests[0].body.messages[0].content).toContain('explanation in French.');
  });
});

describe('invalid model output', () => {
  test('requests only the invalid item again', async () => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(replyWithOutput(ONE_INVALID_QUIZ));

    const { body } = await postGenerate(server).expect(200);

    expect(body.items).toHaveLength(5);
    expect(chat.requests[1].body.response_format.json_schema.schema.properties).toEqual({
      quiz: expect.objectContaining({ minItems: 1, maxItems: 1 }),
    });
  });

  test('drops an item that is invalid twice', async () => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(
      replyWithOutput(ONE_INVALID_QUIZ),
      replyWithOutput({ quiz: [INVALID_QUIZ] }),
    );

    const { body } = await postGenerate(server).expect(200);

    expect(body.items).toHaveLength(4);
    expect(chat.requests).toHaveLength(2);
  });

  test('keeps the valid items when the retry fails', async () => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(replyWithOutput(ONE_INVALID_QUIZ), replyWithJson({}, 500));

    const { body } = await postGenerate(server).expect(200);

    expect(body.items).toHaveLength(4);
  });

  test('retries output that ends mid-item', async () => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(replyWithOutput(TRUNCATED_JSON));

    const { body } = await postGenerate(server).expect(200);

    expect(body.items).toHaveLength(5);
  });

  test('is model_output_invalid when neither attempt has a valid item', async () => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(replyWithOutput(TRUNCATED_JSON), replyWithOutput(TRUNCATED_JSON));

    expectProblem(await postGenerate(server), 502, 'model_output_invalid');
  });
});

describe('a failing model server', () => {
  test.each([429, 503])('is server_busy after status %i', async (status) => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(replyWithJson({ error: { message: 'Loading model' } }, status));

    expectProblem(await postGenerate(server), 429, 'server_busy');
  });

  test('is server_busy if it refuses connections after it has responded', async () => {
    const { server, stopModels } = await startServers();
    await postGenerate(server);

    stopModels();

    expectProblem(await postGenerate(server), 429, 'server_busy');
  });

  test('is model_unavailable if it has always refused connections', async () => {
    const { server, stopModels } = await startServers();

    stopModels();

    expectProblem(await postGenerate(server), 502, 'model_unavailable');
  });

  test('is payload_too_large if the section exceeds the context', async () => {
    const { server, chat } = await startServers();
    const message = 'request (9000 tokens) exceeds the available context size (4096 tokens)';
    chat.enqueueReplies(replyWithJson({ error: { message } }, 400));

    expectProblem(await postGenerate(server), 413, 'payload_too_large');
  });

  test.each([
    ['status 500', replyWithJson({ error: { message: 'Failed' } }, 500)],
    ['an error body with status 200', replyWithJson({ error: 'failed' })],
    ['an HTML page', (response) => response.send('<html></html>')],
    ['a closed connection', (response) => response.destroy()],
  ])('is model_unavailable, with no retry, after %s', async (description, reply) => {
    const { server, chat } = await startServers();
    chat.enqueueReplies(reply);

    expectProblem(await postGenerate(server), 502, 'model_unavailable');
    expect(chat.requests).toHaveLength(1);
  });
});
