import fc from 'fast-check';

import { filterCheckableEntries } from './checkableItems';
import { loadQuestion } from './loadQuestion';
import { findStudyItem } from './studyItemRepository';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { answerEntry } from '../../../../test/planHelpers';

const WORDS = [
  ['perro', 'dog'],
  ['gato', 'cat'],
  ['vaca', 'cow'],
  ['pato', 'duck'],
];
const DEFINITIONS = [
  ['Nucleus', 'It holds the chromosomes of the cell.'],
  ['Ribosome', 'It builds proteins from amino acids.'],
  ['Lysosome', 'It digests waste with acidic enzymes.'],
  ['Vacuole', 'It stores water and keeps up the pressure.'],
];
const CLOZE_FRONT = 'Water boils at <span class="cloze">[…]</span>.';

/** The ids of `cards` are their indices. */
function createDeck(cards, answerMode) {
  const items = cards.map(([prompt, answer, contentFormat = 'plain'], index) => ({
    id: String(index),
    prompt,
    answer,
    contentFormat,
  }));
  return createTestRuntime({ courses: [{ answerMode, items }] });
}

function askCard({ database }, itemId, requiresCheck = false) {
  return database.runRead(async (connection) =>
    loadQuestion(connection, await findStudyItem(connection, itemId), { requiresCheck }),
  );
}

async function askFirstCard(cards, answerMode) {
  return askCard(await createDeck(cards, answerMode), '0');
}

async function listChoiceTexts(cards) {
  const { choices } = await askFirstCard(cards, 'choose');
  return choices.map(({ text }) => text).sort();
}

test.each(['flip', 'choose', 'type'])('asks a word in the course mode %s', async (answerMode) => {
  expect(await askFirstCard(WORDS, answerMode)).toMatchObject({ answerMode });
});

test('checks a card of a flipped course with requiresCheck', async () => {
  const { choices, correctIndex } = await askCard(await createDeck(WORDS, 'flip'), '0', true);

  expect(choices[correctIndex].text).toBe('dog');
});

test('offers choices for an answer that is too long to type', async () => {
  expect(await askFirstCard(DEFINITIONS, 'type')).toMatchObject({ answerMode: 'choose' });
});

test('has a word typed if it has fewer than three distractors', async () => {
  expect(await askFirstCard(WORDS.slice(1), 'choose')).toMatchObject({ answerMode: 'type' });
});

test.each([
  ['grande', 'big, large', 'type'],
  ['to run (fast)', 'laufen, rennen', 'type'],
  ['What is RGB?', 'red, green, blue', 'flip'],
  ['The colours of light', 'red, green, blue', 'flip'],
  ['光の三原色を答えよ', '赤、緑、青', 'flip'],
  ['Formula for speed', 'distance / time', 'flip'],
])('asks "%s" with the list "%s" in the mode %s', async (prompt, answer, answerMode) => {
  expect(await askFirstCard([[prompt, answer]], 'type')).toMatchObject({ answerMode });
});

test('expects only the gap of a cloze', async () => {
  const card = [CLOZE_FRONT, 'Water boils at <span class="cloze"><b>100</b> °C</span>.', 'html'];

  expect(await askFirstCard([card], 'type')).toMatchObject({ expected: '100 °C' });
});

test.each([
  ['a paragraph', ['Osmosis', 'Water crosses the membrane. '.repeat(10)]],
  ['a picture', ['Flag of Peru', '<img src="a.png">', 'html']],
  ['the only formula', ['Area', '\\(\\pi r^2\\)', 'tex']],
  ['a repetition of the front', ['lobo', 'lobo\nwolf']],
])('flips a card whose back is %s', async (_, card) => {
  expect(await askFirstCard([card, ...WORDS], 'type')).toEqual({ answerMode: 'flip' });
});

test.each([
  ['the same answer', ['can', 'Dog.']],
  ['a shared synonym', ['chucho', 'mutt, dog']],
  ['the answer with an article', ['el can', 'the dog']],
  ['the same front', ['perro', 'pup']],
  ['a synonym on its front', ['can, perro', 'pup']],
  ['a number', ['cien', '100']],
  ['another script', ['inu', 'いぬ']],
  ['a much longer answer', DEFINITIONS[3]],
])('takes no distractor from a card with %s', async (_, card) => {
  const question = await askFirstCard([...WORDS.slice(0, 3), card], 'choose');

  expect(question.answerMode).toBe('type');
});

test('leaves out a second right answer that a distant card gives', async () => {
  const fillers = Array.from({ length: 60 }, (_, index) => [`n${index}`, String(index)]);

  const choiceTexts = await listChoiceTexts([
    ...WORDS,
    ['cría', 'pup'],
    ...fillers,
    ['perro', 'pup'],
  ]);

  expect(choiceTexts).toEqual(['cat', 'cow', 'dog', 'duck']);
});

test('prefers verbs as the distractors of a verb', async () => {
  const verbs = [
    ['ir', 'to go'],
    ['comer', 'to eat'],
    ['ver', 'to see'],
    ['correr', 'to run'],
  ];

  expect(await listChoiceTexts([...verbs, ...WORDS])).toEqual([
    'to eat',
    'to go',
    'to run',
    'to see',
  ]);
});

describe('in a deck of similar cards', () => {
  const cards = Array.from({ length: 20 }, (_, index) => [`n${index}`, String(100 + index)]);

  async function listSortedChoices(runtime) {
    return (await askCard(runtime, '0')).choices.map(({ text }) => text).sort();
  }

  test('an unanswered question keeps its distractors', async () => {
    const runtime = await createDeck(cards, 'choose');

    expect(await listSortedChoices(runtime)).toEqual(await listSortedChoices(runtime));
  });

  test('an answer changes the distractors', async () => {
    const runtime = await createDeck(cards, 'choose');
    const previousChoices = await listSortedChoices(runtime);

    await answerEntry(runtime, { id: '0' }, { now: Date.UTC(2027, 2, 10) + 7 });

    expect(await listSortedChoices(runtime)).not.toEqual(previousChoices);
  });
});

test('filterCheckableEntries agrees with loadQuestion on a small deck', async () => {
  const cardPool = [
    ...WORDS,
    ...DEFINITIONS,
    ['Area', '\\(r^2\\)', 'tex'],
    ['Essay', 'Long. '.repeat(40)],
  ];
  const observedModes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(cardPool, { minLength: 1 }), async (cards) => {
      const runtime = await createDeck(cards, 'flip');
      const entries = cards.map((_, index) => ({ id: String(index), type: 'flashcard' }));
      const checkableEntries = await runtime.database.runRead((connection) =>
        filterCheckableEntries(connection, entries),
      );
      for (const entry of entries) {
        const { answerMode } = await askCard(runtime, entry.id, true);
        observedModes.add(answerMode);
        expect(checkableEntries.includes(entry)).toBe(answerMode !== 'flip');
      }
    }),
    { numRuns: 20 },
  );

  expect([...observedModes].sort()).toEqual(['choose', 'flip', 'type']);
});
