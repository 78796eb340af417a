import { useEffect, useReducer, useState } from 'react';

import { MINUTE_MS } from '../domain/timeUnits';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRuntime } from './useRuntime';

/**
 * @template Data
 * @typedef {{ data: Data | undefined, error: Error | null, reload: () => void }} DatabaseQuery
 */

/**
 * Keeps the result of `loadData` current while the screen is visible. It runs again after every
 * commit, on focus, on foreground, and each minute, because due counts depend on the time. A hidden
 * screen runs no query.
 *
 * @template Data
 * @param {(connection: import('../database/openDatabase').Connection, now: number) => Promise<Data>} loadData
 *   A module-level or memoized function. The previous result stays while a new one loads.
 * @returns {DatabaseQuery<Data>} `data` is undefined until the first result.
 */
export function useDatabaseQuery(loadData) {
  const { database } = useRuntime();
  const isScreenVisible = useIsScreenVisible();
  const [result, setResult] = useState({ data: undefined, error: null });
  const [reloadCount, reload] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!isScreenVisible) {
      return undefined;
    }
    let isSubscribed = true;
    let isQueued = false;

    async function runQuery() {
      // A read that has not started yet will see every commit made so far.
      if (isQueued) {
        return;
      }
      isQueued = true;
      const nextResult = await database
        .runRead((connection) => {
          isQueued = false;
          return loadData(connection, Date.now());
        })
        .then(
          (data) => ({ data, error: null }),
          (error) => ({ data: undefined, error }),
        );
      if (isSubscribed) {
        setResult(nextResult);
      }
    }

    runQuery();
    const unsubscribe = database.subscribeToCommits(runQuery);
    const intervalId = setInterval(runQuery, MINUTE_MS);
    return () => {
      isSubscribed = false;
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [database, loadData, isScreenVisible, reloadCount]);

  return { ...result, reload };
}
