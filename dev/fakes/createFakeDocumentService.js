import { Buffer } from 'node:buffer';

const CACHE_URI = 'file:///cache/';
/** Small and odd, so that chunk boundaries fall inside lines and multi-byte characters. */
const READ_CHUNK_BYTES = 257;

/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/platform/services/documentService').DocumentService & {
 *   setNextDocument: (name: string, content: string | Uint8Array) => void,
 *   sharedDocuments: { name: string, mimeType: string, text: string }[],
 * }} Without a call to `setNextDocument` the picker is cancelled.
 */
export function createFakeDocumentService(fileSystem) {
  const sharedDocuments = [];
  let nextDocument = null;

  function writeCachedFile(name, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    fileSystem.set(CACHE_URI + name, bytes);
    return { uri: CACHE_URI + name, name, byteCount: bytes.length };
  }

  return {
    sharedDocuments,
    setNextDocument(name, content) {
      nextDocument = writeCachedFile(name, content);
    },
    async pickDocument() {
      const pickedDocument = nextDocument;
      nextDocument = null;
      return pickedDocument;
    },
    readDocumentBytes: async (uri) => fileSystem.get(uri),
    async *readDocumentChunks(uri) {
      const bytes = fileSystem.get(uri);
      for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + READ_CHUNK_BYTES);
      }
    },
    async writeDocument(name, chunks) {
      const buffers = [];
      for await (const chunk of chunks) {
        buffers.push(Buffer.from(chunk));
      }
      return writeCachedFile(name, new Uint8Array(Buffer.concat(buffers))).uri;
    },
    async shareDocument({ uri, mimeType }) {
      const text = new TextDecoder().decode(fileSystem.get(uri));
      sharedDocuments.push({ name: uri.slice(CACHE_URI.length), mimeType, text });
    },
    async deleteDocument(uri) {
      fileSystem.delete(uri);
    },
    async deleteCachedFiles() {
      const cachedUris = [...fileSystem.keys()].filter((uri) => uri.startsWith(CACHE_URI));
      cachedUris.forEach((uri) => fileSystem.delete(uri));
    },
  };
}
