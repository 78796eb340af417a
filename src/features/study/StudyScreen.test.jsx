import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { advanceScreenTimers, pressButtons, renderApp } from '../../../test/renderApp';
import { openStudyScreen } from '../../../test/studyScreenActions';

const QUIZ = { type: 'quiz', difficulty: 3 };
const FLASHCARD = { type: 'flashcard' };
const YESTERDAY_EVENING = new Date(2027, 2, 9, 22).getTime();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

async function studyItems(items) {
  const runtime = await createTestRuntime({ courses: [{ items }] });
  await openStudyScreen(runtime);
  return runtime;
}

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
    await pressButtons('Right answer', 'Edit this item');

    fireEvent.changeText(screen.getByDisplayValue('Question 1'), 'A clearer question');
    await pressButtons('Save');

    expect(screen.getByRole('heading', { name: 'A clearer question' })).toBeOnTheScreen();
  });

  test('advances to the next item if its item was deleted meanwhile', async () => {
    const runtime = await studyItems([QUIZ, QUIZ]);
    await pressButtons('Right answer', 'Edit this item');

    await executeSql(runtime, 'DELETE FROM items WHERE sortOrder = 0');
    await pressButtons(/^(Back|Close)$/);

    expect(screen.getByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });
});

describe('a flashcard', () => {
  test('cannot be graded before its answer is shown', async () => {
    await studyItems([FLASHCARD]);

    expect(screen.getByRole('button', { name: 'Good' })).toBeDisabled();
  });

  test('flips on a tap on its text', async () => {
    await studyItems([FLASHCARD]);

    await userEvent.press(screen.getByText('Question 1'));

    expect(screen.getByText('Right answer')).toBeOnTheScreen();
  });

  test('gives its next review after a grade', async () => {
    await studyItems([{ ...FLASHCARD, dueDate: '2027-03-10', repetitions: 2, intervalDays: 6 }]);

    await pressButtons('Show answer', 'Good');

    expect(screen.getByText('Next review in 15 days')).toBeOnTheScreen();
  });
});

test('lays out an Arabic course right to left in the English interface', async () => {
  const prompt = 'DNA هو المادة الوراثية!';
  const courses = [{ language: 'ar', items: [{ ...QUIZ, prompt }] }];

  await openStudyScreen(await createTestRuntime({ courses }));

  expect(screen.getByText(prompt)).toHaveStyle({ writingDirection: 'rtl', direction: 'rtl' });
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

describe('the summary', () => {
  test('shows the items, accuracy and minutes of the session', async () => {
    await studyItems([QUIZ, QUIZ]);

    await pressButtons('Right answer', 'Continue', 'Wrong answer A', 'Continue');

    expect(screen.getByLabelText('Items, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy, 50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('+3 minutes earned')).toBeOnTheScreen();
  });

  test('opens the gate if apps are blocked and the balance covers an unlock', async () => {
    const seed = { courses: [{ items: [QUIZ] }], blocking: { applicationCount: 1 } };
    await openStudyScreen(await createTestRuntime({ ...seed, balanceMinutes: 2 }));

    await pressButtons('Right answer', 'Continue', 'Unlock apps');

    expect(screen.getByRole('button', { name: 'Unlock for 5 min' })).toBeOnTheScreen();
  });

  test('starts the next session', async () => {
    await studyItems([QUIZ, { ...QUIZ, dueDate: '2027-03-11' }]);
    jest.setSystemTime(new Date(2027, 2, 11, 0, 1));

    await pressButtons('Right answer', 'Continue', 'Study 1 more');

    expect(screen.getByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });
});

test('says when an item earns again and offers a new course if nothing can earn', async () => {
  await studyItems([{ ...QUIZ, dueDate: '2027-03-15', lastEarnedAt: YESTERDAY_EVENING }]);

  expect(screen.getByText(/You can earn again at 22:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add course' })).toBeOnTheScreen();
});

test('offers the way back to the gate once the balance covers an unlock', async () => {
  const courses = [{ items: [QUIZ, QUIZ, QUIZ] }];
  await renderApp(await createTestRuntime({ courses, blocking: { applicationCount: 1 } }));

  await pressButtons('Unlock', 'Study now', 'Right answer');
  expect(screen.queryByRole('button', { name: /^Unlock apps/ })).toBeNull();

  await pressButtons('Continue', 'Right answer', /^Unlock apps/);
  expect(screen.getByRole('button', { name: 'Unlock for 5 min' })).toBeOnTheScreen();
});
