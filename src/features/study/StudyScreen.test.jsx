import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { advanceScreenTimers, pressButtons, renderApp } from '../../../test/renderApp';
import { studyItems } from '../../../test/studyScreenActions';

const QUIZ = { type: 'quiz', difficulty: 3 };
const YESTERDAY_EVENING = new Date(2027, 2, 9, 22).getTime();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

function executeSql({ database }, sql) {
  return act(() => database.runTransaction((connection) => connection.execAsync(sql)));
}

describe('feedback', () => {
  test('shows the explanation and the source', async () => {
    await studyItems([
      { ...QUIZ, explanation: 'Because.', sourceQuote: 'It is so.', sourcePage: 14 },
    ]);

    await pressButtons('Wrong answer A');

    expect(screen.getByText('Because.')).toBeOnTheScreen();
    expect(screen.getByText('From your notes, page 14')).toBeOnTheScreen();
    expect(screen.getByText('It is so.')).toBeOnTheScreen();
  });

  test('draws a formula in the source', async () => {
    await studyItems([{ ...QUIZ, contentFormat: 'tex', sourceQuote: 'So \\(\\frac{a}{2}\\)' }]);

    await pressButtons('Wrong answer A');

    expect(await screen.findByLabelText('So a/2')).toBeOnTheScreen();
  });

  test.each([
    ['Right answer', /^Correct. 3 minutes earned/],
    ['Wrong answer A', /^Not quite. Correct answer: Right answer/],
  ])('on %s is announced', async (choice, expectedPattern) => {
    await studyItems([QUIZ]);

    await pressButtons(choice);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(expectedPattern),
    );
  });

  test('shows an item as it was saved in the editor', async () => {
    await studyItems([QUIZ]);
    await pressButtons('Right answer', 'Question options', 'Edit this item');

    fireEvent.changeText(screen.getByDisplayValue('Question 1'), 'A clearer question');
    await pressButtons('Save');

    expect(screen.getByRole('heading', { name: 'A clearer question' })).toBeOnTheScreen();
  });

  test('advances to the next item if its item was deleted meanwhile', async () => {
    const runtime = await studyItems([QUIZ, QUIZ]);
    await pressButtons('Right answer', 'Question options', 'Edit this item');

    await executeSql(runtime, 'DELETE FROM items WHERE sortOrder = 0');
    await pressButtons(/^(Back|Close)$/);

    expect(screen.getByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });
});

test('excludes time in the background from study time', async () => {
  const runtime = await studyItems([QUIZ]);
  await advanceScreenTimers(19_500);
  await act(async () => runtime.foregroundStore.setState({ isForeground: false }));
  await advanceScreenTimers(120_000);
  await act(async () => runtime.foregroundStore.setState({ isForeground: true }));

  await pressButtons('Right answer');

  expect(await selectRows(runtime, 'SELECT studySeconds FROM sessions')).toEqual([
    { studySeconds: 20 },
  ]);
});

test.each(['Continue', 'Close'])('counts the time on the last feedback after %s', async (name) => {
  const runtime = await studyItems([QUIZ]);
  await pressButtons('Right answer');
  await advanceScreenTimers(30_000);

  await pressButtons(name);

  const sql = 'SELECT studySeconds FROM sessions UNION ALL SELECT studySeconds FROM daily_activity';
  expect(await selectRows(runtime, sql)).toEqual([{ studySeconds: 30 }, { studySeconds: 30 }]);
});

test('logs the answer mode and the duration of an attempt', async () => {
  const runtime = await studyItems([QUIZ]);
  await advanceScreenTimers(8000);

  await pressButtons('Right answer');

  const sql = 'SELECT answerMode, durationMs / 1000 AS durationSeconds FROM attempts';
  expect(await selectRows(runtime, sql)).toEqual([{ answerMode: 'choose', durationSeconds: 8 }]);
});

test('counts simultaneous presses on two choices as the first one', async () => {
  const runtime = await studyItems([QUIZ]);

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Wrong answer A' }));
    fireEvent.press(screen.getByRole('button', { name: 'Right answer' }));
  });

  expect(await selectRows(runtime, 'SELECT grade FROM attempts')).toEqual([{ grade: 1 }]);
});

test('says when an item earns again and offers a new course if nothing can earn', async () => {
  await studyItems([{ ...QUIZ, dueDate: '2027-03-15', lastEarnedAt: YESTERDAY_EVENING }]);

  expect(screen.getByText(/You can earn again at 22:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add course' })).toBeOnTheScreen();
});

describe('a session from the gate', () => {
  async function studyAtGate() {
    const courses = [{ items: [QUIZ, QUIZ, QUIZ] }];
    const seed = { courses, blocking: { applicationCount: 1 }, balanceMinutes: 1 };
    await renderApp(await createTestRuntime(seed));
    await pressButtons('Unlock', 'Study now', 'Right answer');
  }

  test('shows the minutes toward the unlock', async () => {
    await studyAtGate();

    expect(screen.getByText('4 of 5 min')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unlock apps' })).toBeNull();
  });

  test('leads back to the gate once they are reached', async () => {
    await studyAtGate();

    await pressButtons('Continue', 'Right answer', 'Unlock apps');

    expect(screen.getByRole('button', { name: 'Unlock for 5 min' })).toBeOnTheScreen();
  });

  test('goes on after Keep earning', async () => {
    await studyAtGate();

    await pressButtons('Continue', 'Right answer', 'Keep earning');

    expect(screen.getByRole('heading', { name: 'Question 3' })).toBeOnTheScreen();
  });
});
