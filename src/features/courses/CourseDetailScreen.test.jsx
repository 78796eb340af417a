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

test('shows the three stages', async () => {
  const dueDate = '2027-04-01';
  await openCourse({
    items: [{ dueDate, intervalDays: 21 }, { dueDate, intervalDays: 20 }, {}, {}],
  });

  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('25% mastered · 1 learning · 2 new')).toHaveLength(2);
});

test('counts the items by type, without a count of zero', async () => {
  await openCourse({ items: [{ type: 'quiz' }, { type: 'quiz' }, { type: 'oral' }] });

  expect(screen.getByText('2 quizzes · 1 oral')).toBeOnTheScreen();
});

test('shows the figures of the daily plan', async () => {
  await openCourse({ items: [{ dueDate: '2027-03-09' }, ...Array(30).fill({})] });

  expect(screen.getByText(/^Today: 1 review.* 20 new/)).toBeOnTheScreen();
});

test('summarizes the source', async () => {
  await openCourse({ sourceType: 'pdf', pageCount: 58 });

  expect(screen.getByText('PDF · 58 pages')).toBeOnTheScreen();
});

test('shows a long title without a line limit', async () => {
  const title = 'Cell Biology und Grundlagen der molekularen Genetik, Kapitel 3';

  await openCourse({ title });

  expect(screen.getByRole('heading', { name: title }).props.numberOfLines).toBeUndefined();
});

test('sets an exam date from the pill', async () => {
  await openCourse({ items: [{}] });

  await pressButton('Add exam');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Exam Mar/ })).toBeOnTheScreen();
});

test('pauses the course', async () => {
  const runtime = await openCourse({});

  await chooseMenuOption(/^Pause course/);

  expect(await selectRows(runtime, 'SELECT isPaused FROM courses')).toEqual([{ isPaused: 1 }]);
});

test('resumes a paused course', async () => {
  const runtime = await openCourse({ isPaused: 1 });

  await pressButton('Resume');

  expect(await selectRows(runtime, 'SELECT isPaused FROM courses')).toEqual([{ isPaused: 0 }]);
});

test('opens the study options of a course with flashcards', async () => {
  await openCourse({ items: [{}] });

  await chooseMenuOption(/^Study options/);

  expect(await screen.findByRole('heading', { name: 'Study options' })).toBeOnTheScreen();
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

test('exports the course after saying what the file leaves out', async () => {
  const { documents } = await openCourse({ items: [{ dueDate: '2027-03-10' }] });

  await chooseMenuOption(/Export for Anki/);
  await screen.findByText('Your progress and due dates');
  await pressButton('Export 1 card');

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
