import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { NewerFormatError } from '../errors';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';

const ADD_COLUMN = "ALTER TABLE courses ADD COLUMN semester TEXT DEFAULT 'spring'";

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime({ courses: [{ title: 'Optics' }] });
});

test('applies only the pending migration to stored rows', async () => {
  await migrateDatabase(runtime.database, [...MIGRATIONS, ADD_COLUMN]);

  expect(await selectRows(runtime, 'SELECT title, semester FROM courses')).toEqual([
    { title: 'Optics', semester: 'spring' },
  ]);
});

test('applies no migration if a later one fails', async () => {
  const migration = migrateDatabase(runtime.database, [...MIGRATIONS, ADD_COLUMN, 'NOT SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  const [course] = await selectRows(runtime, 'SELECT * FROM courses');
  expect(course).not.toHaveProperty('semester');
});

test('refuses a schema from a later release', async () => {
  await migrateDatabase(runtime.database, [...MIGRATIONS, ADD_COLUMN]);

  await expect(migrateDatabase(runtime.database)).rejects.toThrow(NewerFormatError);
});

describe('a migration that rebuilds a parent table', () => {
  const CREATE_TABLES = `
    CREATE TABLE parents (id INTEGER PRIMARY KEY);
    CREATE TABLE children (parentId INTEGER REFERENCES parents (id) ON DELETE CASCADE);
    INSERT INTO parents VALUES (1), (2);
    INSERT INTO children VALUES (1), (2);
  `;

  function rebuildParents(copyCondition) {
    const rebuild = `
      CREATE TABLE new_parents (id INTEGER PRIMARY KEY);
      INSERT INTO new_parents SELECT id FROM parents WHERE ${copyCondition};
      DROP TABLE parents;
      ALTER TABLE new_parents RENAME TO parents;
    `;
    return migrateDatabase(runtime.database, [...MIGRATIONS, CREATE_TABLES, rebuild]);
  }

  test('keeps the child rows', async () => {
    await rebuildParents('TRUE');

    expect(await selectRows(runtime, 'SELECT * FROM children')).toHaveLength(2);
  });

  test('leaves deletes cascading afterwards', async () => {
    await rebuildParents('TRUE');

    await runtime.database.runTransaction((connection) =>
      connection.runAsync('DELETE FROM parents WHERE id = 1'),
    );

    expect(await selectRows(runtime, 'SELECT * FROM children')).toEqual([{ parentId: 2 }]);
  });

  test('is rejected if it orphans a child row', async () => {
    await expect(rebuildParents('id = 1')).rejects.toThrow(
      'children without its parent in parents',
    );
  });
});
