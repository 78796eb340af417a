import i18next from 'i18next';

// Constructing an Intl formatter costs far more than using one, and lists format every row.
const formatterCache = new Map();
let hourCycle;

function getFormatter(formatterName, options) {
  const cacheKey = JSON.stringify([formatterName, i18next.language, options]);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Intl[formatterName](i18next.language, options));
  }
  return formatterCache.get(cacheKey);
}

/**
 * @param {boolean | null} uses24HourClock Null selects the default of the language.
 * @returns {void}
 */
export function setClockPreference(uses24HourClock) {
  hourCycle = { true: 'h23', false: 'h12' }[uses24HourClock];
}

/**
 * @param {number} value
 * @param {Intl.NumberFormatOptions} [options]
 * @returns {string}
 */
export function formatDecimal(value, options) {
  return getFormatter('NumberFormat', options).format(value);
}

/**
 * @param {number} ratio From 0 to 1.
 * @returns {string} A whole percentage, such as "64%". Only 0 gives 0%, and only 1 gives 100%.
 */
export function formatPercentage(ratio) {
  const isPartial = ratio > 0 && ratio < 1;
  const displayedRatio = isPartial ? Math.min(Math.max(ratio, 0.01), 0.99) : ratio;
  return formatDecimal(displayedRatio, { style: 'percent' });
}

/**
 * @param {number} totalSeconds A whole number.
 * @returns {string} Minutes and seconds, such as "18:04".
 */
export function formatCountdown(totalSeconds) {
  const minutes = formatDecimal(Math.floor(totalSeconds / 60));
  const seconds = formatDecimal(totalSeconds % 60, { minimumIntegerDigits: 2 });
  return `${minutes}:${seconds}`;
}

/**
 * @param {number} dayMinute Minutes since midnight.
 * @returns {string} Such as "9:56 AM".
 */
export function formatDayMinute(dayMinute) {
  // A cached formatter keeps the time zone that it was created in, so it is given UTC fields.
  return getFormatter('DateTimeFormat', {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle,
    timeZone: 'UTC',
  }).format(Date.UTC(1970, 0, 1, 0, dayMinute));
}

/**
 * @param {number} timestamp Epoch milliseconds.
 * @returns {string} The local time of day, such as "9:56 AM".
 */
export function formatClockTime(timestamp) {
  const localTime = new Date(timestamp);
  return formatDayMinute(localTime.getHours() * 60 + localTime.getMinutes());
}

/**
 * @param {number} weekday From 0 for Sunday.
 * @param {'narrow' | 'short' | 'long'} width
 * @returns {string}
 */
export function formatWeekday(weekday, width) {
  // 4 January 1970 was a Sunday.
  return getFormatter('DateTimeFormat', { weekday: width, timeZone: 'UTC' }).format(
    Date.UTC(1970, 0, 4 + weekday),
  );
}

/**
 * @param {string} localDate
 * @param {Intl.DateTimeFormatOptions} [options] The default gives "Jan 8".
 * @returns {string}
 */
export function formatLocalDate(localDate, options = { month: 'short', day: 'numeric' }) {
  // A date without a time parses as midnight UTC.
  return getFormatter('DateTimeFormat', { ...options, timeZone: 'UTC' }).format(
    new Date(localDate),
  );
}
