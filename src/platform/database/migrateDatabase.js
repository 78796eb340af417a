import { NewerFormatError } from '../errors';
import { CREATE_COURSES } from './migrations/001CreateCourses';
import { CREATE_ITEMS } from './migrations/002CreateItems';
import { CREATE_HISTORY } from './migrations/003CreateHistory';
import { CREATE_UNLOCKS } from './migrations/004CreateUnlocks';
import { CREATE_POMODORO_RUNS } from './migrations/005CreatePomodoroRuns';
import { CREATE_SOURCES } from './migrations/006CreateSources';
import { ADD_UNLOCK_LAST_SEEN_AT } from './migrations/007AddUnlockLastSeenAt';
import { CREATE_PENDING_RESTORE } from './migrations/008CreatePendingRestore';
import { ADD_STUDY_COLUMNS } from './migrations/009AddStudyColumns';
import { CREATE_ITEM_MEDIA } from './migrations/010CreateItemMedia';
import { CREATE_CHAPTERS } from './migrations/011CreateChapters';
import { CREATE_DECK_CARDS } from './migrations/012CreateDeckCards';
import { ADD_STUDY_OPTIONS } from './migrations/013AddStudyOptions';
import { INDEX_ITEM_STAGES } from './migrations/014IndexItemStages';

/** Append only: `PRAGMA user_version` is the number of migrations applied. */
export const MIGRATIONS = [
  CREATE_COURSES,
  CREATE_ITEMS,
  CREATE_HISTORY,
  CREATE_UNLOCKS,
  CREATE_POMODORO_RUNS,
  CREATE_SOURCES,
  ADD_UNLOCK_LAST_SEEN_AT,
  CREATE_PENDING_RESTORE,
  ADD_STUDY_COLUMNS,
  CREATE_ITEM_MEDIA,
  CREATE_CHAPTERS,
  CREATE_DECK_CARDS,
  ADD_STUDY_OPTIONS,
  INDEX_ITEM_STAGES,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

async function assertForeignKeys(connection, schemaVersion) {
  const violation = await connection.getFirstAsync('PRAGMA foreign_key_check');
  if (violation) {
    throw new Error(
      `Schema version ${schemaVersion} leaves a row of ${violation.table} without its parent in ${violation.parent}`,
    );
  }
}

/**
 * Migrates inside the caller's `runBulkTransaction`. Foreign keys must be off: with them on, a
 * migration that drops a table to rebuild it would cascade to every child row.
 *
 * @param {import('./openDatabase').Connection} connection
 * @param {number} fromVersion
 * @param {number} toVersion
 * @param {string[]} [migrations] SQL scripts, in order.
 * @returns {Promise<void>} Rejects if the result violates a foreign key.
 */
export async function applyMigrations(connection, fromVersion, toVersion, migrations = MIGRATIONS) {
  for (const migration of migrations.slice(fromVersion, toVersion)) {
    await connection.execAsync(migration);
  }
  await assertForeignKeys(connection, toVersion);
  await connection.execAsync(`PRAGMA user_version = ${toVersion}`);
}

/**
 * Applies the pending migrations in one transaction.
 *
 * @param {import('./openDatabase').Database} database
 * @param {string[]} [migrations] SQL scripts, in order.
 * @returns {Promise<void>}
 * @throws {NewerFormatError} If a later release wrote the database.
 */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await database.runRead((connection) =>
    connection.getFirstAsync('PRAGMA user_version'),
  );
  if (storedVersion > migrations.length) {
    throw new NewerFormatError('database', storedVersion, migrations.length);
  }
  if (storedVersion < migrations.length) {
    await database.runBulkTransaction((connection) =>
      applyMigrations(connection, storedVersion, migrations.length, migrations),
    );
  }
}
