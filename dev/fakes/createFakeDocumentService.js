/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/shared/services/documentService').DocumentService & {
 *   setNextDocument: (name: string, content: string | Uint8Array) => void,
 *   sharedDocuments: { name: string, mimeType: string, text: string }[],
 * }} Without a call to `setNextDocument` the picker is cancelled.
 */
export function createFakeDocumentService(fileSystem) {
  const sharedDocuments = [];
  let nextDocument = null;

  return {
    sharedDocuments,
    setNextDocument(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      nextDocument = { uri: `file:///cache/${name}`, name, byteCount: bytes.length };
      fileSystem.set(nextDocument.uri, bytes);
    },
    async pickDocument() {
      const pickedDocument = nextDocument;
      nextDocument = null;
      return pickedDocument;
    },
    readDocumentBytes: async (uri) => fileSystem.get(uri),
    async shareTextDocument(sharedDocument) {
      sharedDocuments.push(sharedDocument);
    },
  };
}
