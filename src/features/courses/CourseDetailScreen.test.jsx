import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectRows } from '../../../test/createTestRuntime';
import { openCourseDetail } from '../../../test/openCourseDetail';
import { pressButton } from '../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

function openCourse(course) {
  return openCourseDetail({ courses: [course] });
}

function listMountedPrompts() {
  return screen.queryAllByText(/^Question \d+$/).map((element) => element.props.children);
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
      { dueDate: '2027-03-16', intervalDays: 6 },
      { dueDate: '2027-04-01', intervalDays: 30 },
    ],
  });

  const captions = screen.getAllByText(/^Flashcard · Easy/).map(({ props }) => props.children);
  expect(captions.map((caption) => caption.split(' · ').at(-1))).toEqual([
    'new',
    'due today',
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

test.each([
  ['a literal percent sign', '5%', { answer: '5% of cells' }],
  ['a literal underscore', 'n_', { answer: 'n_max' }],
  ['Cyrillic in another case', 'КЛЕТКА', { answer: 'клетка' }],
])('finds %s in an answer', async (_, searchText, item) => {
  await openCourse({ items: [{ answer: '50 cells' }, item] });

  await userEvent.paste(screen.getByRole('searchbox'), searchText);

  expect(listMountedPrompts()).toEqual(['Question 2']);
});

test('lists every item again when the search is cleared', async () => {
  await openCourse({ items: [{}, {}] });
  await userEvent.paste(screen.getByRole('searchbox'), '2');

  await pressButton('Clear search');

  expect(listMountedPrompts()).toEqual(['Question 1', 'Question 2']);
});

test('says when a search finds nothing', async () => {
  await openCourse({ items: [{}] });

  await userEvent.paste(screen.getByRole('searchbox'), 'absent');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

describe('a course of 5,000 items', () => {
  const ROW_HEIGHT = 64;
  const VIEWPORT_SIZE = { width: 390, height: 640 };

  /** Jest lays nothing out, so this reports the sizes that the native views would. */
  async function scrollToRow(rowIndex) {
    const list = screen.getByLabelText('Items');
    fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
    for (const prompt of screen.getAllByText(/^Question \d+$/)) {
      const y = (Number(prompt.props.children.split(' ')[1]) - 1) * ROW_HEIGHT;
      fireEvent(prompt, 'layout', { nativeEvent: { layout: { y, height: ROW_HEIGHT } } });
    }
    const contentSize = { ...VIEWPORT_SIZE, height: list.props.data.length * ROW_HEIGHT };
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
        contentSize,
        layoutMeasurement: VIEWPORT_SIZE,
      },
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  beforeEach(() => openCourse({ items: Array(5000).fill({}) }));

  test('opens with one screen of rows mounted', () => {
    expect(listMountedPrompts()).toHaveLength(10);
  });

  test('scrolls with only the rows near the viewport mounted', async () => {
    for (const rowIndex of [40, 90, 130]) {
      await scrollToRow(rowIndex);
    }

    expect(listMountedPrompts()).toContain('Question 135');
    expect(listMountedPrompts().length).toBeLessThan(70);
  });

  test('finds an item that was never loaded', async () => {
    await userEvent.paste(screen.getByRole('searchbox'), 'QUESTION 4999');
    await screen.findByText('Question 4999');

    expect(listMountedPrompts()).toEqual(['Question 4999']);
  });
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

test('offers no Regenerate for a deck', async () => {
  await openCourse({ sourceType: 'deck' });

  expect(screen.queryByRole('button', { name: 'Regenerate' })).toBeNull();
});

describe('Regenerate', () => {
  const chunk = { id: 'chunk', courseId: 'course', chunkIndex: 0, text: 'ATP', status: 'covered' };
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
