import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deleteIfExists } from './deleteIfExists';
import { detectFullStorage } from './detectFullStorage';

export const COLLECTION_DIRECTORY_NAME = 'Collections';

/**
 * @typedef {object} FileHandle
 * @property {(offset: number, byteCount: number) => Promise<Uint8Array>} readBytes Resolves to fewer
 *   bytes at the end of the file.
 * @property {() => Promise<void>} close
 */

/**
 * Reads archives that are too large for memory.
 *
 * @typedef {object} PackageFileService
 * @property {(uri: string) => Promise<FileHandle>} openFile
 * @property {(chunks: AsyncIterable<Uint8Array>) => Promise<
 *   Pick<import('expo-sqlite').SQLiteDatabase, 'execAsync' | 'getAllAsync' | 'closeAsync'>
 * >} openTemporaryDatabase Opens the chunks as a SQLite file, which closing deletes.
 */

async function openFile(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  const { size } = handle;
  return {
    async readBytes(offset, byteCount) {
      if (offset >= size) {
        return new Uint8Array(0);
      }
      handle.offset = offset;
      return handle.readBytes(Math.min(byteCount, size - offset));
    },
    close: async () => handle.close(),
  };
}

async function writeChunks(file, chunks) {
  await detectFullStorage(() => file.create({ intermediates: true }));
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) {
      await detectFullStorage(() => handle.writeBytes(chunk));
    }
  } finally {
    handle.close();
  }
}

/** @returns {PackageFileService} */
export function createPackageFileService() {
  let hasDeletedStaleFiles = false;

  async function openTemporaryDatabase(chunks) {
    const directory = new Directory(Paths.cache, COLLECTION_DIRECTORY_NAME);
    // A kill leaves the open collection behind.
    if (!hasDeletedStaleFiles) {
      deleteIfExists(directory);
      hasDeletedStaleFiles = true;
    }
    const fileName = `${randomUUID()}.db`;
    const file = new File(directory, fileName);
    try {
      await writeChunks(file, chunks);
      const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory.uri);
      return {
        execAsync: (sql) => database.execAsync(sql),
        getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
        async closeAsync() {
          await database.closeAsync();
          deleteIfExists(file);
        },
      };
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
  }

  return { openFile, openTemporaryDatabase };
}
