import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openQuestionList } from '../../../test/openCourseDetail';
import { pressButton } from '../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

function openItemList(items) {
  return openQuestionList({ courses: [{ items }] });
}

function listMountedPrompts() {
  return screen.queryAllByText(/^Question \d+$/).map((element) => element.props.children);
}

test.each([
  ['a literal percent sign', '5%', { answer: '5% of cells' }],
  ['a literal underscore', 'n_', { answer: 'n_max' }],
  ['Cyrillic in another case', 'КЛЕТКА', { answer: 'клетка' }],
])('finds %s in an answer', async (_, searchText, item) => {
  await openItemList([{ answer: '50 cells' }, item]);

  await userEvent.paste(screen.getByRole('searchbox'), searchText);

  expect(listMountedPrompts()).toEqual(['Question 2']);
});

test('says when each item is due', async () => {
  await openItemList([
    {},
    { dueDate: '2027-03-09', intervalDays: 30 },
    { dueDate: '2027-03-11', intervalDays: 1 },
    { dueDate: '2027-03-16', intervalDays: 6 },
    { dueDate: '2027-04-01', intervalDays: 30 },
  ]);

  const captions = screen.getAllByText(/^Flashcard · /).map(({ props }) => props.children);
  expect(captions.map((caption) => caption.split(' · ').at(-1))).toEqual([
    'new',
    'due today',
    'due tomorrow',
    'in 6 days',
    'mastered',
  ]);
});

test('shows no difficulty for a card from a deck', async () => {
  await openItemList([{ origin: 'deck' }]);

  expect(screen.getByText('Flashcard · new')).toBeOnTheScreen();
});

test('brings a hidden item back', async () => {
  await openItemList([{}, { isSuspended: 1 }]);
  await pressButton(/^1 hidden question/);

  await pressButton('Bring back');
  await pressButton('Back');

  await screen.findByText('Question 2');
  expect(listMountedPrompts()).toEqual(['Question 1', 'Question 2']);
});

test('lists every item again when the search is cleared', async () => {
  await openItemList([{}, {}]);
  await userEvent.paste(screen.getByRole('searchbox'), '2');

  await pressButton('Clear search');

  expect(listMountedPrompts()).toEqual(['Question 1', 'Question 2']);
});

test('says when a search finds nothing', async () => {
  await openItemList([{}]);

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

  beforeEach(() => openItemList(Array(5000).fill({})));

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
