import { act, screen, userEvent } from '@testing-library/react-native';

import { selectRows } from '../../../test/createTestRuntime';
import { openCourseDetail } from '../../../test/openCourseDetail';
import { pressButton } from '../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

function openCourse(course) {
  return openCourseDetail({ courses: [course] });
}

async function chooseMenuOption(name) {
  await pressButton('Course options');
  await pressButton(name);
}

test('counts the mastered items', async () => {
  await openCourse({ items: [{ intervalDays: 21 }, { intervalDays: 20 }, {}, {}] });

  expect(screen.getByText('1 of 4 mastered')).toBeOnTheScreen();
});

test('counts the items by type', async () => {
  await openCourse({ items: [{ type: 'quiz' }, { type: 'quiz' }, { type: 'oral' }] });

  expect(screen.getAllByLabelText(/^(Quiz, 2|Flashcards, 0|Oral, 1)$/)).toHaveLength(3);
});

test('summarizes the source', async () => {
  await openCourse({ sourceType: 'pdf', pageCount: 58, language: 'fr' });

  expect(screen.getByText('PDF · 58 pages · French')).toBeOnTheScreen();
});

test('says when each item is due', async () => {
  await openCourse({
    items: [
      {},
      { dueDate: '2027-03-09', intervalDays: 30 },
      { dueDate: '2027-03-11', intervalDays: 1 },
      { dueDate: '2027-03-16', intervalDays: 6 },
      { dueDate: '2027-04-01', intervalDays: 30 },
    ],
  });

  const captions = screen.getAllByText(/^Flashcard · Easy/).map(({ props }) => props.children);
  expect(captions.map((caption) => caption.split(' · ').at(-1))).toEqual([
    'new',
    'due today',
    'due tomorrow',
    'in 6 days',
    'mastered',
  ]);
});

test('disables Study without items', async () => {
  await openCourse({});

  expect(screen.getByRole('button', { name: 'Study this course' })).toBeDisabled();
});

test('studies only this course', async () => {
  const otherCourse = { title: 'Other', items: [{ dueDate: '2027-03-01' }] };
  await openCourseDetail({ courses: [otherCourse, { items: [{ prompt: 'What is ATP?' }] }] });

  await pressButton('Study this course');

  expect(await screen.findByText('What is ATP?')).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('renames the course', async () => {
  await openCourse({});
  await chooseMenuOption('Rename course');

  await userEvent.paste(screen.getByLabelText('Title'), ' Genetics ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Genetics' })).toBeOnTheScreen();
});

test('refuses an empty title', async () => {
  await openCourse({});
  await chooseMenuOption('Rename course');

  await userEvent.clear(screen.getByLabelText('Title'));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your course a title.');
});

test('exports the course through the share sheet', async () => {
  const { documents } = await openCourse({ items: [{}] });

  await chooseMenuOption(/Export for Anki/);

  expect(documents.sharedDocuments).toMatchObject([{ name: 'Cell-Biology.txt' }]);
});

test('deletes the course and closes', async () => {
  const runtime = await openCourse({ items: [{}] });

  await chooseMenuOption('Delete course');
  await pressButton(/^Delete/);

  expect(await screen.findByRole('tab', { name: 'Courses' })).toBeSelected();
  expect(await selectRows(runtime, 'SELECT id FROM courses')).toEqual([]);
});

test('says so when the course is deleted while it is open', async () => {
  const { generationQueue } = await openCourse({ id: 'course' });

  await act(() => generationQueue.deleteCourse('course'));

  expect(await screen.findByText('This course was deleted')).toBeOnTheScreen();
});

test('offers no Regenerate for a deck', async () => {
  await openCourse({ sourceType: 'deck' });

  expect(screen.queryByRole('button', { name: 'Regenerate' })).toBeNull();
});

describe('Regenerate', () => {
  const chunk = { id: 'chunk', sourceId: 'course', chunkIndex: 0, text: 'ATP', status: 'covered' };
  const seed = { courses: [{ id: 'course' }], rows: { source_chunks: [chunk] } };

  test('says what is kept before it sends anything', async () => {
    const { apiClient } = await openCourseDetail(seed);

    await pressButton('Regenerate');

    expect(screen.getByText(/you answered, edited or added/)).toBeOnTheScreen();
    expect(apiClient.requests).toEqual([]);
  });

  test('shows the new items once confirmed', async () => {
    await openCourseDetail(seed);

    await pressButton('Regenerate');
    await pressButton('Regenerate');

    expect(await screen.findByText('0 of 5 mastered')).toBeOnTheScreen();
  });
});
