import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { loadSampleStudent } from '../../../dev/sampleStudent/loadSampleStudent';
import { readStoredData, writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime, createTestServices } from '../../../test/createTestRuntime';
import { createRuntime } from '../createRuntime';
import { deleteAllData } from './deleteAllData';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('leaves the rows and settings of a fresh install', async () => {
  const freshRuntime = await createRuntime(await createTestServices());
  const runtime = await createTestRuntime({ settings: { newItemsPerDay: 60 } });
  await loadSampleStudent(runtime, Date.now());

  await deleteAllData(runtime);

  expect(await readStoredData(runtime)).toEqual(await readStoredData(freshRuntime));
});

test('leaves no deleted text in the database file', async () => {
  const items = Array(200).fill({ prompt: 'SENTINEL' });
  const runtime = await createTestRuntime({ courses: [{ items }] });

  await deleteAllData(runtime);

  const connection = await runtime.openSqliteConnection();
  expect(Buffer.from(await connection.serializeAsync()).includes('SENTINEL')).toBe(false);
});

test('deletes source files, picked files and exports', async () => {
  const runtime = await createTestRuntime();
  await runtime.sourceFiles.writeBase64File('course', 'page-1.jpg', 'AAAA');
  runtime.documents.setNextDocument('deck.csv', 'cat,chat');
  await writeBackupText(runtime);

  await deleteAllData(runtime);

  expect([...runtime.fileSystem.keys()]).toEqual([]);
});

describe('during an unlock and a timer', () => {
  let runtime;

  beforeEach(async () => {
    const keyValueStorage = createFakeKeyValueStorage();
    jest.spyOn(keyValueStorage, 'setItem');
    const seed = { balanceMinutes: 20, blocking: { applicationCount: 2 } };
    runtime = await createTestRuntime(seed, { keyValueStorage });
    await runtime.blocking.startUnlock(5);
    await runtime.pomodoro.preferencesStore.saveState({ workMinutes: 50 });
    await runtime.pomodoro.startRun();
    await deleteAllData(runtime);
  });

  test('stops the monitors', () => {
    expect(runtime.deviceActivityLibrary.store.getState().activityNames).toEqual([]);
  });

  test('cancels the notifications', () => {
    expect(runtime.notifications.store.getState().pending).toEqual([]);
  });

  test('ends the Live Activity', () => {
    expect(runtime.liveActivityLibrary.store.getState().activities).toEqual([]);
  });

  test('removes every stored key', async () => {
    const { setItem, getItem } = runtime.keyValueStorage;

    const values = await Promise.all(setItem.mock.calls.map(([key]) => getItem(key)));

    expect(new Set(values)).toEqual(new Set([null]));
  });
});

test('removes the shield', async () => {
  const runtime = await createTestRuntime({ blocking: { applicationCount: 2 } });

  await deleteAllData(runtime);

  expect(runtime.deviceActivityLibrary.listShieldedApps()).toEqual([]);
});
