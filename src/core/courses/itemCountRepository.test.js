import { countItemsByChapter, countItemsByCourse } from './itemCountRepository';
import { createTestRuntime } from '../../../test/createTestRuntime';

const dueDate = '2027-04-01';

test('counts each course by stage and by type', async () => {
  const items = [
    { type: 'quiz' },
    { type: 'quiz', dueDate, intervalDays: 20 },
    { type: 'oral', dueDate, intervalDays: 21 },
    { isSuspended: 1 },
    { isSetAside: 1 },
  ];
  const { database } = await createTestRuntime({
    courses: [{ id: 'first', items }, { id: 'second' }],
  });

  const counts = await database.runRead((connection) =>
    countItemsByCourse(connection, ['first', 'second']),
  );

  expect(counts.get('first')).toEqual({
    itemCount: 3,
    newCount: 1,
    masteredCount: 1,
    quizCount: 2,
    flashcardCount: 0,
    oralCount: 1,
    hiddenCount: 1,
  });
  expect(counts.get('second').itemCount).toBe(0);
});

test.each([
  ['countItemsByCourse', (connection) => countItemsByCourse(connection, [])],
  ['countItemsByChapter', (connection) => countItemsByChapter(connection, 'course')],
])('%s finds each stage through the indexed expression', async (_, countItems) => {
  const { database } = await createTestRuntime();
  let planRows;

  await database.runRead((connection) =>
    countItems({
      async getAllAsync(sql, parameters) {
        planRows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        return [];
      },
    }),
  );

  const itemSearches = planRows.filter(({ detail }) => / items /.test(detail));
  expect(new Set(itemSearches.map(({ detail }) => detail.includes('<expr>=?')))).toEqual(
    new Set([true]),
  );
});
