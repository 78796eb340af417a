import { summarizeDeck } from './summarizeDeck';
import { REVERSED_NOTE_TYPE } from '../../../test/createAnkiCollection';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { readNotes, readText, storeDeck } from '../../../test/deckHelpers';
import { StorageFullError } from '../../platform/errors';
import { listMediaNames } from '../content/media/mediaNames';
import { createRuntime } from '../createRuntime';
import { computeNextSchedule } from '../study/scheduling';

const REVIEW_CARD = { type: 2, queue: 2, due: 10, ivl: 30, factor: 2300, lapses: 2 };
const PICTURE_NOTES = [
  { fields: ['<img src="cat.png">', 'cat'] },
  { fields: ['<img src="dog.png">', 'dog'] },
];
const PICTURES = { 'cat.png': 'cat picture', 'dog.png': 'dog picture', 'unused.png': 'unused' };
const LONG_TEXT = Array.from({ length: 250 }, (_, index) => `Front ${index}\tBack ${index}`).join(
  '\n',
);

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function importCard(card) {
  await storeDeck(runtime, await readNotes(runtime, [{ fields: ['chat', 'cat'], cards: [card] }]));
  return (await selectRows(runtime, 'SELECT * FROM items'))[0];
}

async function listStoredMediaNames() {
  const mediaNames = [];
  for await (const { names } of runtime.mediaFiles.listFileGroups()) {
    mediaNames.push(...names);
  }
  return mediaNames.sort();
}

test('stores every card in order', async () => {
  const deck = await readText(LONG_TEXT);

  await storeDeck(runtime, deck);

  const sql = 'SELECT prompt AS front, answer AS back FROM items ORDER BY sortOrder';
  expect(await selectRows(runtime, sql)).toEqual(deck.cards);
});

test('adds a deck to a course as its next source', async () => {
  const { courseId } = await storeDeck(runtime, await readText('chat\tcat'));

  await storeDeck(runtime, await readText('vache\tcow'), { courseId, title: 'Farm' });

  expect(
    await selectRows(runtime, 'SELECT courseId, title FROM sources ORDER BY sourceIndex'),
  ).toEqual([
    { courseId, title: 'Animals' },
    { courseId, title: 'Farm' },
  ]);
});

test('makes a chapter of each chosen subdeck', async () => {
  const notes = ['Farm', 'Pets', 'Zoo'].map((name) => ({
    fields: [name, 'x'],
    deck: `French::${name}`,
  }));

  await storeDeck(runtime, await readNotes(runtime, notes), { subdeckIndexes: [0, 2] });

  const sql =
    'SELECT title, prompt FROM chapters LEFT JOIN items ON chapterId = chapters.id ORDER BY chapterIndex';
  expect(await selectRows(runtime, sql)).toEqual([
    { title: 'Farm', prompt: 'Farm' },
    { title: 'Zoo', prompt: 'Zoo' },
  ]);
});

test('gives the cards of a note one noteKey', async () => {
  const note = { guid: 'abc', fields: ['chat', 'cat'], noteType: REVERSED_NOTE_TYPE };

  await storeDeck(runtime, await readNotes(runtime, [note]));

  expect(await selectRows(runtime, 'SELECT noteKey FROM items')).toEqual([
    { noteKey: 'abc' },
    { noteKey: 'abc' },
  ]);
});

describe('scheduling', () => {
  const MARCH_5_SECONDS = new Date(2027, 2, 5, 23).getTime() / 1000;

  test.each([
    [
      'a review card',
      REVIEW_CARD,
      { dueDate: '2027-03-11', intervalDays: 30, ease: 2.3, lapses: 2 },
    ],
    ['a new card with a large position', { due: MARCH_5_SECONDS }, { dueDate: null }],
    [
      'a learning card',
      { type: 1, queue: 1, due: MARCH_5_SECONDS },
      { dueDate: '2027-03-05', ease: 2.5, repetitions: 0 },
    ],
    ['an old relearning card', { ...REVIEW_CARD, queue: 3 }, { repetitions: 0 }],
    [
      'a card in a filtered deck',
      { ...REVIEW_CARD, due: -100_000, odid: 1, odue: 20 },
      { dueDate: '2027-03-21' },
    ],
    ['a suspended card', { ...REVIEW_CARD, queue: -1 }, { isSuspended: 1, dueDate: '2027-03-11' }],
    ['a buried card', { ...REVIEW_CARD, queue: -2 }, { isSuspended: 0 }],
    ['an ease below the minimum', { ...REVIEW_CARD, factor: 900 }, { ease: 1.3 }],
  ])('converts %s', async (_, card, expectedColumns) => {
    expect(await importCard(card)).toMatchObject(expectedColumns);
  });

  test('continues from the imported interval at the next review', async () => {
    const item = await importCard(REVIEW_CARD);

    expect(computeNextSchedule(item, 4, item.dueDate).intervalDays).toBe(69);
  });
});

describe('a review log', () => {
  const REVIEWS = [
    { id: 1000, ease: 1, ivl: -600 },
    { id: 2000, ease: 4, ivl: 30 },
    { id: 3000, ease: 0 },
  ];

  beforeEach(() => importCard({ ...REVIEW_CARD, reviews: REVIEWS }));

  test('becomes attempts, without its manual reschedulings', async () => {
    const attempt = { kind: 'imported', minutesEarned: 0, durationMs: 4000 };

    expect(await selectRows(runtime, 'SELECT * FROM attempts')).toMatchObject([
      { ...attempt, answeredAt: 1000, grade: 1, isCorrect: 0, intervalDays: 0 },
      { ...attempt, answeredAt: 2000, grade: 5, isCorrect: 1, intervalDays: 30 },
    ]);
  });

  test.each(['ledger_entries', 'daily_activity', 'sessions'])(
    'adds nothing to %s',
    async (tableName) => {
      expect(await selectRows(runtime, `SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );
});

test('stores exactly the files that the cards reference', async () => {
  await storeDeck(runtime, await readNotes(runtime, PICTURE_NOTES, { media: PICTURES }));

  const items = await selectRows(runtime, 'SELECT prompt FROM items');
  const referencedNames = items.flatMap((item) => listMediaNames(item.prompt)).sort();
  expect(referencedNames).toHaveLength(2);
  expect(await listStoredMediaNames()).toEqual(referencedNames);
});

test('counts the reviewed, suspended and illustrated cards', async () => {
  const notes = [{ ...PICTURE_NOTES[0], cards: [{ ...REVIEW_CARD, queue: -1 }] }, PICTURE_NOTES[1]];

  const summary = await summarizeDeck(
    runtime,
    await readNotes(runtime, notes, { media: PICTURES }),
  );

  expect(summary.subdeckCounts).toMatchObject([
    { cardCount: 2, reviewedCount: 1, suspendedCount: 1, mediaCount: 2 },
  ]);
});

describe('leaves no row and no file', () => {
  async function expectNothingStored() {
    expect(await selectRows(runtime, 'SELECT id FROM courses UNION SELECT id FROM items')).toEqual(
      [],
    );
    expect(await listStoredMediaNames()).toEqual([]);
  }

  test.each([0.4, 1])('when cancelled at the ratio %d', async (cancelRatio) => {
    const deck = await readNotes(runtime, PICTURE_NOTES, { media: PICTURES });
    function onProgress(ratio) {
      if (ratio >= cancelRatio) {
        throw new Error('cancelled');
      }
    }

    await expect(storeDeck(runtime, deck, { onProgress })).rejects.toThrow('cancelled');

    await expectNothingStored();
  });

  test('when the disk fills up', async () => {
    const deck = await readNotes(runtime, PICTURE_NOTES, { media: PICTURES });
    const { writeFile } = runtime.mediaFiles;
    jest
      .spyOn(runtime.mediaFiles, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(new StorageFullError());

    await expect(storeDeck(runtime, deck)).rejects.toThrow(StorageFullError);

    await expectNothingStored();
  });

  test('after a kill and the next launch', async () => {
    const deck = await readNotes(runtime, PICTURE_NOTES, { media: PICTURES });
    const { writeFile } = runtime.mediaFiles;
    await new Promise((resolve) => {
      // The second write never settles, as in a killed process.
      jest
        .spyOn(runtime.mediaFiles, 'writeFile')
        .mockImplementationOnce(writeFile)
        .mockImplementationOnce(() => new Promise(() => resolve()));
      storeDeck(runtime, deck);
    });
    jest.useFakeTimers();

    runtime = await createRuntime(runtime);
    runtime.media.startCleanup();
    await jest.advanceTimersByTimeAsync(5000);

    await expectNothingStored();
  });

  test('when a picture is damaged', async () => {
    const entries = { 1: new Uint8Array(40).fill(7) };
    const deck = await readNotes(runtime, PICTURE_NOTES, { media: PICTURES, entries });

    await expect(storeDeck(runtime, deck)).rejects.toMatchObject({ code: 'damaged' });

    await expectNothingStored();
  });
});
