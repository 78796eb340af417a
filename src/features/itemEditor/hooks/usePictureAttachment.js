import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MEDIA_BYTE_COUNT } from '../../../core/content/media/mediaNames';
import { isStorageFullError } from '../../../platform/errors';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {(mediaName: string) => void} onAttach
 * @returns {[() => Promise<void>, boolean]} Lets the student take or pick a picture and stores it,
 *   and whether that is pending. A picture that no item has saved is deleted when the editor closes.
 */
export function usePictureAttachment(onAttach) {
  const { t } = useTranslation();
  const { documents, media, photos } = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const editorRef = useRef({ batch: null, isMounted: false });

  useEffect(() => {
    const editor = editorRef.current;
    editor.isMounted = true;
    return () => {
      editor.isMounted = false;
      editor.batch?.close();
    };
  }, []);

  async function pickPhotos() {
    const origin = await showModal(MenuModal, {
      title: t('itemEditor.toolbar.picture'),
      options: [
        { value: 'library', icon: 'images', title: t('itemEditor.picture.library') },
        { value: 'camera', icon: 'camera', title: t('itemEditor.picture.camera') },
      ],
    });
    if (origin !== 'camera') {
      return origin ? photos.pickLibraryPhotos(1) : [];
    }
    if (await photos.requestCameraAccess()) {
      return photos.captureCameraPhotos();
    }
    showSnackbar({ tone: 'error', message: t('itemEditor.picture.cameraDenied') });
    return [];
  }

  async function readPhotoBytes(photo) {
    try {
      const uri = await photos.convertPhoto(photo);
      return await documents.readDocumentBytes(uri).finally(() => documents.deleteDocument(uri));
    } catch (error) {
      if (isStorageFullError(error)) {
        throw error;
      }
      return null;
    } finally {
      await documents.deleteDocument(photo.uri);
    }
  }

  async function savePicture(bytes, fileName) {
    const editor = editorRef.current;
    const batch = editor.batch ?? (await media.openBatch());
    if (editor.isMounted) {
      editor.batch = batch;
      onAttach(await batch.saveFile(bytes, fileName));
    } else if (!editor.batch) {
      await batch.close();
    }
  }

  return useAsyncAction(async () => {
    const [photo] = await pickPhotos();
    const bytes = photo && (await readPhotoBytes(photo));
    if (bytes && bytes.length <= MAX_MEDIA_BYTE_COUNT) {
      await savePicture(bytes, photo.mimeType === 'image/png' ? 'picture.png' : 'picture.jpg');
    } else if (photo) {
      showSnackbar({ tone: 'error', message: t('itemEditor.picture.unreadable') });
    }
  });
}
