import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ImageZoomModal } from './ImageZoomModal';
import { MaskedImage } from './MaskedImage';
import { useMediaUri } from './useMediaUri';
import { useOverlays } from '../../hooks/useOverlays';
import { CARD_PADDING, CORNER_RADII, MIN_TOUCH_TARGET } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { PressableScale } from '../buttons/PressableScale';
import { IconCaption } from '../labels/IconCaption';

const MAX_WINDOW_HEIGHT_RATIO = 0.42;
const PLACEHOLDER_SIZE = { width: 240, height: 160 };

/**
 * A picture at its own size or smaller. A tap opens it for zooming.
 *
 * @param {import('./TextBlocks').BlockProps} props
 */
export function ImageBlock({ mediaName, description, masks, overlayName }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { showModal } = useOverlays();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const uri = useMediaUri(mediaName);
  const [size, setSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (uri === null || hasFailed) {
    return (
      <IconCaption icon="image-outline" text={t('content.picture.missing')} style={styles.notice} />
    );
  }

  const { width, height } = size?.height ? size : PLACEHOLDER_SIZE;
  const image = { uri, aspectRatio: width / height, masks, overlayName };
  const isOccluded = masks.length > 0 || Boolean(overlayName);
  const displayHeight = isOccluded ? maxHeight : Math.min(height, maxHeight);
  return (
    <PressableScale
      aria-label={description ?? t('content.picture.label')}
      accessibilityHint={t('content.picture.enlarge')}
      onPress={() => showModal(ImageZoomModal, { image })}
      style={[styles.button, { width: displayHeight * image.aspectRatio }]}
    >
      <View style={[styles.frame, !size && styles.hidden]}>
        <MaskedImage
          {...image}
          onLoad={({ source }) => setSize(source)}
          onError={() => setHasFailed(true)}
        />
      </View>
    </PressableScale>
  );
}

const defineStyles = (palette) => ({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
  },
  frame: { overflow: 'hidden', borderRadius: CORNER_RADII.small },
  hidden: { opacity: 0 },
  notice: {
    justifyContent: 'center',
    padding: CARD_PADDING,
    borderRadius: CORNER_RADII.small,
    backgroundColor: palette.surfaceContainer,
  },
});
