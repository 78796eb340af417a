import { act, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../test/renderApp';
import { appendLedgerEntry } from '../../core/ledger/ledgerRepository';

function creditMinutes({ database, createId }, delta) {
  const entry = { id: createId(), delta, reason: 'answer', createdAt: Date.now() };
  return act(() => database.runTransaction((connection) => appendLedgerEntry(connection, entry)));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('disables Study without courses', async () => {
  await renderApp(await createTestRuntime());

  expect(screen.getByRole('button', { name: 'Study' })).toBeDisabled();
});

test('counts due reviews and new items', async () => {
  const items = [{ dueDate: '2027-03-10' }, { dueDate: '2027-03-11' }, {}, {}];

  await renderApp(await createTestRuntime({ courses: [{ items }] }));

  expect(screen.getByText('1 review · 2 new')).toBeOnTheScreen();
});

test('keeps Study enabled when nothing is due', async () => {
  await renderApp(await createTestRuntime({ courses: [{ items: [{ dueDate: '2027-03-11' }] }] }));

  expect(screen.getByRole('button', { name: 'Study' })).toBeEnabled();
});

test('leads to Courses while every course is paused', async () => {
  await renderApp(await createTestRuntime({ courses: [{ isPaused: 1, items: [{}] }] }));

  await pressButton('View courses');

  expect(screen.getByRole('tab', { name: 'Courses' })).toBeSelected();
});

test('shows the balance after a commit', async () => {
  const runtime = await createTestRuntime({ balanceMinutes: 20 });
  await renderApp(runtime);

  await creditMinutes(runtime, 3);

  expect(screen.getByRole('button', { name: 'Screen time balance: 23 minutes' })).toBeOnTheScreen();
});

test('recounts due items on a return from the background after midnight', async () => {
  const runtime = await createTestRuntime({ courses: [{ items: [{ dueDate: '2027-03-11' }] }] });
  await renderApp(runtime);

  await act(async () => runtime.foregroundStore.setState({ isForeground: false }));
  jest.setSystemTime(new Date(2027, 2, 11, 0, 1));
  await act(async () => runtime.foregroundStore.setState({ isForeground: true }));

  expect(screen.getByText('1 due today')).toBeOnTheScreen();
});

test('reloads on a retry after a failed query', async () => {
  const runtime = await createTestRuntime();
  const connection = await runtime.openSqliteConnection();
  await connection.execAsync('ALTER TABLE daily_activity RENAME TO renamed_activity');
  await renderApp(runtime);
  await connection.execAsync('ALTER TABLE renamed_activity RENAME TO daily_activity');

  await pressButton('Try again');

  expect(await screen.findByText('Turn notes into minutes')).toBeOnTheScreen();
});

test('sums consecutive answers in the minute history', async () => {
  const runtime = await createTestRuntime({ balanceMinutes: 2 });
  await renderApp(runtime);
  await creditMinutes(runtime, 3);

  await pressButton(/Screen time balance/);

  expect(await screen.findByText('Earned by 2 answers')).toBeOnTheScreen();
  expect(screen.getByText('+5 min')).toBeOnTheScreen();
});

test('shows the next exam with its status and readiness', async () => {
  const course = { examDate: '2027-03-22', items: [{ dueDate: '2027-03-11' }, {}] };

  await renderApp(await createTestRuntime({ courses: [course] }));

  const name = 'Cell Biology, Exam in 12 days, On track · 50% ready';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('says that an oral is waiting while offline', async () => {
  const items = [{ type: 'oral', dueDate: '2027-03-10' }];
  const runtime = await createTestRuntime({ courses: [{ items }] });
  runtime.connectivityStore.setState({ isOnline: false });

  await renderApp(runtime);

  expect(screen.getByText('1 oral is waiting')).toBeOnTheScreen();
});

test('reports a failed import', async () => {
  await renderApp(await createTestRuntime({ courses: [{ status: 'failed' }] }));

  expect(screen.getByRole('button', { name: '1 import needs a look' })).toBeOnTheScreen();
});
