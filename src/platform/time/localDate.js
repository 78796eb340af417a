import dayjs from 'dayjs';

// A local date is a calendar day in the phone's time zone. The format sorts chronologically.
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/**
 * @param {number} timestamp Epoch milliseconds.
 * @returns {string} The local date that contains `timestamp`.
 */
export function getLocalDate(timestamp) {
  return dayjs(timestamp).format(LOCAL_DATE_FORMAT);
}

/**
 * @param {string} localDate
 * @returns {number} Epoch milliseconds of the first instant of `localDate`.
 */
export function getLocalDateStart(localDate) {
  return dayjs(localDate).valueOf();
}

/**
 * @param {string} localDate
 * @param {number} dayMinute The clock's reading, in minutes since midnight.
 * @returns {number} Epoch milliseconds.
 */
export function getLocalTime(localDate, dayMinute) {
  return dayjs(localDate)
    .hour(Math.floor(dayMinute / 60))
    .minute(dayMinute % 60)
    .valueOf();
}

/**
 * @param {string} localDate
 * @param {number} dayCount Negative for an earlier date.
 * @returns {string}
 */
export function shiftLocalDate(localDate, dayCount) {
  return dayjs(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/**
 * @param {string} firstDate
 * @param {string} lastDate
 * @returns {number} Calendar days from `firstDate` to `lastDate`; negative if `lastDate` is earlier.
 */
export function countDaysBetween(firstDate, lastDate) {
  return Math.round(dayjs(lastDate).diff(firstDate, 'day', true));
}

/**
 * @param {string} firstDate
 * @param {number} dayCount
 * @returns {string[]} `dayCount` consecutive local dates, starting at `firstDate`.
 */
export function listLocalDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => shiftLocalDate(firstDate, dayIndex));
}

/**
 * @param {string} localDate
 * @param {number} firstWeekday 0 for Sunday to 6 for Saturday.
 * @returns {string[]} The seven local dates of the week that contains `localDate`.
 */
export function listWeekDates(localDate, firstWeekday) {
  const elapsedDayCount = (dayjs(localDate).day() - firstWeekday + 7) % 7;
  return listLocalDates(shiftLocalDate(localDate, -elapsedDayCount), 7);
}
