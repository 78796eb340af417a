import { deserializeDatabaseAsync } from 'expo-sqlite';

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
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
      return deserializeDatabaseAsync(bytes, { useNewConnection: true });
    },
  };
}
