import { useTranslation } from 'react-i18next';

import { getPageImageName } from '../../../core/generation/sourceFileNames';
import { PhotoPreviewSheet } from '../../../shared/components/overlays/PhotoPreviewSheet';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

function PhotoOriginModal({ uri, number, onClose }) {
  const { t } = useTranslation();
  const buttons = [
    { label: t('import.photo.camera'), icon: 'camera', onPress: () => onClose('camera') },
    {
      label: t('courseList.replacement.library'),
      icon: 'image',
      onPress: () => onClose('library'),
    },
  ];
  const title = t('courseList.replacement.title', { number });
  return <PhotoPreviewSheet uri={uri} title={title} buttons={buttons} onClose={onClose} />;
}

/**
 * @returns {(sourceId: string, photoNumber: number) => Promise<void>} Shows an unreadable photo,
 *   and resumes the import with the one that the student takes or picks in its place.
 */
export function usePhotoReplacement() {
  const { t } = useTranslation();
  const { documents, generationQueue, photos, sourceFiles } = useRuntime();
  const { showModal, showSnackbar } = useOverlays();

  // A data URI, because React Native caches images by URI and this file's content is replaced.
  async function loadPreviewUri(sourceId, photoNumber) {
    const fileUri = await sourceFiles.findFileUri(sourceId, getPageImageName(photoNumber));
    return fileUri && `data:image/jpeg;base64,${await sourceFiles.readBase64File(fileUri)}`;
  }

  async function pickPhotos(origin) {
    if (origin === 'library') {
      return photos.pickLibraryPhotos(1);
    }
    if (await photos.requestCameraAccess()) {
      return photos.captureCameraPhotos();
    }
    showSnackbar({ tone: 'error', message: t('import.photo.cameraDeniedMessage') });
    return [];
  }

  return async function replacePhoto(sourceId, photoNumber) {
    const previewUri = await loadPreviewUri(sourceId, photoNumber);
    const origin = await showModal(PhotoOriginModal, { uri: previewUri, number: photoNumber });
    const [photo] = origin ? await pickPhotos(origin) : [];
    if (photo) {
      const uri = await photos.convertPhoto(photo);
      await generationQueue.replacePageImage(sourceId, photoNumber, uri);
      await documents.deleteDocument(photo.uri);
      await documents.deleteDocument(uri);
    }
  };
}
