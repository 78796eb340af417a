import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { NewerFormatError } from '../errors';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';

const ADD_COLUMN = "ALTER TABLE courses ADD COLUMN color TEXT DEFAULT 'indigo'";

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime({ courses: [{ title: 'Optics' }] });
});

test('applies only the pending migration to stored rows', async () => {
  await migrateDatabase(runtime.database, [...MIGRATIONS, ADD_COLUMN]);

  expect(await selectRows(runtime, 'SELECT title, color FROM courses')).toEqual([
    { title: 'Optics', color: 'indigo' },
  ]);
});

test('applies no migration if a later one fails', async () => {
  const migration = migrateDatabase(runtime.database, [...MIGRATIONS, ADD_COLUMN, 'NOT SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  const [course] = await selectRows(runtime, 'SELECT * FROM courses');
  expect(course).not.toHaveProperty('color');
});

test('refuses a schema from a later release', async () => {
  await migrateDatabase(runtime.database, [...MIGRATIONS, ADD_COLUMN]);

  await expect(migrateDatabase(runtime.database)).rejects.toThrow(NewerFormatError);
});
