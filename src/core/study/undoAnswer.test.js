import fc from 'fast-check';

import { submitAnswer } from './submitAnswer';
import { undoAnswer } from './undoAnswer';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { HOUR_MS } from '../../platform/time/timeUnits';
import { appendLedgerEntry, getBalanceMinutes } from '../ledger/ledgerRepository';

const NOW = new Date(2027, 1, 10, 12).getTime();
const TABLE_NAMES = ['items', 'attempts', 'sessions', 'ledger_entries', 'daily_activity'];

function createRuntimeWithItem(balanceMinutes) {
  return createTestRuntime({
    balanceMinutes,
    courses: [{ items: [{ id: 'item', difficulty: 3 }] }],
  });
}

async function answerItem(runtime, grade, now = NOW, answerMode = 'flip') {
  const session = { id: `session${now}`, kind: 'study', startedAt: now };
  const answer = { itemId: 'item', session, grade, answerMode, studySeconds: 7 };
  return (await submitAnswer(runtime, answer, now)).undoRecord;
}

function readTables(runtime) {
  return Promise.all(TABLE_NAMES.map((name) => selectRows(runtime, `SELECT * FROM ${name}`)));
}

function spendFiveMinutes({ database }) {
  const debit = { id: 'debit', delta: -5, reason: 'unlock', createdAt: NOW };
  return database.runTransaction((connection) => appendLedgerEntry(connection, debit));
}

test('restores every table after any history of answers', async () => {
  const answers = fc.array(
    fc.record({ grade: fc.constantFrom(1, 3, 4, 5), delayHours: fc.integer({ min: 1, max: 60 }) }),
    { minLength: 1, maxLength: 6 },
  );
  await fc.assert(
    fc.asyncProperty(answers, async (history) => {
      const runtime = await createRuntimeWithItem(0);
      let now = NOW;
      for (const { grade, delayHours } of history) {
        now += delayHours * HOUR_MS;
        const expectedTables = await readTables(runtime);
        await undoAnswer(runtime, await answerItem(runtime, grade, now));
        expect(await readTables(runtime)).toEqual(expectedTables);
        await answerItem(runtime, grade, now);
      }
    }),
    { numRuns: 20 },
  );
});

test('changes nothing once its minutes are spent', async () => {
  const runtime = await createRuntimeWithItem(4);
  const undoRecord = await answerItem(runtime, 4);
  await spendFiveMinutes(runtime);
  const expectedTables = await readTables(runtime);

  expect(await undoAnswer(runtime, undoRecord)).toBe(false);
  expect(await readTables(runtime)).toEqual(expectedTables);
});

test('takes the minutes back after an unlock that did not need them', async () => {
  const runtime = await createRuntimeWithItem(6);
  const undoRecord = await answerItem(runtime, 4);
  await spendFiveMinutes(runtime);

  await undoAnswer(runtime, undoRecord);

  expect(await runtime.database.runRead(getBalanceMinutes)).toBe(1);
});

test('refuses to undo an answer twice', async () => {
  const runtime = await createRuntimeWithItem(0);
  const undoRecord = await answerItem(runtime, 1);
  await undoAnswer(runtime, undoRecord);

  expect(await undoAnswer(runtime, undoRecord)).toBe(false);
});

test('refuses to undo a checked answer', async () => {
  const runtime = await createRuntimeWithItem(0);

  expect(await undoAnswer(runtime, await answerItem(runtime, 1, NOW, 'type'))).toBe(false);
});

test('refuses to undo an answer that a later one follows', async () => {
  const runtime = await createRuntimeWithItem(0);
  const undoRecord = await answerItem(runtime, 1);
  await answerItem(runtime, 1, NOW + HOUR_MS);

  expect(await undoAnswer(runtime, undoRecord)).toBe(false);
});

test("keeps the day's spent minutes when its only answer is undone", async () => {
  const runtime = await createTestRuntime({
    courses: [{ items: [{ id: 'item' }] }],
    dailyActivity: { '2027-02-10': { minutesSpent: 5 } },
  });

  await undoAnswer(runtime, await answerItem(runtime, 1));

  expect(await selectRows(runtime, 'SELECT minutesSpent FROM daily_activity')).toEqual([
    { minutesSpent: 5 },
  ]);
});
