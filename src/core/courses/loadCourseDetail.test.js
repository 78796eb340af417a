import { loadCourseDetail } from './loadCourseDetail';
import { createTestRuntime } from '../../../test/createTestRuntime';

const NOW = new Date(2027, 2, 10, 12).getTime();

async function loadSeededDetail(seed) {
  const { database } = await createTestRuntime(seed);
  return database.runRead((connection) => loadCourseDetail(connection, 'course', NOW));
}

test('returns null for a deleted course', async () => {
  expect(await loadSeededDetail({})).toBeNull();
});
