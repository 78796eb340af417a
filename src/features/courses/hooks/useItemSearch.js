import { useCallback, useState } from 'react';

import { searchCourseItems } from '../../../shared/database/itemRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

const INITIAL_MAX_COUNT = 50;

/** @typedef {import('../../../shared/database/itemRepository').ItemSummary} ItemSummary */

/**
 * @typedef {object} ItemSearch
 * @property {import('../../../shared/hooks/useDatabaseQuery').DatabaseQuery<ItemSummary[]>} query
 * @property {string} searchText
 * @property {(searchText: string) => void} changeSearchText
 * @property {boolean} isActive True from the focus of the search field until the search is closed.
 * @property {(isActive: boolean) => void} setIsActive
 * @property {() => void} loadMoreItems
 */

/**
 * Loads the first items that match the search text. `loadMoreItems` doubles their number, so
 * scrolling through a whole course reads a number of rows that is linear in its size.
 *
 * @param {string} courseId
 * @returns {ItemSearch}
 */
export function useItemSearch(courseId) {
  const [filter, setFilter] = useState({ searchText: '', maxCount: INITIAL_MAX_COUNT });
  const [isActive, setIsActive] = useState(false);
  const query = useDatabaseQuery(
    useCallback(
      (connection) => searchCourseItems(connection, { courseId, ...filter }),
      [courseId, filter],
    ),
  );

  function loadMoreItems() {
    if (query.data?.length === filter.maxCount) {
      setFilter({ ...filter, maxCount: 2 * filter.maxCount });
    }
  }

  return {
    query,
    searchText: filter.searchText,
    changeSearchText: (searchText) => setFilter({ searchText, maxCount: INITIAL_MAX_COUNT }),
    isActive,
    setIsActive,
    loadMoreItems,
  };
}
