import { MINUTE_MS } from '../time/timeUnits';

/**
 * @template Data
 * @typedef {(connection: import('./openDatabase').Connection, now: number) => Promise<Data>} DataLoader
 */

/**
 * Runs `loadData` now, after every commit, and each minute, because due counts depend on the time.
 *
 * @template Data
 * @param {import('./openDatabase').Database} database
 * @param {DataLoader<Data>} loadData
 * @param {(result: { data: Data | undefined, error: Error | null }) => void} onResult
 * @returns {{ runQuery: () => Promise<void>, stopWatching: () => void }}
 */
export function watchQuery(database, loadData, onResult) {
  let isWatching = true;
  let isQueued = false;

  async function runQuery() {
    // A read that has not started yet will see every commit made so far.
    if (isQueued) {
      return;
    }
    isQueued = true;
    const result = await database
      .runRead((connection) => {
        isQueued = false;
        return loadData(connection, Date.now());
      })
      .then(
        (data) => ({ data, error: null }),
        (error) => ({ data: undefined, error }),
      );
    if (isWatching) {
      onResult(result);
    }
  }

  runQuery();
  const unsubscribe = database.subscribeToCommits(runQuery);
  const intervalId = setInterval(runQuery, MINUTE_MS);

  function stopWatching() {
    isWatching = false;
    unsubscribe();
    clearInterval(intervalId);
  }

  return { runQuery, stopWatching };
}
