import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { foldSearchText } from '../../../core/content/foldSearchText';
import { listCourseItems } from '../../../core/courses/itemRepository';
import { useAndroidBackHandler } from '../../../shared/hooks/useAndroidBackHandler';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

const INITIAL_ITEM_LIMIT = 50;

/** @typedef {import('../../../core/courses/itemRepository').ItemSummary} ItemSummary */

/**
 * @typedef {object} ItemSearch
 * @property {import('../../../shared/hooks/useDatabaseQuery').DatabaseQuery<ItemSummary[]>} query
 * @property {ItemSummary[] | undefined} items The loaded items whose prompt or answer matches.
 * @property {string} searchText
 * @property {(searchText: string) => void} setSearchText
 * @property {boolean} isActive True from the focus of the search field until the search is closed.
 * @property {() => void} openSearch
 * @property {() => void} closeSearch
 * @property {() => void} loadMoreItems Doubles the limit, so a full scroll reads a linear number of rows.
 */

/**
 * Loads the first items of a course, or all of them during a search. They are matched here and not
 * in SQL, because SQLite folds the case of ASCII only.
 *
 * @param {string} courseId
 * @returns {ItemSearch}
 */
export function useItemSearch(courseId) {
  const [searchText, setSearchText] = useState('');
  const [isActive, setIsActive] = useState(false);
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const maxCount = isActive ? undefined : itemLimit;
  const query = useDatabaseQuery(
    useCallback(
      (connection) => listCourseItems(connection, courseId, maxCount),
      [courseId, maxCount],
    ),
  );

  const foldedTexts = useMemo(
    () => query.data?.map(({ prompt, answer }) => foldSearchText(`${prompt} ${answer}`)),
    [query.data],
  );
  const items = useMemo(() => {
    const foldedSearchText = foldSearchText(searchText);
    return query.data?.filter((_, index) => foldedTexts[index].includes(foldedSearchText));
  }, [query.data, foldedTexts, searchText]);

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setSearchText('');
    setIsActive(false);
  }, []);
  useAndroidBackHandler(closeSearch, useIsFocused() && isActive);

  const openSearch = () => setIsActive(true);

  function loadMoreItems() {
    if (query.data?.length === itemLimit) {
      setItemLimit(2 * itemLimit);
    }
  }

  return {
    query,
    items,
    searchText,
    setSearchText,
    isActive,
    openSearch,
    closeSearch,
    loadMoreItems,
  };
}
