import { FLASHCARD_GRADES, getOralGrade } from './grades';
import { submitAnswer } from './submitAnswer';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { HOUR_MS } from '../../platform/time/timeUnits';

const NOW = new Date(2027, 1, 10, 12).getTime();
const SESSION = { id: 'session', kind: 'study', startedAt: NOW };
const GOOD = { grade: FLASHCARD_GRADES.good };
const AGAIN = { grade: FLASHCARD_GRADES.again };

async function createFixture(itemColumns, settings) {
  const items = [{ id: 'item', difficulty: 3, ...itemColumns }];
  const runtime = await createTestRuntime({ settings, courses: [{ items }] });
  const baseAnswer = { itemId: 'item', session: SESSION, studySeconds: 7 };
  return {
    runtime,
    answerItem: (answer, now = NOW) => submitAnswer(runtime, { ...baseAnswer, ...answer }, now),
    readTable: (tableName) => selectRows(runtime, `SELECT * FROM ${tableName}`),
  };
}

function createOralAnswer(oralScore) {
  return { grade: getOralGrade(oralScore), oralScore, transcript: 'By osmosis.' };
}

describe('earning', () => {
  test('credits the minutes of the difficulty to the ledger', async () => {
    const { answerItem, readTable } = await createFixture({}, { minutesByDifficulty: [2, 4, 7] });

    await answerItem(GOOD);

    expect(await readTable('ledger_entries')).toMatchObject([{ delta: 7, reason: 'answer' }]);
  });

  test('writes no second ledger row within 24 hours', async () => {
    const { answerItem, readTable } = await createFixture();
    await answerItem(GOOD);

    const outcome = await answerItem(GOOD, NOW + 24 * HOUR_MS - 1);

    expect(outcome).toMatchObject({ minutesEarned: 0, cooldownEndsAt: NOW + 24 * HOUR_MS });
    expect(await readTable('ledger_entries')).toHaveLength(1);
  });

  test('does not extend the cooldown on an answer that earns nothing', async () => {
    const { answerItem } = await createFixture();
    await answerItem(GOOD);
    await answerItem(GOOD, NOW + 23 * HOUR_MS);

    expect(await answerItem(GOOD, NOW + 24 * HOUR_MS)).toMatchObject({ balanceMinutes: 6 });
  });

  test('earns nothing after the date is set back two days', async () => {
    const { answerItem } = await createFixture();
    await answerItem(GOOD);

    const outcome = await answerItem(GOOD, NOW - 48 * HOUR_MS);

    expect(outcome).toMatchObject({ minutesEarned: 0, balanceMinutes: 3 });
  });

  test.each([
    ['a wrong answer', AGAIN],
    ['an oral score that rounds to 0 minutes', createOralAnswer(45)],
  ])('starts no cooldown on %s', async (_description, answer) => {
    const { answerItem, readTable } = await createFixture({ difficulty: 1 });

    await answerItem(answer);

    expect(await readTable('items')).toMatchObject([{ lastEarnedAt: null }]);
  });

  test.each([
    { oralScore: 39, grade: 1, minutesEarned: 0 },
    { oralScore: 40, grade: 3, minutesEarned: 1 },
    { oralScore: 59, grade: 3, minutesEarned: 2 },
    { oralScore: 60, grade: 4, minutesEarned: 2 },
    { oralScore: 79, grade: 4, minutesEarned: 2 },
    { oralScore: 80, grade: 5, minutesEarned: 2 },
    { oralScore: 100, grade: 5, minutesEarned: 3 },
  ])('stores oral score $oralScore as grade $grade and $minutesEarned min', async (expected) => {
    const { answerItem, readTable } = await createFixture({ type: 'oral' });

    await answerItem(createOralAnswer(expected.oralScore));

    expect(await readTable('attempts')).toMatchObject([{ ...expected, transcript: 'By osmosis.' }]);
  });
});

describe('the review state', () => {
  test('has an interval of 1 and then 6 days after Good on consecutive days', async () => {
    const { answerItem, readTable } = await createFixture();

    await answerItem(GOOD);
    expect(await readTable('items')).toMatchObject([{ intervalDays: 1, dueDate: '2027-02-11' }]);

    await answerItem(GOOD, NOW + 24 * HOUR_MS);
    expect(await readTable('items')).toMatchObject([{ intervalDays: 6, dueDate: '2027-02-17' }]);
  });

  test.each([GOOD, AGAIN])(
    'keeps its schedule after practice with grade $grade',
    async (answer) => {
      const schedule = { ease: 2.2, intervalDays: 6, repetitions: 2, dueDate: '2027-02-12' };
      const { answerItem, readTable } = await createFixture(schedule);

      await answerItem(answer);

      expect(await readTable('items')).toMatchObject([{ ...schedule, lapses: 0 }]);
    },
  );

  test('records the time of a wrong practice answer', async () => {
    const { answerItem, readTable } = await createFixture({ dueDate: '2027-02-12' });

    await answerItem(AGAIN);

    expect(await readTable('items')).toMatchObject([{ lastFailedAt: NOW }]);
  });
});

describe('the history', () => {
  test.each([
    ['daily_activity', { localDate: '2027-02-10', attemptCount: 2, newItemCount: 1 }],
    ['sessions', { ...SESSION, endedAt: NOW + HOUR_MS, itemsAnswered: 2 }],
  ])('accumulates answers in one row of %s', async (tableName, expectedColumns) => {
    const { answerItem, readTable } = await createFixture();

    await answerItem(AGAIN);
    await answerItem(GOOD, NOW + HOUR_MS);

    expect(await readTable(tableName)).toMatchObject([
      { ...expectedColumns, correctCount: 1, minutesEarned: 3, studySeconds: 14 },
    ]);
  });

  test('is rolled back with the review state if the ledger write fails', async () => {
    const { runtime, answerItem, readTable } = await createFixture();
    await runtime.database.runTransaction((connection) =>
      connection.execAsync(`CREATE TRIGGER fail_insert BEFORE INSERT ON ledger_entries
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
    );

    await expect(answerItem(GOOD)).rejects.toThrow('disk is full');

    expect(await readTable('items')).toMatchObject([{ dueDate: null, lastEarnedAt: null }]);
    expect(await readTable('attempts')).toEqual([]);
    expect(await readTable('sessions')).toEqual([]);
    expect(await readTable('daily_activity')).toEqual([]);
  });

  test('is unchanged by an answer to a deleted item', async () => {
    const { answerItem, readTable } = await createFixture();

    expect(await answerItem({ ...GOOD, itemId: 'deleted' })).toBeNull();
    expect(await readTable('daily_activity')).toEqual([]);
  });
});

test.each([
  { dueDate: '2027-02-10', kind: 'review', intervalDays: 15 },
  { dueDate: '2027-02-12', kind: 'practice', intervalDays: 6 },
])('logs a $kind attempt with the interval after it', async ({ dueDate, ...expected }) => {
  const { answerItem, readTable } = await createFixture({
    dueDate,
    repetitions: 2,
    intervalDays: 6,
  });

  await answerItem(GOOD);

  expect(await readTable('attempts')).toMatchObject([expected]);
});

test('stores only the attempt and the study time of a repeated mistake', async () => {
  const { answerItem, readTable } = await createFixture();
  await answerItem(AGAIN);
  const expectedItems = await readTable('items');

  await answerItem({ ...GOOD, isRelearning: true }, NOW + HOUR_MS);

  expect(await readTable('items')).toEqual(expectedItems);
  expect(await readTable('ledger_entries')).toEqual([]);
  expect(await readTable('attempts')).toMatchObject([{ kind: 'review' }, { kind: 'relearn' }]);
  expect(await readTable('daily_activity')).toMatchObject([
    { attemptCount: 1, correctCount: 0, studySeconds: 14 },
  ]);
});
