import { openSqlJsConnection } from '../../../test/openSqlJsConnection';
import { isStorageFullError } from '../errors';
import { openDatabase } from './openDatabase';

let database;

function insertValue(connection, value) {
  return connection.runAsync('INSERT INTO samples (value) VALUES (?)', [value]);
}

async function insertAndThrow(connection) {
  await insertValue(connection, 'rolled back');
  throw new Error('write failed');
}

function listRows() {
  return database.runRead((connection) => connection.getAllAsync('SELECT value FROM samples'));
}

beforeEach(async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync('CREATE TABLE samples (value TEXT)');
  database = await openDatabase(connection);
});

test('rolls back a transaction that throws', async () => {
  await expect(database.runTransaction(insertAndThrow)).rejects.toThrow('write failed');

  expect(await listRows()).toEqual([]);
});

test('commits a transaction that overlaps a failing one', async () => {
  await Promise.allSettled([
    database.runTransaction(insertAndThrow),
    database.runTransaction((connection) => insertValue(connection, 'committed')),
  ]);

  expect(await listRows()).toEqual([{ value: 'committed' }]);
});

test('hides uncommitted rows from a concurrent read', async () => {
  const [, readResult] = await Promise.allSettled([
    database.runTransaction(insertAndThrow),
    listRows(),
  ]);

  expect(readResult.value).toEqual([]);
});

test('notifies a subscriber of a commit', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction((connection) => insertValue(connection, 'committed'));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('rejects with a storage-full error when the database cannot grow', async () => {
  await database.runRead((connection) => connection.execAsync('PRAGMA max_page_count = 1'));

  const error = await database
    .runTransaction((connection) => insertValue(connection, 'x'.repeat(100_000)))
    .catch((rejection) => rejection);

  expect(isStorageFullError(error)).toBe(true);
});

test('enforces foreign keys again after a bulk transaction throws', async () => {
  await Promise.allSettled([database.runBulkTransaction(insertAndThrow)]);

  const row = await database.runRead((connection) =>
    connection.getFirstAsync('PRAGMA foreign_keys'),
  );

  expect(row).toEqual({ foreign_keys: 1 });
});
