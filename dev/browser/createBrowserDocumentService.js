import { getDocumentAsync } from 'expo-document-picker';

/**
 * Files become object URLs, and the share sheet becomes a download.
 *
 * @returns {import('../../src/platform/services/documentService').DocumentService}
 */
export function createBrowserDocumentService() {
  const filesByUri = new Map();

  function registerFile(file) {
    const uri = URL.createObjectURL(file);
    filesByUri.set(uri, file);
    return uri;
  }

  async function writeDocument(name, chunks) {
    const blobs = [];
    for await (const chunk of chunks) {
      blobs.push(new Blob([chunk]));
    }
    return registerFile(new File(blobs, name));
  }

  async function shareDocument({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = filesByUri.get(uri).name;
    link.click();
  }

  async function deleteDocument(uri) {
    URL.revokeObjectURL(uri);
    filesByUri.delete(uri);
  }

  return {
    async pickDocument(mimeTypes) {
      const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
      if (canceled) {
        return null;
      }
      const [{ file }] = assets;
      return { uri: registerFile(file), name: file.name, byteCount: file.size };
    },
    readDocumentBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    readDocumentChunks: (uri) => filesByUri.get(uri).stream(),
    writeDocument,
    shareDocument,
    deleteDocument,
    async deleteCachedFiles() {
      await Promise.all([...filesByUri.keys()].map(deleteDocument));
    },
  };
}
