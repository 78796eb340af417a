import fc from 'fast-check';

import { readStoredData, restoreBackupText, writeBackupText } from '../../../test/backupHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { shiftLocalDate } from '../../platform/time/localDate';

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('null', '1.50', '["a"]', 'a\r\nb\n', '"\\\'', '\u2028', ' 10⁶ ', 'DNA هو 🧬'),
);
const count = fc.nat();
const flag = fc.constantFrom(0, 1);
const timestamp = fc.maxSafeNat();
const localDate = fc.nat(3000).map((dayCount) => shiftLocalDate('2027-01-01', dayCount));

const settings = fc.record({
  defaultUnlockMinutes: fc.constantFrom(5, 15, 30),
  newItemsPerDay: fc.integer({ min: 1, max: 500 }),
  minutesByDifficulty: fc.constantFrom([1, 1, 1], [2, 5, 10]),
});

/** Generates 1 to 4 rows. `createKeys` gives the key columns of the row at an index. */
function generateRows(columns, createKeys = (index) => ({ id: `id${9 - index}` })) {
  return fc
    .array(fc.record(columns), { minLength: 1, maxLength: 4 })
    .map((records) => records.map((row, index) => ({ ...row, ...createKeys(index) })));
}

/** Identifiers descend, so that insertion order differs from key order. */
const parentId = fc.constant('id9');

const rows = fc.record({
  courses: generateRows({
    title: text,
    language: fc.option(text),
    languageOverride: fc.option(text),
    sourceType: fc.constantFrom('text', 'deck'),
    pageCount: fc.option(count),
    status: fc.constantFrom('processing', 'ready', 'failed'),
    isRegenerating: flag,
    error: fc.option(text),
    examDate: fc.option(localDate),
    createdAt: timestamp,
  }),
  source_pages: generateRows(
    { courseId: parentId, status: fc.constantFrom('empty', 'excluded'), text },
    (index) => ({ pageNumber: index + 1 }),
  ),
  source_chunks: generateRows(
    {
      courseId: parentId,
      status: fc.constantFrom('pending', 'covered'),
      needsRegeneration: flag,
      pageStarts: text,
      text,
    },
    (index) => ({ id: `id${9 - index}`, chunkIndex: index }),
  ),
  items: generateRows({
    courseId: parentId,
    chunkId: fc.option(parentId),
    sortOrder: count,
    type: fc.constantFrom('quiz', 'flashcard', 'oral'),
    origin: fc.constantFrom('generated', 'manual', 'deck'),
    difficulty: fc.constantFrom(1, 2, 3),
    isEdited: flag,
    ease: fc.integer({ min: 130, max: 900 }).map((hundredths) => hundredths / 100),
    intervalDays: count,
    repetitions: count,
    lapses: count,
    dueDate: fc.option(localDate),
    lastEarnedAt: fc.option(timestamp),
    lastFailedAt: fc.option(timestamp),
    prompt: text,
    answer: text,
    choices: fc.option(fc.array(text).map((choices) => JSON.stringify(choices))),
    correctIndex: fc.option(fc.nat(3)),
    explanation: text,
    sourceQuote: fc.option(text),
    sourcePage: fc.option(count),
  }),
  sessions: generateRows({
    kind: fc.constantFrom('study', 'unlockStudy', 'pomodoro'),
    startedAt: timestamp,
    endedAt: timestamp,
    itemsAnswered: count,
    correctCount: count,
    minutesEarned: count,
    studySeconds: count,
  }),
  attempts: generateRows({
    itemId: parentId,
    sessionId: parentId,
    isCorrect: flag,
    grade: fc.nat(5),
    oralScore: fc.option(fc.nat(100)),
    transcript: fc.option(text),
    minutesEarned: count,
    answeredAt: timestamp,
  }),
  ledger_entries: generateRows({
    delta: fc.integer(),
    reason: fc.constantFrom('answer', 'unlock', 'expiry'),
    balanceAfter: count,
    createdAt: timestamp,
  }),
  daily_activity: generateRows(
    {
      attemptCount: count,
      correctCount: count,
      newItemCount: count,
      studySeconds: count,
      minutesEarned: count,
      minutesSpent: count,
    },
    (index) => ({ localDate: shiftLocalDate('2027-01-01', index) }),
  ),
});

test('restoring a backup reproduces every row and setting', async () => {
  const targetRuntime = await createTestRuntime();

  await fc.assert(
    fc.asyncProperty(fc.record({ settings, rows }), async (seed) => {
      const sourceRuntime = await createTestRuntime(seed);

      await restoreBackupText(targetRuntime, await writeBackupText(sourceRuntime));

      expect(await readStoredData(targetRuntime)).toEqual(await readStoredData(sourceRuntime));
    }),
    { numRuns: 50 },
  );
});
