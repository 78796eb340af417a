import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** In a browser a BLOB is a view of memory that the next row overwrites, unless rows come singly. */
async function selectRows(database, sql, parameters) {
  const rows = await database.getAllAsync(sql, parameters);
  const hasBlob = Object.values(rows[0] ?? {}).some((value) => value instanceof Uint8Array);
  return hasBlob ? Array.fromAsync(database.getEachAsync(sql, parameters)) : rows;
}

/**
 * Reads object URLs, and keeps the temporary database in memory.
 *
 * @returns {import('../../src/platform/services/packageFileService').PackageFileService}
 */
export function createBrowserPackageFileService() {
  return {
    async openFile(uri) {
      const blob = await (await fetch(uri)).blob();
      return {
        readBytes: (offset, byteCount) => readBlobBytes(blob.slice(offset, offset + byteCount)),
        close: async () => {},
      };
    },
    async openTemporaryDatabase(chunks) {
      const parts = [];
      for await (const chunk of chunks) {
        parts.push(chunk);
      }
      const bytes = await readBlobBytes(new Blob(parts));
      // In a browser a deserialized database cannot be written, so it is copied.
      const sourceDatabase = await deserializeDatabaseAsync(bytes);
      const destDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
      // A file that is no database gives an empty copy, which the reader refuses as damaged.
      await Promise.allSettled([backupDatabaseAsync({ sourceDatabase, destDatabase })]);
      await sourceDatabase.closeAsync();
      return {
        execAsync: (sql) => destDatabase.execAsync(sql),
        getAllAsync: (sql, parameters) => selectRows(destDatabase, sql, parameters),
        closeAsync: () => destDatabase.closeAsync(),
      };
    },
  };
}
