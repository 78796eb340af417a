// Each fixture is a backup that a release wrote. Students keep such files, so never edit one.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseHeaderLine } from './backupFormat';
import {
  readStoredData,
  replaceChecksum,
  restoreBackupText,
  writeBackupText,
} from '../../../test/backupHelpers';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';

let runtime;

function readFixture(version) {
  return readFileSync(path.join(__dirname, `fixtures/version${version}.jsonl`), 'utf8');
}

function parseHeader(text) {
  return parseHeaderLine(text.split('\n')[0]);
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test('restores a version 1 backup', async () => {
  await restoreBackupText(runtime, readFixture(1));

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

test('writes exactly the fixture of the current version', async () => {
  const { version } = parseHeader(await writeBackupText(runtime));
  const fixtureText = readFixture(version).replaceAll('\r\n', '\n');
  jest.useFakeTimers({ now: parseHeader(fixtureText).createdAt });

  await restoreBackupText(runtime, fixtureText);

  expect(await writeBackupText(runtime)).toBe(fixtureText);
});

test('gives a column that the backup lacks its default', async () => {
  const batch = { table: 'daily_activity', columns: ['localDate'], rows: [['2027-01-04']] };
  const text = readFixture(1).replace(/^\{"table":"daily_activity".*/m, JSON.stringify(batch));

  await restoreBackupText(runtime, await replaceChecksum(runtime, text));

  expect(await selectRows(runtime, 'SELECT localDate, minutesSpent FROM daily_activity')).toEqual([
    { localDate: '2027-01-04', minutesSpent: 0 },
  ]);
});
