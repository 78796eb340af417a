import { createSessionStore } from './createSessionStore';
import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';
import { appendLedgerEntry } from '../../ledger/ledgerRepository';

/** Starts a session on its first item. The ids are `item0`, `item1` and so on. */
async function startSession(itemTypes, { unlockMinutes } = {}) {
  const entries = itemTypes.map((type, index) => ({ id: `item${index}`, type }));
  const runtime = await createTestRuntime({ courses: [{ items: entries }] });
  const options = { entries, kind: 'study', omitsOral: false, unlockMinutes };
  const { getState } = await createSessionStore(runtime, options);
  await getState().showNextItem(false);

  /** Resolves to the ids of the answered items. */
  async function answerItems(...grades) {
    const itemIds = [];
    for (const grade of grades) {
      itemIds.push(getState().step.item.id);
      await getState().answerItem({ grade }, false);
      await getState().showNextItem(false);
    }
    return itemIds;
  }
  const executeSql = (sql) =>
    runtime.database.runTransaction((connection) => connection.execAsync(sql));
  return { runtime, getState, answerItems, executeSql };
}

test('sums the answers of a finished session', async () => {
  const { getState, answerItems } = await startSession(['quiz', 'quiz']);

  await answerItems(4, 1);

  expect(getState()).toMatchObject({
    step: null,
    totals: { attemptCount: 2, correctCount: 1, minutesEarned: 1 },
  });
});

test.each([
  ['deleted', `DELETE FROM items WHERE id = 'item1'`],
  ['hidden', `UPDATE items SET isSuspended = 1 WHERE id = 'item1'`],
])('skips an item that was %s while it was queued', async (_, sql) => {
  const { answerItems, executeSql } = await startSession(['quiz', 'quiz', 'quiz']);
  await executeSql(sql);

  expect(await answerItems(4, 4)).toEqual(['item0', 'item2']);
});

test('has no result if the answer is not committed', async () => {
  const { getState, executeSql } = await startSession(['quiz']);
  await executeSql('DROP TABLE attempts');

  await expect(getState().answerItem({ grade: 4 }, false)).rejects.toThrow('no such table');

  expect(getState().step.result).toBeNull();
});

test('pauses only on the self-graded card that reaches the unlock', async () => {
  const { getState } = await startSession(Array(3).fill('flashcard'), { unlockMinutes: 2 });

  await getState().answerItem({ grade: 4 }, false);
  await getState().answerItem({ grade: 4 }, false);

  expect(getState().step).toMatchObject({ item: { id: 'item1' }, result: { reachesUnlock: true } });
});

test('follows the balance after an unlock on another screen', async () => {
  const { runtime, getState, answerItems } = await startSession(['quiz', 'quiz']);
  await answerItems(4);
  const debit = { id: 'debit', delta: -1, reason: 'unlock', createdAt: 0 };
  await runtime.database.runTransaction((connection) => appendLedgerEntry(connection, debit));

  await getState().reloadItem(false);

  expect(getState().balanceMinutes).toBe(0);
});

describe('relearning', () => {
  test('repeats each mistake until it is right', async () => {
    const { getState, answerItems } = await startSession(['quiz', 'quiz', 'quiz']);
    await answerItems(1, 4, 1);

    await getState().startRelearning(false);

    expect(await answerItems(1, 4, 1, 4)).toEqual(['item0', 'item2', 'item0', 'item0']);
    expect(getState().step).toBeNull();
  });

  test('flips an oral mistake while orals are skipped', async () => {
    const { getState, answerItems } = await startSession(['oral']);
    await answerItems(1);

    await getState().startRelearning(true);

    expect(getState().step.question.answerMode).toBe('flip');
  });

  test('leaves out a mistake that was hidden', async () => {
    const { getState, executeSql } = await startSession(['quiz']);
    await getState().answerItem({ grade: 1 }, false);
    await executeSql('UPDATE items SET isSuspended = 1');

    await getState().reloadItem(false);

    expect(getState().mistakes).toEqual([]);
  });
});

describe('with skipsOral', () => {
  test('passes over oral items until it is false', async () => {
    const { getState, answerItems } = await startSession(['oral', 'oral', 'quiz']);

    await getState().showNextItem(true);

    expect(await answerItems(4, 4, 4)).toEqual(['item2', 'item0', 'item1']);
  });

  test('keeps the notice on the first step after the skip', async () => {
    const { getState } = await startSession(['oral', 'quiz', 'quiz']);
    await getState().showNextItem(true);
    const firstStepId = getState().step.id;

    await getState().answerItem({ grade: 4 }, true);
    await getState().showNextItem(true);

    expect(getState().noticeStepId).toBe(firstStepId);
  });

  test('writes no attempt and uses none of the daily limit', async () => {
    const { runtime, getState } = await startSession(['oral']);

    await getState().showNextItem(true);

    expect(await selectRows(runtime, 'SELECT * FROM attempts')).toEqual([]);
    expect(await selectRows(runtime, 'SELECT * FROM daily_activity')).toEqual([]);
  });
});
