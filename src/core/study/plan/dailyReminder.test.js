import { startReminderSync } from './dailyReminder';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { answerEntry } from '../../../../test/planHelpers';

const NOW = new Date(2027, 2, 10, 12).getTime();
const ITEMS = [
  { id: 'due', dueDate: '2027-03-10', difficulty: 3 },
  { dueDate: '2027-03-10' },
  { dueDate: '2027-03-11' },
];
let stopReminderSync;

async function startSeededRuntime(items = ITEMS) {
  const runtime = await createTestRuntime({
    settings: { reminderMinute: 18 * 60 },
    courses: [{ items }],
  });
  jest.useFakeTimers({ now: NOW });
  stopReminderSync = startReminderSync(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

async function listReminders({ notifications }) {
  await jest.advanceTimersByTimeAsync(0);
  return notifications.store.getState().pending;
}

afterEach(() => stopReminderSync());

test('names the items and minutes of each day', async () => {
  const reminders = await listReminders(await startSeededRuntime());

  expect(reminders.slice(0, 2)).toMatchObject([
    { title: '2 due, worth 4 minutes', deliverAt: new Date(2027, 2, 10, 18).getTime() },
    { title: '3 due, worth 5 minutes', deliverAt: new Date(2027, 2, 11, 18).getTime() },
  ]);
});

test("cancels today's reminder after an answer", async () => {
  const runtime = await startSeededRuntime();

  await answerEntry(runtime, ITEMS[0], { now: NOW });

  expect((await listReminders(runtime))[0].deliverAt).toBe(new Date(2027, 2, 11, 18).getTime());
});

test('skips the days on which nothing is due', async () => {
  expect(await listReminders(await startSeededRuntime([{ dueDate: '2027-03-16' }]))).toHaveLength(
    1,
  );
});

test('cancels every reminder when it is turned off', async () => {
  const runtime = await startSeededRuntime();

  await runtime.settingsStore.saveState({ reminderMinute: null });

  expect(await listReminders(runtime)).toEqual([]);
});

test('recounts when the app leaves the foreground', async () => {
  const runtime = await startSeededRuntime();
  await runtime.database.runTransaction((connection) => connection.runAsync('DELETE FROM items'));

  runtime.foregroundStore.setState({ isForeground: false });

  expect(await listReminders(runtime)).toEqual([]);
});
