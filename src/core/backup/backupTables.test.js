import { BACKUP_TABLES } from './backupTables';
import { listTableNames } from './collectionRepository';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { SETTINGS_SCHEMA } from '../settings/settingsSchema';

/** An unlock and a timer depend on monitors and notifications that only their own phone has. */
const OMITTED_TABLE_NAMES = ['active_unlock', 'pomodoro_runs'];
/** Onboarding asks for permissions, which each phone grants separately. */
const OMITTED_SETTING_NAMES = ['hasCompletedOnboarding'];

let runtime;

beforeAll(async () => {
  runtime = await createTestRuntime();
});

test('every table is backed up or listed as omitted', async () => {
  const tableNames = await runtime.database.runRead(listTableNames);

  expect([...Object.keys(BACKUP_TABLES), ...OMITTED_TABLE_NAMES].sort()).toEqual(tableNames.sort());
});

test.each(Object.keys(BACKUP_TABLES))('every column of %s is backed up', async (tableName) => {
  const columns = await selectRows(runtime, 'SELECT name FROM pragma_table_info(?)', [tableName]);

  expect(BACKUP_TABLES[tableName].columns.toSorted()).toEqual(
    columns.map((column) => column.name).sort(),
  );
});

test('every setting is backed up or listed as omitted', () => {
  expect([...Object.keys(SETTINGS_SCHEMA.entries), ...OMITTED_SETTING_NAMES].sort()).toEqual(
    Object.keys(runtime.settingsStore.getState()).sort(),
  );
});
