import { Buffer } from 'node:buffer';

const ROOT_URI = 'file:///documents/sources/';

/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/platform/services/sourceFileService').SourceFileService}
 */
export function createFakeSourceFileService(fileSystem) {
  const getUri = (sourceId, fileName) => `${ROOT_URI}${sourceId}/${fileName}`;
  const listUris = (prefix) => [...fileSystem.keys()].filter((uri) => uri.startsWith(prefix));

  return {
    async copyFile(sourceId, fileName, sourceUri) {
      fileSystem.set(getUri(sourceId, fileName), fileSystem.get(sourceUri).slice());
    },
    async writeBase64File(sourceId, fileName, base64) {
      fileSystem.set(getUri(sourceId, fileName), Buffer.from(base64, 'base64'));
    },
    async findFileUri(sourceId, fileName) {
      const uri = getUri(sourceId, fileName);
      return fileSystem.has(uri) ? uri : null;
    },
    readBase64File: async (uri) => Buffer.from(fileSystem.get(uri)).toString('base64'),
    async listSourceIds() {
      const sourceIds = listUris(ROOT_URI).map((uri) => uri.slice(ROOT_URI.length).split('/')[0]);
      return [...new Set(sourceIds)];
    },
    async deleteFile(sourceId, fileName) {
      fileSystem.delete(getUri(sourceId, fileName));
    },
    async deleteSourceFiles(sourceId) {
      listUris(getUri(sourceId, '')).forEach((uri) => fileSystem.delete(uri));
    },
  };
}
