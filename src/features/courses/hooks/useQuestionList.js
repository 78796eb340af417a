import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRowLimit } from './useRowLimit';
import { findItemSummaries, listItemSummaries } from '../../../core/courses/itemSummaryRepository';
import { useAndroidBackHandler } from '../../../shared/hooks/useAndroidBackHandler';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useItemSearch } from '../../../shared/hooks/useItemSearch';

const INITIAL_ITEM_LIMIT = 50;

/**
 * @typedef {object} QuestionList
 * @property {ReturnType<typeof useDatabaseQuery>} query The course's items, or those that match.
 * @property {() => void} loadMoreItems
 * @property {string} searchText
 * @property {(searchText: string) => void} setSearchText
 * @property {boolean} isSearchOpen From the focus of the search field until the search is closed.
 * @property {boolean} isSearching Whether more matches can still arrive.
 * @property {() => void} openSearch
 * @property {() => void} closeSearch
 */

/**
 * @param {string} courseId
 * @returns {QuestionList}
 */
export function useQuestionList(courseId) {
  const [searchText, setSearchText] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [maxCount, raiseLimit] = useRowLimit(INITIAL_ITEM_LIMIT);
  const { itemIds, isSearching, error } = useItemSearch(courseId, searchText, {
    isActive: isSearchOpen,
    maxCount,
  });
  const query = useDatabaseQuery(
    useCallback(
      (connection) =>
        itemIds
          ? findItemSummaries(connection, itemIds)
          : listItemSummaries(connection, courseId, { isHidden: false, maxCount }),
      [courseId, itemIds, maxCount],
    ),
  );

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setSearchText('');
    setIsSearchOpen(false);
  }, []);
  useAndroidBackHandler(closeSearch, useIsFocused() && isSearchOpen);

  return {
    query: error ? { ...query, data: undefined, error, reload: closeSearch } : query,
    loadMoreItems: () => raiseLimit(query.data),
    searchText,
    setSearchText,
    isSearchOpen,
    isSearching,
    openSearch: () => setIsSearchOpen(true),
    closeSearch,
  };
}
