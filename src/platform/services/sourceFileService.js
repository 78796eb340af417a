import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';

const ROOT_DIRECTORY_NAME = 'sources';

/**
 * Keeps the files of unfinished imports in the document directory, which is never purged. Files are
 * addressed by course and name, because an app update changes the path of that directory.
 *
 * @typedef {object} SourceFileService
 * @property {(courseId: string, fileName: string, sourceUri: string) => Promise<void>} copyFile
 * @property {(courseId: string, fileName: string, base64: string) => Promise<void>} writeBase64File
 * @property {(courseId: string, fileName: string) => Promise<string | null>} findFileUri
 * @property {(uri: string) => Promise<string>} readBase64File
 * @property {() => Promise<string[]>} listCourseIds Of the courses that have files.
 * @property {(courseId: string) => Promise<void>} deleteCourseFiles
 */

function getCourseDirectory(courseId) {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, courseId);
}

function prepareFile(courseId, fileName) {
  const directory = getCourseDirectory(courseId);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

/** @returns {SourceFileService} */
export function createSourceFileService() {
  return {
    async copyFile(courseId, fileName, sourceUri) {
      await new File(sourceUri).copy(prepareFile(courseId, fileName), { overwrite: true });
    },
    async writeBase64File(courseId, fileName, base64) {
      prepareFile(courseId, fileName).write(base64, { encoding: 'base64' });
    },
    async findFileUri(courseId, fileName) {
      const file = new File(getCourseDirectory(courseId), fileName);
      return file.exists ? file.uri : null;
    },
    readBase64File: (uri) => new File(uri).base64(),
    async listCourseIds() {
      const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
      return rootDirectory.exists ? rootDirectory.list().map((entry) => entry.name) : [];
    },
    deleteCourseFiles: async (courseId) => deleteIfExists(getCourseDirectory(courseId)),
  };
}
