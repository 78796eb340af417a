import { restoreBackupText, writeBackupText } from '../../../test/backupHelpers';
import { createFaultInjector } from '../../../test/createFaultInjector';
import { createTestRuntime, createTestServices, selectRows } from '../../../test/createTestRuntime';
import { createRuntime } from '../createRuntime';

const CONNECTION_METHOD_NAMES = ['execAsync', 'runAsync', 'getFirstAsync', 'getAllAsync'];

async function describeStoredData(runtime) {
  const [{ title }] = await selectRows(runtime, 'SELECT title FROM courses');
  const { newItemsPerDay } = runtime.settingsStore.getState();
  const { workMinutes } = runtime.pomodoro.preferencesStore.getState();
  return `${title}, ${newItemsPerDay} new items, ${workMinutes} work minutes`;
}

async function restoreUntilKilled(text, callIndex) {
  const { interceptAsyncMethods, setFault } = createFaultInjector();
  const services = await createTestServices({ logError: () => {} });
  const connection = await services.openSqliteConnection();
  const runtime = await createTestRuntime(
    { courses: [{ title: 'Current' }] },
    {
      ...services,
      keyValueStorage: interceptAsyncMethods(services.keyValueStorage, ['setItem']),
      openSqliteConnection: async () => interceptAsyncMethods(connection, CONNECTION_METHOD_NAMES),
    },
  );

  setFault({ callIndex, isKill: true });
  const [{ status }] = await Promise.allSettled([restoreBackupText(runtime, text)]);
  // SQLite discards an open transaction when its process ends.
  await Promise.allSettled([connection.execAsync('ROLLBACK')]);

  const storedData = await describeStoredData(await createRuntime(services));
  return { wasKilled: status === 'rejected', storedData };
}

test('a kill at any storage call leaves all old or all new data', async () => {
  const source = await createTestRuntime({
    settings: { newItemsPerDay: 99 },
    courses: [{ title: 'Saved' }],
  });
  await source.pomodoro.preferencesStore.saveState({ workMinutes: 50 });
  const text = await writeBackupText(source);

  const results = [];
  while (results.at(-1)?.wasKilled ?? true) {
    results.push(await restoreUntilKilled(text, results.length));
  }

  expect([...new Set(results.map((result) => result.storedData))]).toEqual([
    'Current, 20 new items, 25 work minutes',
    'Saved, 99 new items, 50 work minutes',
  ]);
});
