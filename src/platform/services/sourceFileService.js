import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';
import { detectFullStorage } from './detectFullStorage';

const ROOT_DIRECTORY_NAME = 'sources';

/**
 * Keeps the files with unread pages in the document directory, which is never purged. Files are
 * addressed by source and name, because an app update changes the path of that directory.
 *
 * @typedef {object} SourceFileService
 * @property {(sourceId: string, fileName: string, sourceUri: string) => Promise<void>} copyFile
 * @property {(sourceId: string, fileName: string, base64: string) => Promise<void>} writeBase64File
 * @property {(sourceId: string, fileName: string) => Promise<string | null>} findFileUri
 * @property {(uri: string) => Promise<string>} readBase64File
 * @property {() => Promise<string[]>} listSourceIds Of the sources that have files.
 * @property {(sourceId: string, fileName: string) => Promise<void>} deleteFile
 * @property {(sourceId: string) => Promise<void>} deleteSourceFiles
 */

function getSourceDirectory(sourceId) {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, sourceId);
}

function prepareFile(sourceId, fileName) {
  const directory = getSourceDirectory(sourceId);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

/** @returns {SourceFileService} */
export function createSourceFileService() {
  return {
    async copyFile(sourceId, fileName, sourceUri) {
      const file = new File(sourceUri);
      await detectFullStorage(
        () => file.copy(prepareFile(sourceId, fileName), { overwrite: true }),
        file.size,
      );
    },
    async writeBase64File(sourceId, fileName, base64) {
      await detectFullStorage(() =>
        prepareFile(sourceId, fileName).write(base64, { encoding: 'base64' }),
      );
    },
    async findFileUri(sourceId, fileName) {
      const file = new File(getSourceDirectory(sourceId), fileName);
      return file.exists ? file.uri : null;
    },
    readBase64File: (uri) => new File(uri).base64(),
    async listSourceIds() {
      const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
      return rootDirectory.exists ? rootDirectory.list().map((entry) => entry.name) : [];
    },
    deleteFile: async (sourceId, fileName) =>
      deleteIfExists(new File(getSourceDirectory(sourceId), fileName)),
    deleteSourceFiles: async (sourceId) => deleteIfExists(getSourceDirectory(sourceId)),
  };
}
