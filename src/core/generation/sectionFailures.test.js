import { splitIntoChunks } from './text/splitIntoChunks';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import { selectRows } from '../../../test/createTestRuntime';
import {
  advanceQueue,
  failGeneration,
  getSourceRow,
  importText,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';
import { HOUR_MS } from '../../platform/time/timeUnits';

const CHUNK_COUNT = 21;
const BOOK_TEXT = createLectureNotes(CHUNK_COUNT * 3000);
const CHUNK_TEXTS = splitIntoChunks(BOOK_TEXT);

let runtime;
let sourceId;
let failureSpy;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

async function importBook(errorCode, isAffectedIndex) {
  failureSpy = failGeneration(runtime, errorCode, (text) =>
    isAffectedIndex(CHUNK_TEXTS.indexOf(text)),
  );
  ({ sourceId } = await importText(runtime, { text: BOOK_TEXT }));
  await advanceQueue(HOUR_MS);
}

async function countChunksByStatus() {
  const sql = 'SELECT status, COUNT(*) AS chunkCount FROM source_chunks GROUP BY status';
  return Object.fromEntries((await selectRows(runtime, sql)).map(Object.values));
}

async function applyToAllChunks(commandName) {
  const chunkIds = await selectValues(runtime, 'SELECT id FROM source_chunks');
  await runtime.generationQueue[commandName](sourceId, { chunkIds });
  await advanceQueue();
}

describe.each(['timeout', 'payload_too_large', 'model_output_invalid'])(
  '%s in one section',
  (errorCode) => {
    test('does not stop the others', async () => {
      await importBook(errorCode, (chunkIndex) => chunkIndex === 2);

      expect(await countChunksByStatus()).toEqual({ covered: 20, failed: 1 });
    });

    test.each([0, 20])('is stored with section index %i', async (failedIndex) => {
      await importBook(errorCode, (chunkIndex) => chunkIndex === failedIndex);

      expect(
        await selectRows(
          runtime,
          "SELECT chunkIndex, errorCode FROM source_chunks WHERE status = 'failed'",
        ),
      ).toEqual([{ chunkIndex: failedIndex, errorCode }]);
    });
  },
);

describe('ten slow sections in a row', () => {
  beforeEach(() => importBook('timeout', (chunkIndex) => chunkIndex < 10));

  test('do not stop the others', async () => {
    expect(await countChunksByStatus()).toEqual({ covered: 11, failed: 10 });
  });

  test('stay named if a retry has only timeouts', async () => {
    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue(HOUR_MS);

    expect(await countChunksByStatus()).toEqual({ covered: 11, failed: 10 });
  });
});

describe.each(['model_unavailable', 'internal_error', 'timeout'])(
  'an outage with %s',
  (errorCode) => {
    beforeEach(() => importBook(errorCode, (chunkIndex) => chunkIndex >= 17));

    test('fails the source', async () => {
      expect(await getSourceRow(runtime)).toMatchObject({ status: 'failed', errorCode });
    });

    test('leaves no section that can be excluded', async () => {
      await applyToAllChunks('excludeParts');

      expect(await countChunksByStatus()).toEqual({ covered: 17, pending: 4 });
    });
  },
);

test('a model that never answers is sent eight sections, twice each', async () => {
  await importBook('timeout', () => true);

  expect(listRequests(runtime)).toHaveLength(16);
});

describe('an excluded section', () => {
  beforeEach(async () => {
    await importBook('payload_too_large', (chunkIndex) => chunkIndex === 2);
    await applyToAllChunks('excludeParts');
  });

  test('makes the source ready without another request', async () => {
    expect(await getSourceRow(runtime)).toMatchObject({ status: 'ready', errorCode: null });
    expect(listRequests(runtime)).toHaveLength(CHUNK_COUNT);
  });

  test('can be included again', async () => {
    failureSpy.mockRestore();

    await applyToAllChunks('includeParts');

    expect(await countChunksByStatus()).toEqual({ covered: CHUNK_COUNT });
  });
});
