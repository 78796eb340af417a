import { verifyBackup } from './readBackup';
import {
  pickBackupDocument,
  restoreBackupText,
  writeBackupText,
} from '../../../test/backupHelpers';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { MINUTE_MS } from '../../platform/time/timeUnits';
import { getBalanceMinutes } from '../ledger/ledgerRepository';

let runtime;

async function cancelRestoreAtEnd(text) {
  function onProgress(ratio) {
    if (ratio === 1) {
      throw new Error('cancelled');
    }
  }
  await expect(restoreBackupText(runtime, text, { onProgress })).rejects.toThrow('cancelled');
}

async function writeBackupAfterFourUnlockedMinutes() {
  await runtime.blocking.startUnlock(15);
  jest.advanceTimersByTime(4 * MINUTE_MS);
  return writeBackupText(runtime);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createTestRuntime({ balanceMinutes: 20, blocking: { applicationCount: 1 } });
});

test('re-blocks during an unlock', async () => {
  const text = await writeBackupText(runtime);
  await runtime.blocking.startUnlock(15);

  await restoreBackupText(runtime, text);

  expect(runtime.deviceActivityLibrary.listShieldedApps()).toHaveLength(1);
});

test('does not refund an unlock that started after the backup', async () => {
  const text = await writeBackupText(runtime);
  await runtime.blocking.startUnlock(15);

  await restoreBackupText(runtime, text);
  await runtime.blocking.endUnlock();

  expect(await runtime.database.runRead(getBalanceMinutes)).toBe(20);
});

test('refunds the minutes that were unused when the backup was saved', async () => {
  const text = await writeBackupAfterFourUnlockedMinutes();
  jest.advanceTimersByTime(60 * MINUTE_MS);

  await restoreBackupText(runtime, text);

  expect(await runtime.database.runRead(getBalanceMinutes)).toBe(16);
});

test('counts the unused minutes in the balance of the preview', async () => {
  const document = await pickBackupDocument(runtime, await writeBackupAfterFourUnlockedMinutes());

  expect((await verifyBackup(runtime, document)).summary.balanceMinutes).toBe(16);
});

test('a cancelled restore leaves the unlock running', async () => {
  await cancelRestoreAtEnd(await writeBackupAfterFourUnlockedMinutes());

  expect(runtime.blocking.store.getState().status).toBe('unlocked');
});

test('a cancelled restore leaves the timer running', async () => {
  await runtime.pomodoro.startRun();

  await cancelRestoreAtEnd(await writeBackupText(runtime));

  expect(runtime.pomodoro.store.getState().currentRun).toMatchObject({ phase: 'work' });
});

test('stops the timer', async () => {
  await runtime.pomodoro.startRun();

  await restoreBackupText(runtime, await writeBackupText(runtime));

  expect(runtime.pomodoro.store.getState().currentRun).toBeNull();
});

test('adds no study time from a timer that was running', async () => {
  const text = await writeBackupText(runtime);
  await runtime.pomodoro.startRun();
  jest.advanceTimersByTime(10 * MINUTE_MS);

  await restoreBackupText(runtime, text);
  await runtime.pomodoro.stopRun();

  expect(await selectRows(runtime, 'SELECT * FROM daily_activity WHERE studySeconds')).toEqual([]);
});
