import { exportCourse } from './exportCourse';
import { createTestRuntime } from '../../../test/createTestRuntime';

const PICTURE = `<img src="${'a'.repeat(32)}.png">`;
const CARD = { type: 'flashcard', explanation: '' };

async function exportItems(items, title = 'Cells') {
  const runtime = await createTestRuntime({ courses: [{ id: 'course', items }, { items: [{}] }] });
  const courseExport = await exportCourse(runtime, { id: 'course', title });
  return {
    ...courseExport,
    text: new TextDecoder().decode(runtime.fileSystem.get(courseExport.uri)),
  };
}

test('writes only the items of the course, a quiz with its correct choice', async () => {
  const { text } = await exportItems([
    { type: 'quiz', choices: ['A', 'B', 'C', 'D'], correctIndex: 2 },
  ]);

  expect(text).toBe('#separator:tab\n#html:true\nQuestion 1\tC\n');
});

test('writes each of many items with one sortOrder once', async () => {
  const items = Array.from({ length: 250 }, (_, index) => ({
    ...CARD,
    prompt: `${index}`,
    sortOrder: 0,
  }));

  const { text } = await exportItems(items);

  expect(text.match(/^\d+/gm)).toEqual(items.map((item) => item.prompt));
});

test.each([
  [[], CARD],
  [['hasProgress'], { ...CARD, dueDate: '2027-03-10' }],
  [['hasMedia'], { ...CARD, contentFormat: 'html', answer: `cat${PICTURE}` }],
  [['hasChoices', 'hasExplanations'], { type: 'quiz', explanation: 'Because.' }],
])('reports the omissions %j', async (expectedOmissions, item) => {
  expect((await exportItems([item])).omissions).toEqual(expectedOmissions);
});

test('counts the items that need their media', async () => {
  const items = [CARD, { ...CARD, contentFormat: 'html', prompt: PICTURE }];

  expect(await exportItems(items)).toMatchObject({ cardCount: 1, mediaOnlyCount: 1 });
});

test.each([
  ['../TCP/IP: 100%?', 'TCP-IP-100.txt'],
  ['🧬', 'Unlatch.txt'],
  ['𠮷'.repeat(80), `${'𠮷'.repeat(60)}.txt`],
])('derives a valid file name from the title %s', async (title, expectedName) => {
  expect((await exportItems([], title)).uri).toBe(`file:///cache/${expectedName}`);
});
