import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { openSqlJsConnection } from '../test/openSqlJsConnection';

async function openFile(filePath) {
  const handle = await open(filePath);
  const { size } = await handle.stat();
  return {
    async readBytes(offset, byteCount) {
      const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, size - offset)));
      await handle.read(bytes, 0, bytes.length, Math.min(offset, size));
      return bytes;
    },
    close: () => handle.close(),
  };
}

/**
 * @returns {Pick<import('../src/core/createRuntime').Runtime, 'documents' | 'packageFiles'>} What
 *   `readDeck` needs, with a file's path as its URI.
 */
export function createNodeDeckServices() {
  return {
    documents: { readDocumentChunks: (filePath) => createReadStream(filePath) },
    packageFiles: {
      openFile,
      openTemporaryDatabase: async (chunks) => openSqlJsConnection(await buffer(chunks)),
    },
  };
}
