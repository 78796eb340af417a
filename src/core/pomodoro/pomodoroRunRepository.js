import { insertRows } from '../../platform/database/insertRows';

/** @typedef {import('../../platform/database/openDatabase').Connection} Connection */
/** @typedef {import('./runTransitions').PomodoroRun} PomodoroRun */

/**
 * @param {Connection} connection
 * @returns {Promise<PomodoroRun | null>}
 */
export async function findPomodoroRun(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM pomodoro_runs');
  return row && { ...row, isPaused: Boolean(row.isPaused) };
}

/**
 * @param {Connection} connection
 * @param {PomodoroRun | null} run Null deletes the stored run.
 * @returns {Promise<void>}
 */
export async function replacePomodoroRun(connection, run) {
  await connection.runAsync('DELETE FROM pomodoro_runs');
  if (run) {
    await insertRows(connection, 'pomodoro_runs', [{ ...run, isPaused: Number(run.isPaused) }]);
  }
}
