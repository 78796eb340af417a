import { CARDS_PER_BATCH, importDeck } from './importDeck';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';

const CARDS = Array.from({ length: 2 * CARDS_PER_BATCH }, (_, index) => ({
  front: `Front ${index}`,
  back: `Back ${index}`,
}));

function importCards(runtime, options) {
  return importDeck(
    runtime,
    { title: 'Vocabulary', language: 'en', cards: CARDS },
    { now: 0, signal: new AbortController().signal, onProgress: jest.fn(), ...options },
  );
}

test('stores every card in order', async () => {
  const runtime = await createTestRuntime();

  await importCards(runtime);

  const sql = 'SELECT prompt AS front, answer AS back FROM items ORDER BY sortOrder';
  expect(await selectRows(runtime, sql)).toEqual(CARDS);
});

test('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await importCards(await createTestRuntime(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('stores nothing when aborted between batches', async () => {
  const runtime = await createTestRuntime();
  const controller = new AbortController();

  await importCards(runtime, { signal: controller.signal, onProgress: () => controller.abort() });

  expect(await selectRows(runtime, 'SELECT id FROM courses UNION SELECT id FROM items')).toEqual(
    [],
  );
});

test('stores nothing when an insert fails', async () => {
  const runtime = await createTestRuntime({}, { createId: () => 'duplicate-id' });

  await expect(importCards(runtime)).rejects.toThrow('UNIQUE');

  expect(await selectRows(runtime, 'SELECT id FROM courses')).toEqual([]);
});
