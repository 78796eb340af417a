import { findSpeechLanguage } from './findSpeechLanguage';
import { syncReversedCards } from './reversedCardRepository';
import { loadStudyOptions, saveStudyOptions } from './studyOptions';
import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';
import { saveItem } from '../../courses/saveItem';
import { findStudyItem } from '../questions/studyItemRepository';

const CARD = { prompt: 'el perro', answer: 'the dog' };
const PHRASES = [
  { id: 'first', prompt: '¿Dónde está la biblioteca?', answer: 'Where is the library?' },
  { prompt: 'Quiero una habitación con baño', answer: 'I would like a room with a bathroom' },
  { prompt: 'Mañana vamos a la playa', answer: 'Tomorrow we are going to the beach' },
];

async function createDeck(cards) {
  const items = cards.map((card) => ({ origin: 'deck', ...card }));
  const runtime = await createTestRuntime({ courses: [{ id: 'deck', items }] });
  const { runRead, runTransaction } = runtime.database;
  return {
    runtime,
    saveOptions: (changes) => saveStudyOptions(runtime, 'deck', changes),
    loadOptions: () => runRead((connection) => loadStudyOptions(connection, 'deck')),
    listReversedCards: () => selectRows(runtime, 'SELECT * FROM items WHERE reverseOfId NOT NULL'),
    changeAndSync: (sql) =>
      runTransaction(async (connection) => {
        await connection.execAsync(sql);
        await syncReversedCards(connection, 'deck', Date.now());
      }),
    findLanguage: (itemId, side, text) =>
      runRead(async (connection) =>
        findSpeechLanguage(connection, await findStudyItem(connection, itemId), { side, text }),
      ),
  };
}

async function createReversedDeck(cards = [CARD]) {
  const deck = await createDeck(cards);
  await deck.saveOptions({ hasBothDirections: true });
  return deck;
}

test('a change keeps the other options', async () => {
  const deck = await createReversedDeck();

  await deck.saveOptions({ answerMode: 'type' });

  expect(await deck.loadOptions()).toMatchObject({ answerMode: 'type', hasBothDirections: true });
});

describe('both directions', () => {
  test('adds a new sibling with the sides swapped', async () => {
    const { runtime } = await createReversedDeck([{ ...CARD, id: 'card', dueDate: '2027-03-10' }]);

    expect(
      await selectRows(runtime, 'SELECT prompt, noteKey, dueDate FROM items ORDER BY rowid'),
    ).toEqual([
      { prompt: 'el perro', noteKey: 'card', dueDate: '2027-03-10' },
      { prompt: 'the dog', noteKey: 'card', dueDate: null },
    ]);
  });

  test.each([
    ['a generated card', [{ ...CARD, origin: 'generated' }]],
    ['a cloze', [{ prompt: 'A <span class="cloze">[…]</span>', contentFormat: 'html' }]],
    ['a note with two cards', [{ noteKey: 'note' }, { noteKey: 'note' }]],
  ])('does not reverse %s', async (_, cards) => {
    const deck = await createReversedDeck(cards);

    expect(await deck.listReversedCards()).toEqual([]);
  });

  test('copies an edit of the original', async () => {
    const deck = await createReversedDeck([{ ...CARD, id: 'card' }]);
    const draft = {
      ...CARD,
      type: 'flashcard',
      difficulty: 1,
      answer: 'the hound',
      explanation: '',
    };

    await saveItem(deck.runtime, { courseId: 'deck', itemId: 'card' }, draft);

    expect(await deck.listReversedCards()).toMatchObject([{ prompt: 'the hound' }]);
  });

  test('does not bring back a deleted reverse', async () => {
    const deck = await createReversedDeck();

    await deck.changeAndSync('DELETE FROM items WHERE reverseOfId NOT NULL');

    expect(await deck.listReversedCards()).toEqual([]);
  });

  test('turned off, deletes a reverse that was never answered', async () => {
    const deck = await createReversedDeck();

    await deck.saveOptions({ hasBothDirections: false });

    expect(await deck.listReversedCards()).toEqual([]);
  });

  test('turned off and on, keeps the progress of a reverse', async () => {
    const deck = await createReversedDeck();
    await deck.changeAndSync(`UPDATE items SET dueDate = '2027-03-10', intervalDays = 6`);

    await deck.saveOptions({ hasBothDirections: false });
    expect(await deck.listReversedCards()).toMatchObject([{ isSuspended: 1 }]);

    await deck.saveOptions({ hasBothDirections: true });
    expect(await deck.listReversedCards()).toMatchObject([{ isSuspended: 0, intervalDays: 6 }]);
  });
});

describe('the spoken language', () => {
  test('is detected for each side', async () => {
    const deck = await createReversedDeck(PHRASES);

    expect(await deck.findLanguage('first', 'prompt', 'biblioteca')).toBe('es');
    expect(await deck.findLanguage('first', 'answer', 'library')).toBe('en');
  });

  test('is swapped on a reversed card', async () => {
    const deck = await createReversedDeck(PHRASES);
    const [{ id }] = await deck.listReversedCards();

    expect(await deck.findLanguage(id, 'prompt', 'library')).toBe('en');
  });

  test('follows the choice of the student', async () => {
    const deck = await createDeck(PHRASES);

    await deck.saveOptions({ frontLanguage: 'gl' });

    expect(await deck.findLanguage('first', 'prompt', 'biblioteca')).toBe('gl');
  });

  test('is detected from a text in another script than its side', async () => {
    const deck = await createDeck(PHRASES);

    expect(await deck.findLanguage('first', 'prompt', 'としょかん')).toBe('ja');
  });
});
