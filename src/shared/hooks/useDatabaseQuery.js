import { useFocusEffect } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import { watchQuery } from '../../platform/database/watchQuery';

/**
 * @template Data
 * @typedef {{ data: Data | undefined, error: Error | null, reload: () => void }} DatabaseQuery
 */

/**
 * Keeps the result of `loadData` current while the screen is focused and in the foreground. A
 * hidden screen runs no query, and neither a change of focus nor an equal result causes a render.
 *
 * @template Data
 * @param {import('../../platform/database/watchQuery').DataLoader<Data>} loadData A module-level or memoized
 *   function. The previous result stays while a new one loads.
 * @returns {DatabaseQuery<Data>} `data` is undefined until the first result.
 */
export function useDatabaseQuery(loadData) {
  const { database, foregroundStore } = useRuntime();
  const isForeground = useStore(foregroundStore, (state) => state.isForeground);
  const [result, setResult] = useState({ data: undefined, error: null });
  const watcherRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return undefined;
      }
      watcherRef.current = watchQuery(database, loadData, (nextResult) => {
        setResult((previous) =>
          nextResult.error || !isDeepEqual(previous, nextResult) ? nextResult : previous,
        );
      });
      return watcherRef.current.stopWatching;
    }, [database, loadData, isForeground]),
  );

  return { ...result, reload: () => watcherRef.current?.runQuery() };
}
