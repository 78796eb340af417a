import { readEntryChunks } from './readEntry';
import { isStorageFullError } from '../../../platform/errors';
import { DeckError } from '../DeckError';
import { MAX_COLLECTION_BYTES } from '../deckLimits';

/** The file format's write and read versions: 2 for a write-ahead log, 1 for a rollback journal. */
const JOURNAL_MODE_OFFSETS = [18, 19];

/**
 * Anki registers a collation that SQLite lacks, and a table that names it cannot be queried. Views
 * and triggers are removed because they would run the file's own SQL.
 */
const SIMPLIFY_SCHEMA = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = replace(sql, 'COLLATE unicase', '') WHERE sql LIKE '%unicase%';
  DELETE FROM sqlite_master WHERE type IN ('view', 'trigger');
  PRAGMA writable_schema = RESET;
`;

/**
 * A private copy of a package's SQLite database. A failed statement rejects with a `DeckError`.
 *
 * @typedef {object} Collection
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} selectRows
 * @property {(sql: string) => Promise<void>} executeScript
 * @property {() => Promise<void>} close
 */

async function* disableWriteAheadLog(chunks) {
  let chunkOffset = 0;
  for await (const chunk of chunks) {
    const indexes = JOURNAL_MODE_OFFSETS.map((offset) => offset - chunkOffset).filter(
      (index) => index >= 0 && index < chunk.length,
    );
    chunkOffset += chunk.length;
    yield indexes.length > 0
      ? new Uint8Array(chunk).fill(1, indexes[0], indexes.at(-1) + 1)
      : chunk;
  }
}

function rethrowAsDamaged(error) {
  throw isStorageFullError(error)
    ? error
    : new DeckError('damaged', `The collection cannot be queried: ${error.message}`);
}

/**
 * @param {import('../../../platform/services/packageFileService').PackageFileService} packageFiles
 * @param {import('./readEntry').Archive} archive
 * @param {string} entryName
 * @param {import('../createProgressReporter').ProgressReporter} reportProgress
 * @returns {Promise<Collection>}
 */
export async function openCollection(packageFiles, archive, entryName, reportProgress) {
  const readOptions = { maxByteCount: MAX_COLLECTION_BYTES, reportProgress };
  const connection = await packageFiles.openTemporaryDatabase(
    disableWriteAheadLog(readEntryChunks(archive, entryName, readOptions)),
  );
  try {
    await connection.execAsync(SIMPLIFY_SCHEMA);
  } catch (error) {
    await connection.closeAsync();
    rethrowAsDamaged(error);
  }
  return {
    selectRows: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters).catch(rethrowAsDamaged),
    executeScript: (sql) => connection.execAsync(sql).catch(rethrowAsDamaged),
    close: () => connection.closeAsync(),
  };
}
