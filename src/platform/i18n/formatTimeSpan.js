import i18next from 'i18next';

import { formatDecimal } from './formatters';

/**
 * @param {number} totalSeconds
 * @returns {string} The nearest whole minute, such as "29 min", "3h 20" or "2h".
 */
export function formatTimeSpan(totalSeconds) {
  const totalMinutes = Math.round(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalSeconds > 0 && totalMinutes === 0) {
    return i18next.t('pomodoro.duration.underMinute');
  }
  if (hours === 0) {
    return i18next.t('common.minutes', { count: minutes });
  }
  return minutes === 0
    ? i18next.t('pomodoro.duration.hours', { hours })
    : i18next.t('pomodoro.duration.hoursAndMinutes', {
        hours,
        minutes: formatDecimal(minutes, { minimumIntegerDigits: 2 }),
      });
}
