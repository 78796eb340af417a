import { listBackupTables } from './backupTables';
import { selectRowBatches } from './rowBatchRepository';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { openSqlJsConnection } from '../../../test/openSqlJsConnection';

async function readBatches(sql) {
  const connection = await openSqlJsConnection();
  await connection.execAsync(sql);
  const [table] = await listBackupTables(connection);
  const batches = [];
  for await (const { rowsJson } of selectRowBatches(connection, table)) {
    batches.push(JSON.parse(rowsJson));
  }
  return batches;
}

function selectNumbers(count) {
  return `WITH RECURSIVE numbers (value) AS (
    SELECT 0 UNION ALL SELECT value + 1 FROM numbers WHERE value < ${count - 1})`;
}

test('no column holds a BLOB, which JSON cannot represent', async () => {
  const columns = await selectRows(
    await createTestRuntime(),
    `SELECT columns.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.type IN ('BLOB', 'ANY')`,
  );

  expect(columns).toEqual([]);
});

test('reads every row of a table with a composite key and no rowid', async () => {
  const batches = await readBatches(`
    CREATE TABLE pairs (minor INTEGER, major TEXT, PRIMARY KEY (major, minor)) WITHOUT ROWID;
    ${selectNumbers(1200)} INSERT INTO pairs SELECT value % 400, value / 400 FROM numbers`);

  expect(batches.flat()).toEqual(
    Array.from({ length: 1200 }, (_, index) => [index % 400, String(Math.floor(index / 400))]),
  );
});

test('ends a batch of long rows early', async () => {
  const batches = await readBatches(`
    CREATE TABLE notes (text TEXT);
    ${selectNumbers(5)} INSERT INTO notes SELECT hex(zeroblob(60000)) FROM numbers`);

  expect(batches.map((rows) => rows.length)).toEqual([2, 2, 1]);
});
