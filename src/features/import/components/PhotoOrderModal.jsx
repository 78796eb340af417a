import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPreviewSheet } from '../../../shared/components/overlays/PhotoPreviewSheet';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/**
 * Enlarges a photo, and moves it within the reading order.
 *
 * @param {{
 *   uri: string,
 *   initialIndex: number,
 *   photoCount: number,
 *   onMove: (uri: string, targetIndex: number) => void,
 *   onClose: () => void,
 * }} props
 */
export function PhotoOrderModal({ uri, initialIndex, photoCount, onMove, onClose }) {
  const { t } = useTranslation();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const title = t('import.photo.name', { number: photoIndex + 1 });
  useAnnouncement(title);

  function createMoveButton(label, icon, targetIndex) {
    function movePhoto() {
      setPhotoIndex(targetIndex);
      onMove(uri, targetIndex);
    }
    return {
      label,
      icon,
      disabled: targetIndex < 0 || targetIndex >= photoCount,
      onPress: movePhoto,
    };
  }

  const buttons = [
    createMoveButton(t('import.photo.moveEarlier'), 'arrow-back', photoIndex - 1),
    createMoveButton(t('import.photo.moveLater'), 'arrow-forward', photoIndex + 1),
  ];
  return <PhotoPreviewSheet uri={uri} title={title} buttons={buttons} onClose={onClose} />;
}
