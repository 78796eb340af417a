import fc from 'fast-check';

import { loadSampleStudent } from '../../../dev/sampleStudent/loadSampleStudent';
import { readStoredData, restoreBackupText, writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('null', '1.50', '["a"]', 'a\r\nb\n', '"\\\'', '\u2028', ' 10⁶ ', 'DNA هو 🧬'),
);

/** Has a column of each storage class: text, JSON in text, real, integer and null. */
const itemArbitrary = fc.record({
  prompt: textArbitrary,
  choices: fc.array(textArbitrary, { minLength: 4, maxLength: 4 }),
  ease: fc.integer({ min: 1300, max: 9000 }).map((thousandths) => thousandths / 1000),
  lastEarnedAt: fc.option(fc.maxSafeNat()),
  sourceQuote: fc.option(textArbitrary),
});

const seedArbitrary = fc.record({
  settings: fc.record({
    newItemsPerDay: fc.integer({ min: 1, max: 500 }),
    minutesByDifficulty: fc.constantFrom([1, 1, 1], [2, 5, 10]),
  }),
  courses: fc.array(fc.record({ title: textArbitrary, items: fc.array(itemArbitrary) })),
});

async function restoreOnNewPhone(sourceRuntime) {
  const targetRuntime = await createTestRuntime();
  await restoreBackupText(targetRuntime, await writeBackupText(sourceRuntime));
  return targetRuntime;
}

test('reproduces any values', async () => {
  await fc.assert(
    fc.asyncProperty(seedArbitrary, async (seed) => {
      const sourceRuntime = await createTestRuntime(seed);

      const targetRuntime = await restoreOnNewPhone(sourceRuntime);

      expect(await readStoredData(targetRuntime)).toEqual(await readStoredData(sourceRuntime));
    }),
    { numRuns: 25 },
  );
});

test('reproduces every row of a student with a history', async () => {
  const sourceRuntime = await createTestRuntime();
  await loadSampleStudent(sourceRuntime, Date.now());

  const targetRuntime = await restoreOnNewPhone(sourceRuntime);

  expect(await readStoredData(targetRuntime)).toEqual(await readStoredData(sourceRuntime));
});

test("reproduces the timer's settings", async () => {
  const expectedPreferences = { workMinutes: 50, breakMinutes: 10, cycleCount: 2 };
  const sourceRuntime = await createTestRuntime();
  await sourceRuntime.pomodoro.preferencesStore.saveState(expectedPreferences);

  const targetRuntime = await restoreOnNewPhone(sourceRuntime);

  expect(targetRuntime.pomodoro.preferencesStore.getState()).toMatchObject(expectedPreferences);
});

test('reproduces a setting that has no validation schema', async () => {
  const sourceRuntime = await createTestRuntime({ settings: { laterSetting: 7 } });

  const targetRuntime = await restoreOnNewPhone(sourceRuntime);

  expect(targetRuntime.settingsStore.getState().laterSetting).toBe(7);
});
