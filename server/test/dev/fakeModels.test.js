import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { allowBrowserOrigins } from '../../dev/allowBrowserOrigins.js';
import { createFakeLanguageModel } from '../../dev/createFakeLanguageModel.js';
import { startIsolatedServer } from '../../dev/startIsolatedServer.js';
import { generateItems } from '../../src/generation/generateItems.js';
import { postGenerate, postOral } from '../support/requests.js';
import { COURSE_TEXT } from '../support/samples.js';

const MINIMUM_TYPES = ['quiz', 'quiz', 'flashcard', 'flashcard', 'oral'];

async function generateFakeItems(text, randomValue = 0, options = {}) {
  const languageModel = createFakeLanguageModel({ getRandom: () => randomValue });
  return (await generateItems({ languageModel, text, language: 'en', ...options })).items;
}

async function generateTypes(text, randomValue) {
  return (await generateFakeItems(text, randomValue)).map((item) => item.type);
}

test.each([
  ['prose', COURSE_TEXT],
  ['Chinese', '细胞核储存真核细胞的遗传物质。线粒体通过细胞呼吸释放能量。'.repeat(4)],
  ['Thai', 'นิวเคลียสเก็บสารพันธุกรรมของเซลล์ ไมโทคอนเดรียปล่อยพลังงานจากกลูโคส '.repeat(2)],
  [
    'slide fragments',
    'DEMAND\n• price up\n• quantity down\n\nSUPPLY\n• price up\n• quantity up\n'.repeat(2),
  ],
  ['a word list', 'chat\ncat\nchien\ndog\noiseau\nbird\n'.repeat(4)],
  ['one repeated word', 'cell '.repeat(25)],
  ['one repeated sentence', 'Mitochondria respire. '.repeat(5)],
  ['one long word', 'a'.repeat(100)],
])('writes the minimum mix of items from %s', async (description, text) => {
  expect(await generateTypes(text)).toEqual(MINIMUM_TYPES);
});

test('writes the minimum mix of items from any text of 100 characters', async () => {
  const anyText = fc.string({ unit: 'grapheme', minLength: 100, maxLength: 300 });
  const anyRandomValue = fc.double({ min: 0, max: 0.999, noNaN: true });

  await fc.assert(
    fc.asyncProperty(anyText, anyRandomValue, async (text, randomValue) => {
      expect(await generateTypes(text, randomValue)).toEqual(MINIMUM_TYPES);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('fills a blank with the answer to give the source sentence', async () => {
  const [{ prompt, answer, sourceQuote }] = await generateFakeItems(COURSE_TEXT);

  expect(prompt.replace('_____', answer)).toBe(sourceQuote);
});

test('puts no blank in a heading or a credit', async () => {
  const text = `Compartmentalization Fundamentals\n\n${COURSE_TEXT}\n\n© Microphotography International.`;

  const items = await generateFakeItems(text);

  expect(items.filter((item) => COURSE_TEXT.includes(item.sourceQuote))).toHaveLength(5);
});

test.each([0, 0.4, 0.9])('gives all choices one letter case at random value %d', async (value) => {
  const [{ choices }] = await generateFakeItems(COURSE_TEXT, value, { itemCounts: { quiz: 1 } });

  expect(new Set(choices.map((choice) => /^\p{Lu}/u.test(choice))).size).toBe(1);
});

test.each(['fr', 'el'])('writes items that pass as %s from English text', async (language) => {
  expect(await generateFakeItems(COURSE_TEXT, 0, { language })).toHaveLength(5);
});

test('writes new items beside existingPrompts', async () => {
  const existingPrompts = (await generateFakeItems(COURSE_TEXT)).map((item) => item.prompt);

  expect(await generateFakeItems(COURSE_TEXT, 0, { existingPrompts })).toHaveLength(5);
});

test('uses all three difficulties', async () => {
  const items = await generateFakeItems(COURSE_TEXT);

  expect(new Set(items.map((item) => item.difficulty))).toEqual(new Set([1, 2, 3]));
});

test('picks other terms for another random value', async () => {
  const getPrompts = async (randomValue) =>
    (await generateFakeItems(COURSE_TEXT, randomValue)).map((item) => item.prompt);

  expect(await getPrompts(0)).not.toEqual(await getPrompts(0.9));
});

test('the fake transcript says that it is a sample', async () => {
  const server = await startIsolatedServer();
  onTestFinished(server.close);

  expect((await postOral(server)).body.transcript).toContain('sample transcript');
});

test('the browser preview can read Retry-After from another origin', async () => {
  const server = await startIsolatedServer({ extraMiddleware: [allowBrowserOrigins] });
  onTestFinished(server.close);

  expect((await postGenerate(server)).headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After',
  });
});
