import { NewerFormatError } from '../errors';
import { CREATE_COURSES } from './migrations/001CreateCourses';
import { CREATE_ITEMS } from './migrations/002CreateItems';
import { CREATE_HISTORY } from './migrations/003CreateHistory';
import { CREATE_UNLOCKS } from './migrations/004CreateUnlocks';
import { CREATE_POMODORO_RUNS } from './migrations/005CreatePomodoroRuns';

/** Append only: `PRAGMA user_version` is the number of migrations applied. */
export const MIGRATIONS = [
  CREATE_COURSES,
  CREATE_ITEMS,
  CREATE_HISTORY,
  CREATE_UNLOCKS,
  CREATE_POMODORO_RUNS,
];

/**
 * Applies the pending migrations in one transaction.
 *
 * @param {import('./openDatabase').Database} database
 * @param {string[]} [migrations] SQL scripts, in order.
 * @returns {Promise<void>}
 * @throws {NewerFormatError} If a later release wrote the database.
 */
export function migrateDatabase(database, migrations = MIGRATIONS) {
  return database.runTransaction(async (connection) => {
    const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version');
    if (schemaVersion > migrations.length) {
      throw new NewerFormatError('database', schemaVersion, migrations.length);
    }
    for (const migration of migrations.slice(schemaVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
