/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {'study' | 'unlockStudy' | 'pomodoro'} kind
 * @property {number} startedAt Epoch milliseconds.
 * @property {number} endedAt Epoch milliseconds of the latest activity.
 */

/**
 * @typedef {object} SessionCounters
 * @property {number} itemsAnswered
 * @property {number} correctCount
 * @property {number} minutesEarned
 * @property {number} studySeconds
 */

/**
 * Adds `increments` to a session and moves its end. The first call creates the row, so a session
 * without activity is never stored and one cut short by a kill is complete.
 *
 * @param {Connection} connection
 * @param {Session} session
 * @param {Partial<SessionCounters>} increments
 * @returns {Promise<void>}
 */
export async function upsertSession(connection, { id, kind, startedAt, endedAt }, increments) {
  const { itemsAnswered = 0, correctCount = 0, minutesEarned = 0, studySeconds = 0 } = increments;
  await connection.runAsync(
    `INSERT INTO sessions
       (id, kind, startedAt, endedAt, itemsAnswered, correctCount, minutesEarned, studySeconds)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       endedAt = excluded.endedAt,
       itemsAnswered = itemsAnswered + excluded.itemsAnswered,
       correctCount = correctCount + excluded.correctCount,
       minutesEarned = minutesEarned + excluded.minutesEarned,
       studySeconds = studySeconds + excluded.studySeconds`,
    [id, kind, startedAt, endedAt, itemsAnswered, correctCount, minutesEarned, studySeconds],
  );
}

/**
 * @param {Connection} connection
 * @param {number} maxSessionCount
 * @returns {Promise<(Session & SessionCounters)[]>} Newest first.
 */
export function listRecentSessions(connection, maxSessionCount) {
  return connection.getAllAsync('SELECT * FROM sessions ORDER BY startedAt DESC LIMIT ?', [
    maxSessionCount,
  ]);
}
