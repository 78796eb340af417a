import { formatClockTime, formatLocalDate } from './formatters';
import { countDaysBetween, getLocalDate } from '../time/localDate';
import { MINUTE_MS } from '../time/timeUnits';

const RELATIVE_DAY_KEYS = ['today', 'tomorrow'];

/**
 * Translates a message about a future time. The time is rounded up to the minute, so that the
 * message is true when the clock shows it.
 *
 * @param {import('i18next').TFunction} t
 * @param {string} keyPrefix A key with the children `today`, `tomorrow` and `later`.
 * @param {{ timestamp: number, now: number }} times Epoch milliseconds.
 * @returns {string}
 */
export function translateFutureTime(t, keyPrefix, { timestamp, now }) {
  const roundedTimestamp = Math.ceil(timestamp / MINUTE_MS) * MINUTE_MS;
  const localDate = getLocalDate(roundedTimestamp);
  const dayKey = RELATIVE_DAY_KEYS[countDaysBetween(getLocalDate(now), localDate)] ?? 'later';
  return t(`${keyPrefix}.${dayKey}`, {
    time: formatClockTime(roundedTimestamp),
    date: formatLocalDate(localDate),
  });
}
