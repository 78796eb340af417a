import {
  enableStrictMode,
  isStrictModeOn,
  scheduleStrictModeEnd,
  StrictModeError,
} from './strictMode';
import { createSelectionToken } from '../../../dev/fakes/deviceActivity/fakeSelections';
import { restoreBackupText, writeBackupText } from '../../../test/backupHelpers';
import { createBlockedRuntime, createPeriod, shiftClock } from '../../../test/blockingHelpers';
import { selectRows } from '../../../test/createTestRuntime';
import { deleteAllData } from '../backup/deleteAllData';
import { restoreBackup } from '../backup/restoreBackup';
import { saveItem } from '../courses/saveItem';
import { saveSettings } from '../settings/saveSettings';

const BEDTIME = createPeriod('23:00', '7:00');
const CARD = { type: 'flashcard', prompt: 'la casa', answer: 'the house', explanation: '' };

let runtime;

const isOn = () => isStrictModeOn(runtime.settingsStore.getState(), Date.now());
const savePeriods = (...lockPeriods) => saveSettings(runtime, { lockPeriods });
const saveRewards = (...minutesByDifficulty) => saveSettings(runtime, { minutesByDifficulty });
const selectApps = (appCount) => runtime.blocking.saveSelection(createSelectionToken(appCount));
const saveDifficulty = (difficulty) =>
  saveItem(runtime, { courseId: 'course', itemId: 'item' }, { ...CARD, difficulty });

async function readRules() {
  return {
    settings: runtime.settingsStore.getState(),
    shieldedApps: runtime.deviceActivityLibrary.listShieldedApps(),
    items: await selectRows(runtime, 'SELECT difficulty FROM items'),
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  runtime = await createBlockedRuntime({
    blocking: { applicationCount: 2 },
    courses: [{ id: 'course', items: [{ ...CARD, id: 'item', difficulty: 2 }] }],
    settings: { isFocusLockEnabled: true, lockPeriods: [BEDTIME] },
  });
  await enableStrictMode(runtime);
});

test.each([
  ['turning blocking off', () => runtime.blocking.setEnabled(false)],
  ['fewer apps', () => selectApps(1)],
  ['an empty selection', () => runtime.blocking.saveSelection(null)],
  ['shorter hours', () => savePeriods({ ...BEDTIME, endMinute: 419 })],
  ['fewer weekdays', () => savePeriods({ ...BEDTIME, weekdays: [1] })],
  ['disabling a period', () => savePeriods({ ...BEDTIME, isEnabled: false })],
  ['deleting a period', () => savePeriods()],
  ['disabling the focus rule', () => saveSettings(runtime, { isFocusLockEnabled: false })],
  ['a higher reward', () => saveRewards(2, 2, 2)],
  ['a higher difficulty', () => saveDifficulty(3)],
  ['a restore', () => restoreBackup(runtime, { uri: 'file:///backup', name: 'backup' })],
  ['deleting all data', () => deleteAllData(runtime)],
  ['an earlier end', () => saveSettings(runtime, { strictModeEndsAt: Date.now() })],
  ['ending at once', () => saveSettings(runtime, { isStrictModeEnabled: false })],
])('refuses %s and changes nothing', async (_, applyChange) => {
  const expectedRules = await readRules();

  await expect(applyChange()).rejects.toThrow(StrictModeError);

  expect(await readRules()).toEqual(expectedRules);
});

test.each([
  ['more apps', () => selectApps(3)],
  ['longer hours', () => savePeriods({ ...BEDTIME, endMinute: 480 })],
  ['a lower reward', () => saveRewards(1, 1, 3)],
  ['a lower difficulty', () => saveDifficulty(1)],
])('applies %s at once', async (_, applyChange) => {
  const previousRules = await readRules();

  await applyChange();

  expect(await readRules()).not.toEqual(previousRules);
});

test('lets an invalid selection be replaced by a smaller one', async () => {
  runtime.deviceActivityLibrary.revokeInSettings();
  await runtime.blocking.requestAuthorization();

  await selectApps(1);

  expect(runtime.deviceActivityLibrary.listShieldedApps()).toEqual(['Clips']);
});

describe('after it is turned off', () => {
  beforeEach(() => scheduleStrictModeEnd(runtime, Date.now()));

  test.each([
    { elapsedMinutes: 59.99, expected: true },
    { elapsedMinutes: 60, expected: false },
  ])(
    'isStrictModeOn is $expected after $elapsedMinutes minutes',
    ({ elapsedMinutes, expected }) => {
      shiftClock(elapsedMinutes);

      expect(isOn()).toBe(expected);
    },
  );

  test('a cancellation keeps it on', async () => {
    await enableStrictMode(runtime);
    shiftClock(60);

    expect(isOn()).toBe(true);
  });

  test('a second request does not restart the hour', async () => {
    shiftClock(30);
    await scheduleStrictModeEnd(runtime, Date.now());
    shiftClock(30);

    expect(isOn()).toBe(false);
  });
});

test('a backup carries the periods and the focus rule to another phone, but not strict mode', async () => {
  const otherRuntime = await createBlockedRuntime();

  await restoreBackupText(otherRuntime, await writeBackupText(runtime));

  expect(otherRuntime.settingsStore.getState()).toMatchObject({
    isFocusLockEnabled: true,
    isStrictModeEnabled: false,
    lockPeriods: [BEDTIME],
  });
});
