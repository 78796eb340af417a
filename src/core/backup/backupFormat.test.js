// Each fixture is a backup that a release wrote. Students keep such files, so never edit one.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readStoredData, restoreBackupText } from '../../../test/backupHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';

let runtime;

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test('restores a version 1 backup', async () => {
  await restoreBackupText(runtime, readFixture('version1.jsonl'));

  expect(await readStoredData(runtime)).toMatchObject({
    settings: { defaultUnlockMinutes: 5, newItemsPerDay: 35, minutesByDifficulty: [2, 3, 5] },
    tables: {
      courses: [{ title: 'La Révolution française', language: 'fr', examDate: '2027-02-15' }],
      source_pages: [{ pageNumber: 2, status: 'excluded' }],
      source_chunks: [{ status: 'covered', text: expect.stringContaining('états généraux') }],
      items: [
        { type: 'quiz', dueDate: '2027-01-11', intervalDays: 6 },
        { type: 'quiz', answer: 'L’abolition des privilèges' },
        { type: 'flashcard', dueDate: '2027-01-06', lapses: 1 },
        { type: 'flashcard', ease: 2.36 },
        { type: 'oral', difficulty: 3 },
      ],
      sessions: [{ minutesEarned: 11 }, { minutesEarned: 14 }],
      attempts: expect.objectContaining({ length: 10 }),
      ledger_entries: expect.arrayContaining([
        expect.objectContaining({ reason: 'unlock', delta: -5, balanceAfter: 20 }),
      ]),
      daily_activity: [{ localDate: '2027-01-04' }, { localDate: '2027-01-05', minutesSpent: 5 }],
    },
  });
});

test('a restored version 1 backup has the schema of a fresh install', async () => {
  const { schema: expectedSchema } = await readStoredData(runtime);

  await restoreBackupText(runtime, readFixture('version1.jsonl'));

  expect((await readStoredData(runtime)).schema).toEqual(expectedSchema);
});

test('restores a version 2 backup with its picture and timer settings', async () => {
  await restoreBackupText(runtime, readFixture('version2.unlatch'));

  const [{ mediaName }] = (await readStoredData(runtime)).tables.item_media;
  expect(await runtime.mediaFiles.readFile(mediaName)).toEqual(Uint8Array.of(0, 10, 255));
  expect(runtime.pomodoro.preferencesStore.getState().workMinutes).toBe(50);
});
