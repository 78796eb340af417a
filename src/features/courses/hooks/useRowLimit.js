import { useState } from 'react';

/**
 * The number of rows that a list loads. It doubles, so a full scroll reads a linear number of rows.
 *
 * @param {number} initialMaxCount
 * @returns {[number, (loadedRows: unknown[] | undefined) => void]} The limit, and a function that
 *   raises it if `loadedRows` has reached it.
 */
export function useRowLimit(initialMaxCount) {
  const [maxCount, setMaxCount] = useState(initialMaxCount);

  function raiseLimit(loadedRows) {
    if (loadedRows?.length === maxCount) {
      setMaxCount(2 * maxCount);
    }
  }

  return [maxCount, raiseLimit];
}
