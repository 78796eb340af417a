import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { PhotoOrderModal } from './PhotoOrderModal';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';
import { formatDecimal } from '../../../platform/i18n/formatters';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { CORNER_RADII, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const CELL_PADDING = 4;
const BADGE_DIAMETER = 26;

/**
 * Numbered thumbnails. Pressing one enlarges it and offers to move it.
 *
 * @param {{ selection: import('../hooks/usePhotoSelection').PhotoSelection }} props
 */
export function PhotoThumbnailGrid({ selection: { uris, deletePhoto, movePhoto } }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { showModal } = useOverlays();

  function renderThumbnail(uri, photoIndex) {
    const number = photoIndex + 1;
    const modalProps = {
      uri,
      initialIndex: photoIndex,
      photoCount: uris.length,
      onMove: movePhoto,
    };
    return (
      <View key={uri} style={styles.cell}>
        <PressableScale
          aria-label={t('import.photo.name', { number })}
          onPress={() => showModal(PhotoOrderModal, modalProps)}
        >
          <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
          <View style={[styles.badge, styles.numberBadge]}>
            <StyledText variant="pill" color="onBrand">
              {formatDecimal(number)}
            </StyledText>
          </View>
        </PressableScale>
        <PressableScale
          aria-label={t('import.photo.remove', { number })}
          onPress={() => deletePhoto(uri)}
          style={styles.removeButton}
        >
          <View style={[styles.badge, styles.removeBadge]}>
            <Icon name="close" size={16} />
          </View>
        </PressableScale>
      </View>
    );
  }

  return (
    <FieldFrame
      label={t('import.photo.label')}
      hint={t('import.lengthCounter', { length: uris.length, max: SOURCE_LIMITS.maxPhotoCount })}
    >
      <View style={styles.grid}>{uris.map(renderThumbnail)}</View>
    </FieldFrame>
  );
}

const defineStyles = (palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  image: {
    aspectRatio: 4 / 5,
    borderRadius: CORNER_RADII.input,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceContainer,
  },
  badge: {
    minWidth: BADGE_DIAMETER,
    minHeight: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
  numberBadge: {
    position: 'absolute',
    start: 5,
    bottom: 5,
    paddingHorizontal: SPACING.tiny,
    backgroundColor: palette.brand,
  },
  removeBadge: {
    borderWidth: 1,
    borderColor: palette.inputOutline,
    backgroundColor: palette.surface,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
