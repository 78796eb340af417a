import { applyMigrations, MIGRATIONS } from './migrateDatabase';
import { CREATE_CHAPTERS } from './migrations/011CreateChapters';
import { openSqlJsConnection } from '../../../test/openSqlJsConnection';

const RELEASED_VERSION = 5;

test.each([
  ['too_few_items', { status: 'failed', errorCode: 'too_few_items' }],
  ['model_unavailable', { status: 'pending', errorCode: null }],
])('a page and a chunk that failed with %s become %j', async (errorCode, expectedRow) => {
  const connection = await openSqlJsConnection();
  await applyMigrations(connection, 0, RELEASED_VERSION);
  await connection.execAsync(`
    INSERT INTO courses (id, title, sourceType, pageCount, status, error, createdAt)
      VALUES ('course', 'Biology', 'pdf', 2, 'failed', '${errorCode}', 0);
    INSERT INTO source_pages (courseId, pageNumber, status) VALUES ('course', 1, 'failed');
    INSERT INTO source_chunks (id, courseId, chunkIndex, status, text)
      VALUES ('chunk', 'course', 0, 'failed', 'ATP');
  `);

  await applyMigrations(connection, RELEASED_VERSION, MIGRATIONS.indexOf(CREATE_CHAPTERS) + 1);

  expect(
    await connection.getAllAsync(
      'SELECT status, errorCode FROM source_pages UNION ALL SELECT status, errorCode FROM source_chunks',
    ),
  ).toEqual([expectedRow, expectedRow]);
});
