import { reuseWriteStatements } from './reuseWriteStatements';

const UPDATE_SQL = 'UPDATE items SET ease = ?';

function createFixture() {
  const statement = {
    executeAsync: jest.fn(async () => ({ changes: 1 })),
    finalizeAsync: jest.fn(),
  };
  const nativeConnection = { prepareAsync: jest.fn(async () => statement), runAsync: jest.fn() };
  return { statement, nativeConnection, connection: reuseWriteStatements(nativeConnection) };
}

test('prepares a repeated write once', async () => {
  const { connection, nativeConnection, statement } = createFixture();

  await connection.runAsync(UPDATE_SQL, [2]);
  await connection.runAsync(UPDATE_SQL, [3]);

  expect(nativeConnection.prepareAsync).toHaveBeenCalledTimes(1);
  expect(statement.executeAsync.mock.calls).toEqual([[[2]], [[3]]]);
});

test('does not keep a statement that returns rows', async () => {
  const { connection, nativeConnection } = createFixture();

  await connection.runAsync('DELETE FROM items RETURNING id');

  expect(nativeConnection.runAsync).toHaveBeenCalledTimes(1);
});

test('prepares a statement again after it failed', async () => {
  const { connection, nativeConnection, statement } = createFixture();
  statement.executeAsync.mockRejectedValueOnce(new Error('CHECK constraint failed'));
  await expect(connection.runAsync(UPDATE_SQL, [1])).rejects.toThrow('CHECK constraint failed');

  await connection.runAsync(UPDATE_SQL, [2]);

  expect(nativeConnection.prepareAsync).toHaveBeenCalledTimes(2);
});

test('keeps at most 32 statements', async () => {
  const { connection, statement } = createFixture();

  for (let rowId = 0; rowId < 40; rowId += 1) {
    await connection.runAsync(`DELETE FROM items WHERE rowid = ${rowId}`);
  }

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(8);
});
