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

test.each([null, '2027-03-09', '2027-03-10'])(
  'has no schedule for examDate %s',
  async (examDate) => {
    const detail = await loadSeededDetail({ courses: [{ id: 'course', examDate }] });

    expect(detail.examSchedule).toBeNull();
  },
);

test.each(['processing', 'failed'])('has no schedule for a %s course', async (status) => {
  const course = { id: 'course', status, examDate: '2027-03-20', items: [{}] };

  expect((await loadSeededDetail({ courses: [course] })).examSchedule).toBeNull();
});

test('lists the exams that the study queue serves first, in its order', async () => {
  const courses = [
    { id: 'course', examDate: '2027-03-20', createdAt: 2 },
    { examDate: '2027-03-20', createdAt: 1, items: [{}, {}] },
    { examDate: '2027-03-20', createdAt: 3 },
    { examDate: '2027-03-10', items: [{}, { dueDate: '2027-03-11' }] },
    { examDate: '2027-03-09' },
    { examDate: '2027-03-21' },
    { examDate: null },
  ];

  const { examSchedule } = await loadSeededDetail({ courses });

  expect(examSchedule.precedingExams).toEqual([
    { daysUntilExam: 0, newCount: 1 },
    { daysUntilExam: 10, newCount: 2 },
  ]);
});

test('counts only the new items seen today against the limit', async () => {
  const { examSchedule } = await loadSeededDetail({
    courses: [{ id: 'course', examDate: '2027-03-20' }],
    dailyActivity: { '2027-03-09': { newItemCount: 20 }, '2027-03-10': { newItemCount: 7 } },
  });

  expect(examSchedule.newItemsSeenToday).toBe(7);
});
