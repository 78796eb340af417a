import { Buffer } from 'node:buffer';

const ROOT_URI = 'file:///documents/sources/';

/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/platform/services/sourceFileService').SourceFileService}
 */
export function createFakeSourceFileService(fileSystem) {
  const getUri = (courseId, fileName) => `${ROOT_URI}${courseId}/${fileName}`;
  const listUris = (prefix) => [...fileSystem.keys()].filter((uri) => uri.startsWith(prefix));

  return {
    async copyFile(courseId, fileName, sourceUri) {
      fileSystem.set(getUri(courseId, fileName), fileSystem.get(sourceUri).slice());
    },
    async writeBase64File(courseId, fileName, base64) {
      fileSystem.set(getUri(courseId, fileName), Buffer.from(base64, 'base64'));
    },
    async findFileUri(courseId, fileName) {
      const uri = getUri(courseId, fileName);
      return fileSystem.has(uri) ? uri : null;
    },
    readBase64File: async (uri) => Buffer.from(fileSystem.get(uri)).toString('base64'),
    async listCourseIds() {
      const courseIds = listUris(ROOT_URI).map((uri) => uri.slice(ROOT_URI.length).split('/')[0]);
      return [...new Set(courseIds)];
    },
    async deleteCourseFiles(courseId) {
      listUris(getUri(courseId, '')).forEach((uri) => fileSystem.delete(uri));
    },
  };
}
