import { useEffect, useEffectEvent, useState } from 'react';

import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { isStorageFullError } from '../../../platform/errors';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

const NO_PICK_ERRORS = { isCameraDenied: false, isOverLimit: false, undecodedPhotoNumbers: [] };

/**
 * @typedef {object} PhotoSelection
 * @property {string[]} uris In reading order.
 * @property {typeof NO_PICK_ERRORS} pickErrors Of the last pick, whose photos are numbered from 1.
 * @property {'camera' | 'library' | null} pendingOrigin
 * @property {(origin: 'camera' | 'library') => Promise<void>} addPhotos
 * @property {(document: { uri: string, name: string }) => Promise<void>} addImageDocument
 * @property {(uri: string) => Promise<void>} deletePhoto
 * @property {(uri: string, targetIndex: number) => void} movePhoto
 */

/** @returns {PhotoSelection} Its cached photos are deleted when the screen closes. */
export function usePhotoSelection() {
  const { photos, documents, logError } = useRuntime();
  const [uris, setUris] = useState([]);
  const [pickErrors, setPickErrors] = useState(NO_PICK_ERRORS);
  const [lastOrigin, setLastOrigin] = useState(null);

  const remainingCount = SOURCE_LIMITS.maxPhotoCount - uris.length;

  const deleteAllPhotos = useEffectEvent(() => {
    uris.forEach((uri) => documents.deleteDocument(uri).catch(logError));
  });
  useEffect(() => () => deleteAllPhotos(), []);

  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  async function appendPhotos(pickedPhotos) {
    const undecodedPhotoNumbers = [];
    for (const [photoIndex, photo] of pickedPhotos.slice(0, remainingCount).entries()) {
      try {
        const uri = await photos.convertPhoto(photo);
        setUris((currentUris) => [...currentUris, uri]);
      } catch (error) {
        if (isStorageFullError(error)) {
          throw error;
        }
        undecodedPhotoNumbers.push(photoIndex + 1);
      }
      await documents.deleteDocument(photo.uri).catch(logError);
    }
    const isOverLimit = pickedPhotos.length > remainingCount;
    setPickErrors({ ...NO_PICK_ERRORS, isOverLimit, undecodedPhotoNumbers });
  }

  const [addPhotos, isAdding] = useAsyncAction(async (origin) => {
    setLastOrigin(origin);
    if (origin === 'camera' && !(await photos.requestCameraAccess())) {
      setPickErrors({ ...NO_PICK_ERRORS, isCameraDenied: true });
      return;
    }
    const pickedPhotos = await (origin === 'camera'
      ? photos.captureCameraPhotos()
      : photos.pickLibraryPhotos(remainingCount));
    await appendPhotos(pickedPhotos);
  });

  function addImageDocument({ uri, name }) {
    const extension = name.split('.').at(-1).toLowerCase();
    return appendPhotos([{ uri, mimeType: `image/${extension}` }]);
  }

  async function deletePhoto(uri) {
    setUris((currentUris) => currentUris.filter((otherUri) => otherUri !== uri));
    setPickErrors(NO_PICK_ERRORS);
    await documents.deleteDocument(uri).catch(logError);
  }

  function movePhoto(uri, targetIndex) {
    setUris((currentUris) => {
      const otherUris = currentUris.filter((otherUri) => otherUri !== uri);
      return [...otherUris.slice(0, targetIndex), uri, ...otherUris.slice(targetIndex)];
    });
  }

  const pendingOrigin = isAdding ? lastOrigin : null;
  return { uris, pickErrors, pendingOrigin, addPhotos, addImageDocument, deletePhoto, movePhoto };
}
