import { getDocumentAsync } from 'expo-document-picker';

/**
 * Picked files become object URLs, and the share sheet becomes a download.
 *
 * @returns {import('../../src/shared/services/documentService').DocumentService}
 */
export function createBrowserDocumentService() {
  return {
    async pickDocument(mimeTypes) {
      const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
      if (canceled) {
        return null;
      }
      const [{ file }] = assets;
      return { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
    },
    async readDocumentBytes(uri) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    async shareTextDocument({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
    },
  };
}
