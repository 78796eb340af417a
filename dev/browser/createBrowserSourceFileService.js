const CACHE_NAME_PREFIX = 'sources/';

function openSourceCache(sourceId) {
  return caches.open(CACHE_NAME_PREFIX + sourceId);
}

async function copyFile(sourceId, fileName, sourceUri) {
  const blob = await (await fetch(sourceUri)).blob();
  const cache = await openSourceCache(sourceId);
  await cache.put(`/${fileName}`, new Response(blob));
}

async function readBase64File(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * Keeps source files in Cache Storage, so that an import survives a reload.
 *
 * @returns {import('../../src/platform/services/sourceFileService').SourceFileService}
 */
export function createBrowserSourceFileService() {
  return {
    copyFile,
    writeBase64File: (sourceId, fileName, base64) =>
      copyFile(sourceId, fileName, `data:application/octet-stream;base64,${base64}`),
    async findFileUri(sourceId, fileName) {
      const cache = await openSourceCache(sourceId);
      const response = await cache.match(`/${fileName}`);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    readBase64File,
    async listSourceIds() {
      const cacheNames = await caches.keys();
      return cacheNames
        .filter((cacheName) => cacheName.startsWith(CACHE_NAME_PREFIX))
        .map((cacheName) => cacheName.slice(CACHE_NAME_PREFIX.length));
    },
    async deleteFile(sourceId, fileName) {
      const cache = await openSourceCache(sourceId);
      await cache.delete(`/${fileName}`);
    },
    async deleteSourceFiles(sourceId) {
      await caches.delete(CACHE_NAME_PREFIX + sourceId);
    },
  };
}
