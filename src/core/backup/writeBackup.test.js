import { writeBackup } from './writeBackup';
import { writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';

const LARGE_SEED = { courses: [{ items: Array(1249).fill({}) }] };

test('writes at most 500 rows per line', async () => {
  const text = await writeBackupText(await createTestRuntime(LARGE_SEED));

  const records = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const itemBatches = records.filter((record) => record.table === 'items');

  expect(itemBatches.map((batch) => batch.rows.length)).toEqual([500, 500, 249]);
});

test('reports the share of rows written after each batch', async () => {
  const onProgress = jest.fn();

  await writeBackup(await createTestRuntime(LARGE_SEED), { now: 0, onProgress });

  const ratios = onProgress.mock.calls.flat().map((ratio) => ratio.toFixed(1));
  expect([...new Set(ratios)]).toEqual(['0.0', '0.4', '0.8', '1.0']);
});

test('is unaffected by a transaction that is requested while it runs', async () => {
  const runtime = await createTestRuntime(LARGE_SEED);

  const [text] = await Promise.all([
    writeBackupText(runtime),
    runtime.database.runTransaction((connection) => connection.execAsync('DELETE FROM courses')),
  ]);

  expect(text).toContain('Question 1249');
});
