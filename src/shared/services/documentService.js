import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** @typedef {{ uri: string, name: string, byteCount: number }} PickedDocument */

/**
 * @typedef {object} DocumentService
 * @property {(mimeTypes: string[]) => Promise<PickedDocument | null>} pickDocument Null if the
 *   picker is cancelled. The file is a copy in the purgeable cache.
 * @property {(uri: string) => Promise<Uint8Array>} readDocumentBytes
 * @property {(document: { name: string, mimeType: string, text: string }) => Promise<void>} shareTextDocument
 */

/** @returns {DocumentService} */
export function createDocumentService() {
  return {
    async pickDocument(mimeTypes) {
      const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
      if (canceled) {
        return null;
      }
      const [{ uri, name }] = assets;
      return { uri, name, byteCount: new File(uri).size };
    },
    readDocumentBytes: (uri) => new File(uri).bytes(),
    async shareTextDocument({ name, mimeType, text }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
