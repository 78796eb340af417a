import { deleteAllData } from './deleteAllData';
import { loadSampleStudent } from '../../../dev/sampleStudent/loadSampleStudent';
import {
  readStoredData,
  replaceChecksum,
  restoreBackupText,
  writeBackupText,
} from '../../../test/backupHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { getBalanceMinutes } from '../ledger/ledgerRepository';
import { getStreakDayCount } from '../stats/dailyActivityRepository';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

test('returns the same due dates, streak and balance after all data is deleted', async () => {
  const runtime = await createTestRuntime();
  await loadSampleStudent(runtime, Date.now());
  const readProgress = async (connection) => ({
    dueDates: await connection.getAllAsync('SELECT id, dueDate FROM items ORDER BY id'),
    streakDayCount: await getStreakDayCount(connection, '2027-03-10'),
    balanceMinutes: await getBalanceMinutes(connection),
  });
  const expectedProgress = await runtime.database.runRead(readProgress);
  const text = await writeBackupText(runtime);

  await deleteAllData(runtime);
  await restoreBackupText(runtime, text);

  expect(await runtime.database.runRead(readProgress)).toEqual(expectedProgress);
});

describe('changes no row or setting', () => {
  let runtime;
  let text;
  let expectedData;

  beforeEach(async () => {
    const sourceSeed = { settings: { newItemsPerDay: 99 }, courses: [{ items: [{}] }] };
    text = await writeBackupText(await createTestRuntime(sourceSeed));
    runtime = await createTestRuntime({ balanceMinutes: 7, courses: [{ title: 'Kept' }] });
    expectedData = await readStoredData(runtime);
  });

  test('when the checksum line is missing', async () => {
    const truncatedText = text.slice(0, text.indexOf('{"checksum"'));

    await expect(restoreBackupText(runtime, truncatedText)).rejects.toMatchObject({
      code: 'truncated',
    });

    expect(await readStoredData(runtime)).toEqual(expectedData);
  });

  test.each([
    ['a table that is not backed up', '"table":"items"', '"table":"pending_restore"'],
    ['SQL as a table name', '"table":"items"', '"table":"items; DROP TABLE courses"'],
    ['SQL as a column name', '"title"', '"title) SELECT 1; --"'],
    ['items without their course', /^\{"table":"courses".*\n/m, ''],
  ])('when a file with a valid checksum has %s', async (_, original, edited) => {
    const editedText = await replaceChecksum(runtime, text.replace(original, edited));

    await expect(restoreBackupText(runtime, editedText)).rejects.toMatchObject({ code: 'altered' });

    expect(await readStoredData(runtime)).toEqual(expectedData);
  });

  test('when onProgress throws', async () => {
    function onProgress(ratio) {
      if (ratio === 1) {
        throw new Error('cancelled');
      }
    }

    await expect(restoreBackupText(runtime, text, { onProgress })).rejects.toThrow('cancelled');

    expect(await readStoredData(runtime)).toEqual(expectedData);
  });
});
