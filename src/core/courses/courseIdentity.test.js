import fc from 'fast-check';

import { COURSE_COLOR_COUNT, getCourseColorIndex, getCourseMonogram } from './courseIdentity';
import { findCourse, insertCourse } from './courseRepository';
import { createTestRuntime } from '../../../test/createTestRuntime';

test.each([
  ['Cell Biology', 'CB'],
  ['Algorithms', 'Al'],
  ['Révolution française', 'Ré'],
  ['Laws of Motion', 'LM'],
  ['03 - genetics', 'Ge'],
  ['日本語 N5', '日'],
  ['الفيزياء', 'ف'],
  ['हिन्दी', 'हि'],
  ['C++', 'C'],
  ['🧬', '🧬'],
])('the monogram of "%s" is "%s"', (title, expectedMonogram) => {
  expect(getCourseMonogram(title)).toBe(expectedMonogram);
});

test('uses the stored color index', () => {
  expect(getCourseColorIndex({ id: 'a', colorIndex: 0 })).toBe(0);
});

test('derives a valid color index from any id', () => {
  fc.assert(
    fc.property(fc.string(), (id) => {
      expect([...Array(COURSE_COLOR_COUNT).keys()]).toContain(getCourseColorIndex({ id }));
    }),
    { seed: 1 },
  );
});

test('gives a new course the least used color', async () => {
  const { database } = await createTestRuntime({ courses: [{ colorIndex: 0 }, { colorIndex: 2 }] });

  const course = await database.runTransaction(async (connection) => {
    await insertCourse(connection, { id: 'new', title: 'Genetics', createdAt: 0 });
    return findCourse(connection, 'new');
  });

  expect(course.colorIndex).toBe(1);
});
