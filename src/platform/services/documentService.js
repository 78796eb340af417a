import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists } from './deleteIfExists';
import { detectFullStorage } from './detectFullStorage';
import { COLLECTION_DIRECTORY_NAME } from './packageFileService';

const READ_CHUNK_BYTES = 256 * 1024;
const EXPORT_DIRECTORY_NAME = 'Exports';

/** Expo's pickers and image manipulator write to the first three, on iOS and Android alike. */
const USER_CONTENT_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  EXPORT_DIRECTORY_NAME,
  COLLECTION_DIRECTORY_NAME,
];

/** @typedef {{ uri: string, name: string, byteCount: number }} PickedDocument */

/**
 * @typedef {object} DocumentService
 * @property {(mimeTypes: string[]) => Promise<PickedDocument | null>} pickDocument Null if the
 *   picker is cancelled. The file is a copy in the purgeable cache.
 * @property {(uri: string) => Promise<Uint8Array>} readDocumentBytes
 * @property {(uri: string) => AsyncIterable<Uint8Array>} readDocumentChunks
 * @property {(name: string, chunks: AsyncIterable<string | Uint8Array> | string[]) => Promise<string>} writeDocument
 *   Resolves to the URI of a cached file, which replaces the previously written one.
 * @property {(document: { uri: string, mimeType: string }) => Promise<void>} shareDocument
 * @property {(uri: string) => Promise<void>} deleteDocument
 * @property {() => Promise<void>} deleteCachedFiles Deletes every picked file and export.
 */

async function pickDocument(mimeTypes) {
  const { canceled, assets } = await detectFullStorage(() => getDocumentAsync({ type: mimeTypes }));
  if (canceled) {
    return null;
  }
  const [{ uri, name }] = assets;
  return { uri, name, byteCount: new File(uri).size };
}

async function* readDocumentChunks(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    while (handle.offset < handle.size) {
      yield handle.readBytes(READ_CHUNK_BYTES);
    }
  } finally {
    handle.close();
  }
}

async function writeDocument(name, chunks) {
  // On Android the receiving app may read an export after `shareAsync` resolves, so the file is
  // kept until the next export.
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  deleteIfExists(directory);
  const file = new File(directory, name);
  await detectFullStorage(() => file.create({ intermediates: true }));

  const encoder = new TextEncoder();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) {
      const bytes = typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
      await detectFullStorage(() => handle.writeBytes(bytes));
    }
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
  return file.uri;
}

/** @returns {DocumentService} */
export function createDocumentService() {
  return {
    pickDocument,
    readDocumentBytes: (uri) => new File(uri).bytes(),
    readDocumentChunks,
    writeDocument,
    shareDocument: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    deleteDocument: async (uri) => deleteIfExists(new File(uri)),
    async deleteCachedFiles() {
      for (const directoryName of USER_CONTENT_DIRECTORY_NAMES) {
        deleteIfExists(new Directory(Paths.cache, directoryName));
      }
    },
  };
}
