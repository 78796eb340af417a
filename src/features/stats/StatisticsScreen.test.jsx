import { screen, within } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

const DAILY_ACTIVITY = {
  '2027-02-20': { attemptCount: 10, correctCount: 1, minutesEarned: 100 },
  '2027-03-08': {
    attemptCount: 4,
    correctCount: 4,
    studySeconds: 3000,
    minutesEarned: 12,
    minutesSpent: 5,
  },
  '2027-03-09': {
    attemptCount: 6,
    correctCount: 4,
    studySeconds: 1200,
    minutesEarned: 8,
    minutesSpent: 15,
  },
};

async function openStats(seed) {
  await renderApp(await createTestRuntime(seed));
  await pressControl('tab', 'Stats');
}

const getChart = (title) => within(screen.getByLabelText(title));
const getMinutesChart = () => getChart('Screen time earned');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('offers to add a course on a fresh install', async () => {
  await openStats({});

  expect(await screen.findByRole('button', { name: 'Add course' })).toBeOnTheScreen();
});

test('offers to study when there is a course but no history', async () => {
  await openStats({ courses: [{ items: [{}] }] });

  expect(await screen.findByRole('button', { name: 'Study now' })).toBeOnTheScreen();
});

test('summarizes the last 7 days', async () => {
  await openStats({ dailyActivity: DAILY_ACTIVITY });

  expect(await screen.findByText('35 min per study day')).toBeOnTheScreen();
  expect(getChart('Study time').getByText('1h 10')).toBeOnTheScreen();
  expect(getChart('Accuracy').getByText('80%')).toBeOnTheScreen();
});

test('asks for an answer today while the streak ends yesterday', async () => {
  await openStats({ dailyActivity: DAILY_ACTIVITY });

  expect(await screen.findByText('2 days in a row')).toBeOnTheScreen();
  expect(screen.getByText('One answer today keeps it going')).toBeOnTheScreen();
});

test('shows no chart of a period without activity', async () => {
  await openStats({ dailyActivity: { '2027-02-20': DAILY_ACTIVITY['2027-02-20'] } });

  expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Screen time earned|Accuracy|Study time)$/)).toBeNull();
});

test('includes older days in the 30-day period', async () => {
  await openStats({ dailyActivity: DAILY_ACTIVITY });

  await pressControl('radio', '30 days');

  expect(getMinutesChart().getByText('120 earned')).toBeOnTheScreen();
});

describe('after a tap on a bar', () => {
  beforeEach(async () => {
    await openStats({ dailyActivity: DAILY_ACTIVITY });
    await pressButton('Mon, Mar 8, 12 earned, 5 spent');
  });

  test('shows the values of its day', () => {
    expect(getMinutesChart().getByText('Mon, Mar 8')).toBeOnTheScreen();
    expect(getMinutesChart().getByText('12 earned')).toBeOnTheScreen();
  });

  test('steps to the next day', async () => {
    await pressButton('Next day');

    expect(screen.getByRole('button', { name: 'Yesterday, 8 earned, 15 spent' })).toBeSelected();
  });

  test('returns to the totals of the period', async () => {
    await pressButton('Show the whole period');

    expect(getMinutesChart().getByText('20 earned')).toBeOnTheScreen();
  });
});

test('counts the mastered, learning and new items of a course', async () => {
  const dueDate = '2027-03-20';
  const items = [{ dueDate, intervalDays: 30 }, { dueDate, intervalDays: 6 }, {}, {}];

  await openStats({ courses: [{ items }] });

  const name = 'Cell Biology, 25% mastered · 1 learning · 2 new';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('expands the mastery list to every course', async () => {
  await openStats({ courses: Array(7).fill({ items: [{}] }) });

  await pressButton('Show more courses');

  expect(await screen.findAllByRole('button', { name: /^Cell Biology/ })).toHaveLength(7);
});

test('describes study sessions by their answers and timer sessions by their length', async () => {
  const session = { startedAt: Date.now(), endedAt: Date.now(), studySeconds: 1500 };
  const sessions = [
    { ...session, id: 'study', kind: 'study', itemsAnswered: 12, correctCount: 9 },
    { ...session, id: 'pomodoro', kind: 'pomodoro', itemsAnswered: 0, correctCount: 0 },
  ];

  await openStats({ rows: { sessions } });

  expect(await screen.findByText('9 of 12 right')).toBeOnTheScreen();
  expect(screen.getByText('25 min of focus')).toBeOnTheScreen();
});
