import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from './useRuntime';
import { createSearchIndex } from '../../core/content/search/createSearchIndex';

/**
 * Searches the items of a course. The previous result stays while the next one is computed.
 *
 * @param {string} courseId
 * @param {string} searchText
 * @param {{ isActive: boolean, maxCount: number }} options While `isActive`, the course is read
 *   ahead of the first keystroke and kept in memory.
 * @returns {{ itemIds: string[] | null, isSearching: boolean, error: Error | null }} `itemIds` is
 *   null while `searchText` is blank.
 */
export function useItemSearch(courseId, searchText, { isActive, maxCount }) {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  const hasText = searchText.trim() !== '';
  const isEnabled = isActive || hasText;
  const indexRef = useRef(null);
  const [result, setResult] = useState({ searchText: '', itemIds: [], error: null, version: 0 });
  const [commitCount, setCommitCount] = useState(0);
  const [version, setVersion] = useState(0);

  // A commit restarts the search only once it has finished, so that an import cannot starve it.
  if (result.version === version && version !== commitCount) {
    setVersion(commitCount);
  }

  useEffect(
    () =>
      isEnabled
        ? database.subscribeToCommits(() => setCommitCount((count) => count + 1))
        : undefined,
    [database, isEnabled],
  );

  useEffect(() => {
    indexRef.current = isEnabled ? createSearchIndex(database, courseId) : null;
  }, [courseId, database, isEnabled, version]);

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    function publishResult(itemIds = [], error = null) {
      if (!signal.aborted) {
        setResult({ searchText, itemIds, error, version });
      }
    }
    const { findItemIds, loadAllPages } = indexRef.current;
    const search = hasText ? findItemIds(searchText, { maxCount, signal }) : loadAllPages(signal);
    search.then(publishResult, (error) => publishResult([], error));
    return () => controller.abort();
  }, [courseId, hasText, isEnabled, isFocused, maxCount, searchText, version]);

  return {
    itemIds: hasText ? result.itemIds : null,
    isSearching: hasText && result.searchText !== searchText,
    error: result.error,
  };
}
