/**
 * @template Counters
 * @param {string[]} localDates
 * @param {(Counters & { localDate: string })[]} rows
 * @param {Counters} emptyCounters For a date without a row.
 * @returns {(Counters & { localDate: string })[]} One row for each of `localDates`.
 */
export function fillMissingDates(localDates, rows, emptyCounters) {
  const rowsByDate = new Map(rows.map((row) => [row.localDate, row]));
  return localDates.map(
    (localDate) => rowsByDate.get(localDate) ?? { localDate, ...emptyCounters },
  );
}
