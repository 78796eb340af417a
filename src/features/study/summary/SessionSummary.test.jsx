import { screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButtons } from '../../../../test/renderApp';
import { openStudyScreen, studyItems } from '../../../../test/studyScreenActions';

const QUIZ = { type: 'quiz', difficulty: 3 };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('shows the items, accuracy and minutes of the session', async () => {
  await studyItems([QUIZ, QUIZ]);

  await pressButtons('Right answer', 'Continue', 'Wrong answer A', 'Continue');

  expect(screen.getByText('2 items · 50% right · balance 3 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 minutes earned')).toBeOnTheScreen();
});

test('lists a mistake with its answer', async () => {
  await studyItems([QUIZ]);

  await pressButtons('Wrong answer A', 'Continue');

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
  expect(screen.getByText('Right answer')).toBeOnTheScreen();
});

test('keeps its figures after the mistakes are fixed', async () => {
  await studyItems([QUIZ]);

  await pressButtons('Wrong answer A', 'Continue', 'Fix 1 mistake', 'Right answer', 'Continue');

  expect(screen.getByText('1 mistake, fixed')).toBeOnTheScreen();
  expect(screen.getByText('1 item · 0% right · balance 0 min')).toBeOnTheScreen();
});

test('returns after Close during the mistakes', async () => {
  await studyItems([QUIZ]);

  await pressButtons('Wrong answer A', 'Continue', 'Fix 1 mistake', 'Close');

  expect(screen.getByRole('button', { name: 'Fix 1 mistake' })).toBeOnTheScreen();
});

test('counts the days to the best streak', async () => {
  const dates = ['01', '02', '03', '04', '09'].map((day) => [
    `2027-03-${day}`,
    { attemptCount: 1 },
  ]);
  const seed = { courses: [{ items: [QUIZ] }], dailyActivity: Object.fromEntries(dates) };
  await openStudyScreen(await createTestRuntime(seed));

  await pressButtons('Right answer', 'Continue');

  expect(screen.getByText('2 days in a row')).toBeOnTheScreen();
  expect(screen.getByText('2 more match your best')).toBeOnTheScreen();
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
