import { createSessionStore } from './createSessionStore';
import { createTestRuntime, selectRows } from '../../../../test/createTestRuntime';

/** Starts a session on its first item. The ids are `item0`, `item1` and so on. */
async function startSession(itemTypes) {
  const entries = itemTypes.map((type, index) => ({ id: `item${index}`, type }));
  const runtime = await createTestRuntime({ courses: [{ items: entries }] });
  const { getState } = createSessionStore(runtime, { entries, kind: 'study', omitsOral: false });
  await getState().showNextItem(null);
  const executeSql = (sql) =>
    runtime.database.runTransaction((connection) => connection.execAsync(sql));
  return { runtime, getState, executeSql };
}

test('sums the answers of a finished session', async () => {
  const { getState } = await startSession(['quiz', 'quiz']);

  for (const grade of [4, 1]) {
    await getState().answerItem({ grade });
    await getState().showNextItem(null);
  }

  expect(getState()).toMatchObject({
    step: null,
    totals: { attemptCount: 2, correctCount: 1, minutesEarned: 1 },
  });
});

test('skips an item that was deleted while it was queued', async () => {
  const { getState, executeSql } = await startSession(['quiz', 'quiz', 'quiz']);
  await executeSql(`DELETE FROM items WHERE id = 'item1'`);

  await getState().showNextItem(null);

  expect(getState().step.item.id).toBe('item2');
});

test('has no result if the answer is not committed', async () => {
  const { getState, executeSql } = await startSession(['quiz']);
  await executeSql('DROP TABLE attempts');

  await expect(getState().answerItem({ grade: 4 })).rejects.toThrow('no such table');

  expect(getState().step.result).toBeNull();
});

describe('with an oral skip reason', () => {
  test('drops every remaining oral item', async () => {
    const { getState } = await startSession(['oral', 'quiz', 'oral']);

    await getState().showNextItem('declined');

    expect(getState()).toMatchObject({ step: { item: { id: 'item1' } }, pendingEntries: [] });
  });

  test('sets noticeReason for one step', async () => {
    const { getState } = await startSession(['quiz', 'oral', 'quiz', 'oral', 'quiz']);

    await getState().showNextItem('offline');
    expect(getState().noticeReason).toBe('offline');

    await getState().showNextItem('offline');
    expect(getState().noticeReason).toBeNull();
  });

  test('writes no attempt and uses none of the daily limit', async () => {
    const { runtime, getState } = await startSession(['oral']);

    await getState().showNextItem('denied');

    expect(await selectRows(runtime, 'SELECT * FROM attempts')).toEqual([]);
    expect(await selectRows(runtime, 'SELECT * FROM daily_activity')).toEqual([]);
  });
});
