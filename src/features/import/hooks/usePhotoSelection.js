import { useState } from 'react';

import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { isStorageFullError } from '../../../platform/errors';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

const NO_PROBLEMS = { isCameraDenied: false, isOverLimit: false, undecodedNumbers: [] };

/**
 * @typedef {object} PhotoSelection
 * @property {string[]} uris In reading order.
 * @property {typeof NO_PROBLEMS} problems Of the last pick, whose photos are numbered from 1.
 * @property {'camera' | 'library' | null} pendingOrigin
 * @property {(origin: 'camera' | 'library') => Promise<void>} addPhotos
 * @property {(uri: string) => Promise<void>} deletePhoto
 * @property {(uri: string, targetIndex: number) => void} movePhoto
 */

/** @returns {PhotoSelection} */
export function usePhotoSelection() {
  const { photos, documents, logError } = useRuntime();
  const [uris, setUris] = useState([]);
  const [problems, setProblems] = useState(NO_PROBLEMS);
  const [lastOrigin, setLastOrigin] = useState(null);

  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  async function appendPhotos(pickedPhotos) {
    const undecodedNumbers = [];
    for (const [photoIndex, photo] of pickedPhotos.entries()) {
      try {
        const uri = await photos.convertPhoto(photo);
        setUris((currentUris) => [...currentUris, uri]);
      } catch (error) {
        if (isStorageFullError(error)) {
          throw error;
        }
        undecodedNumbers.push(photoIndex + 1);
      }
      await documents.deleteDocument(photo.uri).catch(logError);
    }
    return undecodedNumbers;
  }

  const [addPhotos, isAdding] = useAsyncAction(async (origin) => {
    setLastOrigin(origin);
    if (origin === 'camera' && !(await photos.requestCameraAccess())) {
      setProblems({ ...NO_PROBLEMS, isCameraDenied: true });
      return;
    }
    const remainingCount = SOURCE_LIMITS.maxPhotoCount - uris.length;
    const pickedPhotos = await (origin === 'camera'
      ? photos.captureCameraPhotos()
      : photos.pickLibraryPhotos(remainingCount));
    const undecodedNumbers = await appendPhotos(pickedPhotos.slice(0, remainingCount));
    const isOverLimit = pickedPhotos.length > remainingCount;
    setProblems({ ...NO_PROBLEMS, isOverLimit, undecodedNumbers });
  });

  async function deletePhoto(uri) {
    setUris((currentUris) => currentUris.filter((otherUri) => otherUri !== uri));
    setProblems(NO_PROBLEMS);
    await documents.deleteDocument(uri).catch(logError);
  }

  function movePhoto(uri, targetIndex) {
    setUris((currentUris) => {
      const otherUris = currentUris.filter((otherUri) => otherUri !== uri);
      return [...otherUris.slice(0, targetIndex), uri, ...otherUris.slice(targetIndex)];
    });
  }

  const pendingOrigin = isAdding ? lastOrigin : null;
  return { uris, problems, pendingOrigin, addPhotos, deletePhoto, movePhoto };
}
