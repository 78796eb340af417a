/**
 * @param {Map<string, Uint8Array>} fileSystem Contents by URI, shared with the other file fakes.
 * @returns {import('../../src/platform/services/photoService').PhotoService & {
 *   setNextPhotos: (texts: (string | null)[]) => void,
 *   denyCameraAccess: () => void,
 * }} A photo is given as the text that it shows, or as null if it cannot be decoded. Without a call
 *   to `setNextPhotos` the picker is cancelled.
 */
export function createFakePhotoService(fileSystem) {
  let nextTexts = [];
  let hasCameraAccess = true;
  let fileCount = 0;

  function writeCachedFile(bytes) {
    const uri = `file:///cache/photo-${fileCount++}`;
    fileSystem.set(uri, bytes);
    return uri;
  }

  async function takeNextPhotos() {
    return nextTexts.splice(0).map((text) => ({
      uri: writeCachedFile(new TextEncoder().encode(text ?? '')),
      mimeType: text === null ? undefined : 'image/heic',
    }));
  }

  return {
    setNextPhotos(texts) {
      nextTexts = [...texts];
    },
    denyCameraAccess() {
      hasCameraAccess = false;
    },
    pickLibraryPhotos: takeNextPhotos,
    captureCameraPhotos: takeNextPhotos,
    requestCameraAccess: async () => hasCameraAccess,
    async convertPhoto({ uri, mimeType }) {
      if (!mimeType) {
        throw new Error(`Cannot decode the image at ${uri}`);
      }
      return writeCachedFile(fileSystem.get(uri));
    },
  };
}
