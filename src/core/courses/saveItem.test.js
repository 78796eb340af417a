import { saveItem } from './saveItem';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';

const DRAFT = {
  type: 'flashcard',
  difficulty: 3,
  prompt: ' Capital of France? ',
  answer: 'Paris\n',
  choices: ['Lyon', ' Nice ', 'Lille', 'Metz'],
  correctIndex: 1,
  explanation: '',
};

async function saveAndSelect({ items = [], itemId, draft = DRAFT }) {
  const runtime = await createTestRuntime({ courses: [{ id: 'course', items }] });
  await saveItem(runtime, { courseId: 'course', itemId }, draft);
  return selectRows(runtime, 'SELECT * FROM items ORDER BY sortOrder');
}

test('adds a manual item before the generated ones', async () => {
  expect(await saveAndSelect({ items: [{}] })).toMatchObject([
    { origin: 'manual', prompt: 'Capital of France?', answer: 'Paris' },
    { origin: 'generated' },
  ]);
});

test('stores no choices for a flashcard', async () => {
  expect(await saveAndSelect({})).toMatchObject([{ choices: null, correctIndex: null }]);
});

test('takes the answer of a quiz from its correct choice', async () => {
  const rows = await saveAndSelect({ draft: { ...DRAFT, type: 'quiz' } });

  expect(rows).toMatchObject([{ answer: 'Nice' }]);
});

test('marks an existing item as edited', async () => {
  const rows = await saveAndSelect({ items: [{ id: 'item' }], itemId: 'item' });

  expect(rows).toMatchObject([{ id: 'item', isEdited: 1, answer: 'Paris', difficulty: 3 }]);
});

test('keeps the review state and lastEarnedAt', async () => {
  const reviewState = { ease: 2.2, intervalDays: 6, dueDate: '2027-03-16', lastEarnedAt: 1000 };

  const rows = await saveAndSelect({ items: [{ id: 'item', ...reviewState }], itemId: 'item' });

  expect(rows).toMatchObject([reviewState]);
});

test('adds the draft if its item was replaced during the edit', async () => {
  const rows = await saveAndSelect({ itemId: 'replaced-item' });

  expect(rows).toMatchObject([{ origin: 'manual', answer: 'Paris' }]);
});
