import { listRecentLedgerEntries } from './ledgerRepository';
import { getLocalDate } from '../../platform/time/localDate';

const MAX_ENTRY_COUNT = 2000;

/**
 * @typedef {import('./ledgerRepository').LedgerEntry & {
 *   balanceAfter: number,
 *   entryCount: number,
 * }} BalanceChange One entry, or the sum of consecutive `answer` entries.
 */

/**
 * Groups the latest ledger entries by local date, newest first.
 *
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @returns {Promise<{ localDate: string, changes: BalanceChange[] }[]>}
 */
export async function loadMinuteHistory(connection) {
  const entries = await listRecentLedgerEntries(connection, MAX_ENTRY_COUNT);
  const days = [];

  for (const entry of entries) {
    const localDate = getLocalDate(entry.createdAt);
    if (days.at(-1)?.localDate !== localDate) {
      days.push({ localDate, changes: [] });
    }
    const { changes } = days.at(-1);
    const laterChange = changes.at(-1);
    if (entry.reason === 'answer' && laterChange?.reason === 'answer') {
      laterChange.delta += entry.delta;
      laterChange.entryCount += 1;
    } else {
      changes.push({ ...entry, entryCount: 1 });
    }
  }

  const isOldestDayPartial = entries.length === MAX_ENTRY_COUNT && days.length > 1;
  return isOldestDayPartial ? days.slice(0, -1) : days;
}
