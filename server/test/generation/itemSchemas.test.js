import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/contract.js';
import { createOutputJsonSchema, parseValidItems } from '../../src/generation/itemSchemas.js';
import { expectToMatchContract } from '../support/assertions.js';
import { createModelCard, createModelQuiz, SENTENCES } from '../support/samples.js';

const ITEM_COUNTS = { quiz: 2, flashcard: 2, oral: 1 };

function parseOutput(output, existingPrompts = []) {
  return parseValidItems(output, {
    itemCounts: ITEM_COUNTS,
    sentences: SENTENCES,
    existingPrompts,
  });
}

test('takes the answer of a quiz from choices[correctIndex]', () => {
  const [item] = parseOutput({ quiz: [createModelQuiz({ correctIndex: 3, answer: 'Nucleus' })] });

  expect(item.answer).toBe('Lysosome');
});

test('takes sourceQuote from the cited sentence', () => {
  const [item] = parseOutput({
    oral: [createModelCard({ sentenceIndex: 2, sourceQuote: 'Other' })],
  });

  expect(item.sourceQuote).toBe(SENTENCES[2]);
});

test.each([
  ['3 choices', { choices: ['a', 'b', 'c'] }],
  ['5 choices', { choices: ['a', 'b', 'c', 'd', 'e'] }],
  ['a blank choice', { choices: ['a', 'b', 'c', ' '] }],
  ['choices that are equal after trimming', { choices: ['a', 'b', 'c', ' a '] }],
  ['choices that are equal after NFC', { choices: ['\u00e9', 'e\u0301', 'c', 'd'] }],
  ['correctIndex 4', { correctIndex: 4 }],
  ['correctIndex -1', { correctIndex: -1 }],
  ['difficulty 0', { difficulty: 0 }],
  ['difficulty 4', { difficulty: 4 }],
  ['a blank prompt', { prompt: '\n' }],
  ['a blank explanation', { explanation: '' }],
  ['a prompt that decoding truncated', { prompt: 'a'.repeat(LIMITS.maxPromptLength) }],
  ['a sentenceIndex past the last sentence', { sentenceIndex: SENTENCES.length }],
])('drops a quiz with %s', (description, overrides) => {
  expect(parseOutput({ quiz: [createModelQuiz(overrides)] })).toEqual([]);
});

test('drops a flashcard with a blank answer', () => {
  expect(parseOutput({ flashcard: [createModelCard({ answer: ' ' })] })).toEqual([]);
});

test('keeps choices that differ only in case or in a compatibility character', () => {
  const choices = ['r', 'R', '10⁶', '106'];

  expect(parseOutput({ quiz: [createModelQuiz({ choices })] })).toMatchObject([{ choices }]);
});

test('drops an item that repeats the prompt of another type', () => {
  const output = {
    quiz: [createModelQuiz({ prompt: 'Why?' })],
    flashcard: [createModelCard({ prompt: 'Why? ' })],
  };

  expect(parseOutput(output)).toMatchObject([{ type: 'quiz' }]);
});

test('drops an item that repeats one of existingPrompts', () => {
  expect(parseOutput({ quiz: [createModelQuiz({ prompt: 'Why?' })] }, ['Why?'])).toEqual([]);
});

test('drops items past the requested count', () => {
  const oral = [createModelCard({ prompt: 'First' }), createModelCard({ prompt: 'Second' })];

  expect(parseOutput({ oral })).toMatchObject([{ prompt: 'First' }]);
});

test('returns only items that match the contract, for any output', () => {
  const corruptedQuiz = fc
    .dictionary(fc.constantFrom(...Object.keys(createModelQuiz())), fc.jsonValue(), { maxKeys: 2 })
    .map(createModelQuiz);
  const anyOutput = fc.oneof(
    fc.jsonValue(),
    fc.record({ quiz: fc.array(corruptedQuiz), flashcard: fc.jsonValue() }),
  );

  fc.assert(
    fc.property(anyOutput, (output) =>
      expectToMatchContract({ items: parseOutput(output) }, 'GenerateResponse'),
    ),
    { seed: 1 },
  );
});

test('keeps every maxLength under the 2,000 that llama.cpp can compile', () => {
  const schemaJson = JSON.stringify(createOutputJsonSchema(ITEM_COUNTS, SENTENCES.length));

  const maxLengths = Array.from(schemaJson.matchAll(/"maxLength":(\d+)/g), (match) =>
    Number(match[1]),
  );

  expect(maxLengths).not.toHaveLength(0);
  expect(Math.max(...maxLengths)).toBeLessThan(2000);
});
