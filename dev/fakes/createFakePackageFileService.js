import { buffer } from 'node:stream/consumers';

/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @param {(fileBytes: Uint8Array) => Promise<object>} openConnection
 * @returns {import('../../src/platform/services/packageFileService').PackageFileService & {
 *   openResources: Set<object>,
 * }}
 */
export function createFakePackageFileService(fileSystem, openConnection) {
  const openResources = new Set();

  return {
    openResources,
    async openFile(uri) {
      const handle = {
        readBytes: async (offset, byteCount) =>
          Uint8Array.from(fileSystem.get(uri).subarray(offset, offset + byteCount)),
        close: async () => openResources.delete(handle),
      };
      openResources.add(handle);
      return handle;
    },
    async openTemporaryDatabase(chunks) {
      const connection = await openConnection(await buffer(chunks));
      openResources.add(connection);
      return { ...connection, closeAsync: async () => openResources.delete(connection) };
    },
  };
}
