import { openDatabase } from './openDatabase';
import { watchQuery } from './watchQuery';
import { openSqlJsConnection } from '../../../test/openSqlJsConnection';
import { MINUTE_MS } from '../time/timeUnits';

let database;
let loadData;
let watcher;

function commitEmptyTransaction() {
  return database.runTransaction(async () => {});
}

beforeEach(async () => {
  database = await openDatabase(await openSqlJsConnection());
  jest.useFakeTimers({ now: 0 });
  loadData = jest.fn(async () => null);
  watcher = watchQuery(database, loadData, () => {});
  await jest.advanceTimersByTimeAsync(0);
  loadData.mockClear();
});

test('runs after a commit', async () => {
  await commitEmptyTransaction();
  await jest.advanceTimersByTimeAsync(0);

  expect(loadData).toHaveBeenCalledTimes(1);
});

test('merges runs that are requested before the read starts', async () => {
  await Promise.all([watcher.runQuery(), watcher.runQuery(), watcher.runQuery()]);

  expect(loadData).toHaveBeenCalledTimes(1);
});

test('runs after a minute with the current time', async () => {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(loadData).toHaveBeenCalledWith(expect.anything(), MINUTE_MS);
});

test('does not run after stopWatching', async () => {
  watcher.stopWatching();

  await commitEmptyTransaction();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(loadData).not.toHaveBeenCalled();
});
