const MEDIA_URI = 'file:///documents/media/';

/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/platform/services/mediaFileService').MediaFileService & {
 *   listNames: () => string[],
 * }}
 */
export function createFakeMediaFileService(fileSystem) {
  function listNames() {
    const uris = [...fileSystem.keys()].filter((uri) => uri.startsWith(MEDIA_URI));
    return uris.map((uri) => uri.slice(MEDIA_URI.length));
  }

  return {
    listNames,
    async writeFile(name, bytes) {
      fileSystem.set(MEDIA_URI + name, bytes);
    },
    readFile: async (name) => fileSystem.get(MEDIA_URI + name),
    findFileUri: async (name) => (fileSystem.has(MEDIA_URI + name) ? MEDIA_URI + name : null),
    async *listFileGroups() {
      yield { prefix: '', names: listNames() };
    },
    async deleteFiles(names) {
      names.forEach((name) => fileSystem.delete(MEDIA_URI + name));
    },
  };
}
