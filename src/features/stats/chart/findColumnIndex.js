/**
 * @param {number} x Points from the left edge of the chart; a drag can take it outside.
 * @param {{ width: number, columnCount: number, direction: 'ltr' | 'rtl' }} chart
 * @returns {number} The index of the nearest column, counted in reading order.
 */
export function findColumnIndex(x, { width, columnCount, direction }) {
  const startOffset = direction === 'rtl' ? width - x : x;
  const columnIndex = Math.floor((startOffset / width) * columnCount);
  return Math.min(columnCount - 1, Math.max(0, columnIndex));
}
