import { createRuntime, startRuntime } from './createRuntime';
import { restoreBackupText } from '../../test/backupHelpers';
import { readBalanceMinutes, shiftClock } from '../../test/blockingHelpers';
import { createTestRuntime, selectRows } from '../../test/createTestRuntime';
import { advanceQueue, listRequests } from '../../test/generationTestUtils';
import {
  createReleasedServices,
  openReleasedDatabase,
  readReleasedFile,
  RELEASED_DATA_WRITTEN_AT,
} from '../../test/releasedData';
import { MINUTE_MS } from '../platform/time/timeUnits';

const PDF_COURSE_ID = '274eca29-e93b-4585-b0e3-1d70657adb07';
const PDF_PAGE_COUNT = 24;
const BLANK_PAGE_NUMBER = 5;
const HISTORY_TABLES = ['items', 'attempts', 'sessions', 'ledger_entries', 'daily_activity'];
const SETTINGS = { defaultUnlockMinutes: 5, newItemsPerDay: 35, minutesByDifficulty: [2, 3, 5] };

/** Selects the columns that a migration moved or renamed under their released names. */
const MIGRATED_TABLE_QUERIES = {
  courses: `SELECT courses.*, type AS sourceType, pageCount, status, isUpdating AS isRegenerating,
      errorCode AS error
    FROM courses JOIN sources ON sources.courseId = courses.id`,
  source_pages: "SELECT *, sourceId AS courseId FROM source_pages WHERE status <> 'unextracted'",
  source_chunks: `SELECT *, sourceId AS courseId, pendingUpdate IS NOT NULL AS needsRegeneration
    FROM source_chunks`,
};

let runtime;

async function selectReleasedRows(tableName) {
  const connection = await openReleasedDatabase();
  return connection.getAllAsync(`SELECT * FROM ${tableName} ORDER BY 1, 2`);
}

function selectMigratedRows(tableName) {
  const query = MIGRATED_TABLE_QUERIES[tableName] ?? `SELECT * FROM ${tableName}`;
  return selectRows(runtime, `${query} ORDER BY 1, 2`);
}

beforeEach(() => {
  jest.useFakeTimers({ now: RELEASED_DATA_WRITTEN_AT });
});

describe('a phone that ran release 1.0.0', () => {
  beforeEach(async () => {
    runtime = await createRuntime(await createReleasedServices());
  });

  test.each([
    ...Object.keys(MIGRATED_TABLE_QUERIES),
    ...HISTORY_TABLES,
    'active_unlock',
    'pomodoro_runs',
  ])('keeps every value of %s', async (tableName) => {
    const releasedRows = await selectReleasedRows(tableName);

    expect(releasedRows).not.toHaveLength(0);
    expect(await selectMigratedRows(tableName)).toMatchObject(releasedRows);
  });

  test('keeps the settings', () => {
    expect(runtime.settingsStore.getState()).toMatchObject(SETTINGS);
  });

  test('keeps the Pomodoro preferences', () => {
    expect(runtime.pomodoro.preferencesStore.getState()).toMatchObject({
      workMinutes: 50,
      breakMinutes: 10,
      cycleCount: 2,
    });
  });

  test('refunds the rest of the active unlock', async () => {
    shiftClock(10);

    await runtime.blocking.endUnlock();

    expect(await readBalanceMinutes(runtime)).toBe(50);
  });

  test('shields the selected apps after the unlock', async () => {
    await runtime.blocking.endUnlock();

    expect(runtime.deviceActivityLibrary.listShieldedApps()).toEqual(['Clips', 'Chatter']);
  });

  describe('with a half-read PDF', () => {
    beforeEach(async () => {
      const stopRuntime = startRuntime(runtime);
      await advanceQueue(MINUTE_MS);
      stopRuntime();
    });

    test('finishes the import', async () => {
      expect(await selectRows(runtime, 'SELECT DISTINCT status FROM sources')).toEqual([
        { status: 'ready' },
      ]);
    });

    test('requests only the unread pages', () => {
      expect(listRequests(runtime, 'extractPdfPages')).toMatchObject([{ firstPage: 21 }]);
    });

    test('covers every page once, in order', async () => {
      const chunks = await selectRows(
        runtime,
        "SELECT text FROM source_chunks WHERE sourceId = ? AND status = 'covered' ORDER BY chunkIndex",
        [PDF_COURSE_ID],
      );
      // Page 3 starts with "Experiment 300".
      const pageNumbers = chunks
        .flatMap(({ text }) => text.match(/(?<=Experiment )\d+(?=00 )/g))
        .map(Number);

      expect(pageNumbers).toEqual(
        Array.from({ length: PDF_PAGE_COUNT }, (_, pageIndex) => pageIndex + 1).filter(
          (pageNumber) => pageNumber !== BLANK_PAGE_NUMBER,
        ),
      );
    });
  });
});

describe('a backup of release 1.0.0', () => {
  beforeEach(async () => {
    jest.useRealTimers();
    runtime = await createTestRuntime();
    await restoreBackupText(runtime, readReleasedFile('backup.jsonl').toString());
  });

  test.each([...HISTORY_TABLES, 'source_chunks'])(
    'restores every value of %s',
    async (tableName) => {
      expect(await selectMigratedRows(tableName)).toMatchObject(
        await selectReleasedRows(tableName),
      );
    },
  );

  test('restores the courses', async () => {
    expect(
      await selectRows(runtime, 'SELECT title, examDate FROM courses ORDER BY createdAt'),
    ).toEqual([
      { title: 'Cell Biology', examDate: '2027-02-01' },
      { title: 'Lab Photos', examDate: null },
      { title: 'German Words', examDate: null },
      { title: 'Lecture Notes', examDate: null },
    ]);
  });

  test('restores the settings', () => {
    expect(runtime.settingsStore.getState()).toMatchObject(SETTINGS);
  });
});
