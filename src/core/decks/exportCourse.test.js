import { exportCourse } from './exportCourse';
import { createTestRuntime } from '../../../test/createTestRuntime';

test('shares only the items of the course, a quiz with its correct choice', async () => {
  const items = [{ type: 'quiz', choices: ['A', 'B', 'C', 'D'], correctIndex: 2 }];
  const runtime = await createTestRuntime({ courses: [{ id: 'course', items }, { items: [{}] }] });

  await exportCourse(runtime, { id: 'course', title: 'Cells' });

  expect(runtime.documents.sharedDocuments[0].text).toBe(
    '#separator:tab\n#html:true\nQuestion 1\tC\n',
  );
});

test.each([
  ['../TCP/IP: 100%?', 'TCP-IP-100.txt'],
  ['🧬', 'Unlatch.txt'],
  ['𠮷'.repeat(80), `${'𠮷'.repeat(60)}.txt`],
])('derives a valid file name from the title %s', async (title, expectedName) => {
  const runtime = await createTestRuntime();

  await exportCourse(runtime, { id: 'course', title });

  expect(runtime.documents.sharedDocuments[0].name).toBe(expectedName);
});
