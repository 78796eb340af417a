const CACHE_NAME = 'media';

async function findResponse(name) {
  return (await caches.open(CACHE_NAME)).match(`/${name}`);
}

/**
 * Keeps pictures and sounds in Cache Storage, so that they survive a reload.
 *
 * @returns {import('../../src/platform/services/mediaFileService').MediaFileService}
 */
export function createBrowserMediaFileService() {
  const urisByName = new Map();

  return {
    async writeFile(name, bytes) {
      // A browser recognizes every other format from its content.
      const blob = new Blob([bytes], { type: name.endsWith('.svg') ? 'image/svg+xml' : '' });
      await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(blob));
    },
    readFile: async (name) => new Uint8Array(await (await findResponse(name)).arrayBuffer()),
    async findFileUri(name) {
      const response = await findResponse(name);
      if (response && !urisByName.has(name)) {
        urisByName.set(name, URL.createObjectURL(await response.blob()));
      }
      return response ? urisByName.get(name) : null;
    },
    async *listFileGroups() {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      yield { prefix: '', names: requests.map((request) => request.url.split('/').at(-1)) };
    },
    async deleteFiles(names) {
      const cache = await caches.open(CACHE_NAME);
      await Promise.all(names.map((name) => cache.delete(`/${name}`)));
    },
  };
}
