import { formatTimeSpan } from '../../platform/i18n/formatTimeSpan';

/**
 * @param {import('../../core/pomodoro/runPreferences').RunPreferences} preferences
 * @returns {string} The length of a whole run, breaks included.
 */
export function formatRunDuration({ workMinutes, breakMinutes, cycleCount }) {
  return formatTimeSpan((workMinutes + breakMinutes) * cycleCount * 60);
}
