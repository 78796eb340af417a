import { reuseStatements } from './reuseStatements';

const UPDATE_SQL = 'UPDATE items SET ease = ?';
const SELECT_SQL = 'SELECT id FROM items';

function createFixture() {
  const result = {
    getAllAsync: async () => [{ id: 1 }, { id: 2 }],
    getFirstAsync: async () => ({ id: 1 }),
    resetAsync: jest.fn(),
  };
  const statement = {
    executeAsync: jest.fn(async () => result),
    finalizeAsync: jest.fn(),
  };
  const nativeConnection = { prepareAsync: jest.fn(async () => statement), runAsync: jest.fn() };
  return { result, statement, nativeConnection, connection: reuseStatements(nativeConnection) };
}

test('prepares a repeated write once', async () => {
  const { connection, nativeConnection, statement } = createFixture();

  await connection.runAsync(UPDATE_SQL, [2]);
  await connection.runAsync(UPDATE_SQL, [3]);

  expect(nativeConnection.prepareAsync).toHaveBeenCalledTimes(1);
  expect(statement.executeAsync.mock.calls).toEqual([[[2]], [[3]]]);
});

test('prepares a repeated read once', async () => {
  const { connection, nativeConnection } = createFixture();
  await connection.getAllAsync(SELECT_SQL);

  expect(await connection.getAllAsync(SELECT_SQL)).toEqual([{ id: 1 }, { id: 2 }]);
  expect(nativeConnection.prepareAsync).toHaveBeenCalledTimes(1);
});

test('resets a statement of which only the first row was read', async () => {
  const { connection, result } = createFixture();

  expect(await connection.getFirstAsync(SELECT_SQL)).toEqual({ id: 1 });
  expect(result.resetAsync).toHaveBeenCalledTimes(1);
});

test('does not keep a write that returns rows', async () => {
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

test('keeps at most 64 statements', async () => {
  const { connection, statement } = createFixture();

  for (let rowId = 0; rowId < 72; rowId += 1) {
    await connection.runAsync(`DELETE FROM items WHERE rowid = ${rowId}`);
  }

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(8);
});
