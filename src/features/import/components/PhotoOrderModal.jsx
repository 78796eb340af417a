import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import { AppButton } from '../../../shared/components/AppButton';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { CORNER_RADII } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const IMAGE_HEIGHT_RATIO = 0.55;

/**
 * Shows a photo large enough to judge its sharpness, and moves it within the reading order.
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
  const styles = useStyleSheet(defineStyles);
  const height = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const title = t('import.photo.name', { number: photoIndex + 1 });
  useAnnouncement(title);

  function renderMoveButton(labelKey, icon, targetIndex) {
    function movePhoto() {
      setPhotoIndex(targetIndex);
      onMove(uri, targetIndex);
    }
    return (
      <AppButton
        variant="tonal"
        isCompact
        icon={icon}
        label={t(labelKey)}
        disabled={targetIndex < 0 || targetIndex >= photoCount}
        onPress={movePhoto}
        style={styles.button}
      />
    );
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <Image source={{ uri }} resizeMode="contain" style={[styles.image, { height }]} />
      <View style={styles.buttons}>
        {renderMoveButton('import.photo.moveEarlier', 'arrow-back', photoIndex - 1)}
        {renderMoveButton('import.photo.moveLater', 'arrow-forward', photoIndex + 1)}
      </View>
    </ModalSheet>
  );
}

const defineStyles = (palette) => ({
  image: { borderRadius: CORNER_RADII.card, backgroundColor: palette.surfaceContainer },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
