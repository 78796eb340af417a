import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { evaluateChunk } from '../../scripts/evaluation/evaluateChunk.js';
import { readChunks } from '../../scripts/evaluation/readChunks.js';
import { computePercentile } from '../../scripts/evaluation/statistics.js';
import { summarizeResults } from '../../scripts/evaluation/summarizeResults.js';
import { createModelClients } from '../../src/clients/createModelClients.js';
import { COURSE_TEXT, createGenerationOutput, createModelQuiz } from '../support/samples.js';
import { leaveUnanswered, replyWithOutput, startModelServer } from '../support/startModelServer.js';

describe('the report', () => {
  async function summarizeReplies(replies, timeoutMs = 30_000) {
    const { chat, settings, close } = await startModelServer();
    onTestFinished(close);
    chat.enqueueReplies(...replies);
    const chunk = { fileName: 'cells.txt', language: 'en', text: COURSE_TEXT };
    const { languageModel } = createModelClients(settings);
    return summarizeResults([await evaluateChunk(chunk, languageModel, timeoutMs)]);
  }

  test('counts the items of a failed first attempt as invalid', async () => {
    const summary = await summarizeReplies([replyWithOutput('{')]);

    expect(summary).toMatchObject({ 'valid %': 50, 'covered %': 100 });
  });

  test('counts a chunk without an oral item as not covered', async () => {
    const reply = replyWithOutput(createGenerationOutput({ oral: [] }));

    expect(await summarizeReplies([reply, reply])).toMatchObject({ 'covered %': 0 });
  });

  test('reports the percentage of answers that are the longest choice', async () => {
    const quiz = [createModelQuiz(), createModelQuiz({ prompt: 'Shortest?', answer: 'Cell' })];

    const summary = await summarizeReplies([replyWithOutput(createGenerationOutput({ quiz }))]);

    expect(summary['longest %']).toBe(50);
  });

  test('counts each of two cited sentences out of three once', async () => {
    expect(await summarizeReplies([])).toMatchObject({ 'cited %': 66, 'spread %': 67 });
  });

  test('counts a chunk with nothing to learn as left out, not as uncovered', async () => {
    const summary = await summarizeReplies([replyWithOutput({ excerptKind: 'references' })]);

    expect(summary).toMatchObject({ 'left out': 1, 'covered %': null });
  });

  test('gives the share of quizzes that the model answers differently without the key', async () => {
    const replyWithChoice = (choice) => (response) => {
      const { choices } = JSON.parse(response.req.body.messages[1].content);
      const choiceIndex = Object.values(choices).indexOf(choice);
      replyWithOutput({ reason: 'It says so.', choiceIndex })(response);
    };

    const summary = await summarizeReplies([
      replyWithOutput(createGenerationOutput()),
      replyWithChoice('Mitochondrion'),
      replyWithChoice('Nucleus'),
    ]);

    expect(summary['disputed %']).toBe(50);
  });

  test('counts a model that hangs as a timeout', async () => {
    expect(await summarizeReplies([leaveUnanswered], 100)).toMatchObject({
      timeouts: 1,
      'valid %': null,
    });
  });
});

describe('readChunks', () => {
  async function createDirectoryWithText(content) {
    const directory = await mkdtemp(join(tmpdir(), 'unlatch-texts-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'course.txt'), content);
    return directory;
  }

  test('splits a text at sentence ends and loses none of it', async () => {
    const content = `${COURSE_TEXT} `.repeat(45);

    const texts = (await readChunks(await createDirectoryWithText(content), 5)).map(
      (chunk) => chunk.text,
    );

    expect(texts.map((text) => text.slice(-2))).toEqual(['. ', '. ', '. ']);
    expect(texts.join('')).toBe(content);
  });

  test('rejects a directory without text', async () => {
    await expect(readChunks(await createDirectoryWithText(''), 5)).rejects.toThrow('no .txt file');
  });
});

test.each([
  [50, 2],
  [99, 10],
])('percentile %i of 10, 1, 3, 2 is %i', (percent, expected) => {
  expect(computePercentile([10, 1, 3, 2], percent)).toBe(expected);
});
