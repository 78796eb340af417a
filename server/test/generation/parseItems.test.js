import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/contract.js';
import { EXAMPLE_QUIZ } from '../../src/generation/generationPrompt.js';
import { createOutputJsonSchema } from '../../src/generation/itemSchemas.js';
import { parseItems } from '../../src/generation/parseItems.js';
import { splitSentences } from '../../src/generation/splitSentences.js';
import { expectToMatchContract } from '../support/assertions.js';
import { COURSE_TEXT, createModelCard, createModelQuiz, SENTENCES } from '../support/samples.js';

const REQUEST = {
  text: COURSE_TEXT,
  language: 'en',
  sentences: splitSentences(COURSE_TEXT),
  itemCounts: { quiz: 2, flashcard: 2, oral: 1 },
  existingPrompts: [],
};

function listItems(output) {
  return parseItems(output, REQUEST).citedItems.map(({ item }) => item);
}

function parseQuiz(fields, requestFields) {
  const request = { ...REQUEST, itemCounts: { quiz: 1 }, ...requestFields };
  return parseItems({ quiz: [createModelQuiz(fields)] }, request);
}

test('places the answer at every position, and correctIndex with it', () => {
  const quizzes = Array.from({ length: 200 }, () => parseQuiz().citedItems[0].item);

  expect(new Set(quizzes.map((quiz) => quiz.correctIndex))).toEqual(new Set([0, 1, 2, 3]));
  expect(quizzes.every((quiz) => quiz.choices[quiz.correctIndex] === 'Mitochondrion')).toBe(true);
});

test.each([
  [{ sentenceIndex: 0, sentenceCount: 2 }, `${SENTENCES[0]} ${SENTENCES[1]}`],
  [{ sentenceIndex: 2, sentenceCount: 3 }, SENTENCES[2]],
])('takes sourceQuote from the text for %j', (citation, expectedQuote) => {
  const [item] = listItems({ oral: [createModelCard({ ...citation, sourceQuote: 'Other' })] });

  expect(item.sourceQuote).toBe(expectedQuote);
});

test('quotes a list together with its introduction', () => {
  const text = 'A cell contains:\n• a nucleus\n• ribosomes\n• lysosomes\n• mitochondria';

  const { citedItems } = parseQuiz(
    { sentenceIndex: 0, sentenceCount: 5 },
    { text, sentences: splitSentences(text) },
  );

  expect(citedItems[0].item.sourceQuote).toBe(text);
});

test('ends a quote with the last sentence that fits in 1,000 characters', () => {
  const sentence = `Cells ${'grow and '.repeat(45)}divide.`;
  const text = [sentence, sentence, sentence].join(' ');

  const { citedItems } = parseQuiz(
    { sentenceIndex: 0, sentenceCount: 3 },
    { text, sentences: splitSentences(text) },
  );

  expect(citedItems[0].item.sourceQuote).toBe(`${sentence} ${sentence}`);
});

test.for([
  ['misconceptions: too_small', { misconceptions: ['a', 'b'] }],
  ['misconceptions: too_big', { misconceptions: ['a', 'b', 'c', 'd'] }],
  ['misconceptions: too_small', { misconceptions: ['a', 'b', ' '] }],
  ['duplicate_choice', { misconceptions: ['a', 'b', ' Mitochondrion '] }],
  ['duplicate_choice', { misconceptions: ['\u00e9', 'e\u0301', 'c'] }],
  ['difficulty: too_small', { difficulty: 0 }],
  ['difficulty: too_big', { difficulty: 4 }],
  ['prompt: too_small', { prompt: '\n' }],
  ['explanation: too_small', { explanation: '' }],
  ['prompt: truncated', { prompt: 'a'.repeat(LIMITS.maxPromptLength) }],
  ['answer: control_character', { answer: '\frac{1}{2}' }],
  ['citation_out_of_range', { sentenceIndex: SENTENCES.length }],
  ['citation_out_of_range', { sentenceIndex: 0 }, { focusedRanges: [[1, 2]] }],
  ['duplicate_prompt', { prompt: 'Why  not?' }, { existingPrompts: ['Why not?'] }],
  ['copied_example', { ...EXAMPLE_QUIZ, sentenceIndex: 0 }],
  ['copied_example', { ...EXAMPLE_QUIZ, sentenceIndex: 0, prompt: 'What follows a rent cap?' }],
  ['wrong_language', {}, { language: 'de' }],
])('rejects a quiz with %s', ([reason, fields, requestFields]) => {
  expect(parseQuiz(fields, requestFields)).toEqual({
    citedItems: [],
    invalidReasons: [`quiz: ${reason}`],
  });
});

test('rejects a flashcard with a blank answer', () => {
  expect(listItems({ flashcard: [createModelCard({ answer: ' ' })] })).toEqual([]);
});

test('keeps choices that differ only in case or in a compatibility character', () => {
  expect(parseQuiz({ answer: 'r', misconceptions: ['R', '10⁶', '106'] }).invalidReasons).toEqual(
    [],
  );
});

test('rejects an item that repeats the prompt of another type', () => {
  const output = {
    quiz: [createModelQuiz({ prompt: 'Why?' })],
    flashcard: [createModelCard({ prompt: 'Why? ' })],
  };

  expect(listItems(output)).toMatchObject([{ type: 'quiz' }]);
});

test('drops items past the requested count', () => {
  const oral = [createModelCard({ prompt: 'First' }), createModelCard({ prompt: 'Second' })];

  expect(listItems({ oral })).toMatchObject([{ prompt: 'First' }]);
});

test('returns only items that match the contract, for any output', () => {
  const corruptedQuiz = fc
    .dictionary(fc.constantFrom(...Object.keys(createModelQuiz())), fc.jsonValue(), { maxKeys: 2 })
    .map(createModelQuiz);
  const anyOutput = fc.oneof(
    fc.jsonValue(),
    fc.record({ quiz: fc.array(corruptedQuiz), flashcard: fc.jsonValue() }),
  );
  let itemCount = 0;

  fc.assert(
    fc.property(anyOutput, (output) => {
      const items = listItems(output);
      itemCount += items.length;
      expectToMatchContract({ items }, 'GenerateResponse');
    }),
    { seed: 1 },
  );
  expect(itemCount).toBeGreaterThan(0);
});

test('keeps every maxLength under the 2,000 that llama.cpp can compile', () => {
  const schemaJson = JSON.stringify(createOutputJsonSchema({ ...REQUEST, sentenceCount: 3 }));

  const maxLengths = Array.from(schemaJson.matchAll(/"maxLength":(\d+)/g), (match) =>
    Number(match[1]),
  );

  expect(maxLengths).not.toHaveLength(0);
  expect(Math.max(...maxLengths)).toBeLessThan(2000);
});
