import i18next from 'i18next';

import { formatLocalDate } from './formatters';
import { countDaysBetween } from '../time/localDate';

const RELATIVE_DAY_KEYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/**
 * @param {string} localDate
 * @param {string} today
 * @returns {string} "Yesterday", "Today", "Tomorrow", or a date such as "Mon, Jan 4".
 */
export function formatDayName(localDate, today) {
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, localDate)];
  return relativeDayKey
    ? i18next.t(`stats.day.${relativeDayKey}`)
    : formatLocalDate(localDate, { weekday: 'short', month: 'short', day: 'numeric' });
}
