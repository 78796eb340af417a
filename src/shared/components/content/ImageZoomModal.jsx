import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { MaskedImage } from './MaskedImage';
import { GUTTER } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { IconCaption } from '../labels/IconCaption';
import { ModalSheet } from '../overlays/ModalSheet';

const VIEWPORT_HEIGHT_RATIO = 0.7;
const MAX_SCALE = 4;

/** @param {{ image: Parameters<typeof MaskedImage>[0], onClose: () => void }} props */
export function ImageZoomModal({ image, onClose }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const windowSize = useWindowDimensions();
  const height = windowSize.height * VIEWPORT_HEIGHT_RATIO;

  return (
    <ModalSheet title={t('content.picture.label')} isScrollable={false} onClose={onClose}>
      <View style={[styles.viewport, { height }]}>
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          <View style={{ width: Math.min(windowSize.width, height * image.aspectRatio) }}>
            <MaskedImage {...image} allowDownscaling={false} />
          </View>
        </ResumableZoom>
      </View>
      <IconCaption icon="expand-outline" text={t('content.picture.zoomHint')} style={styles.hint} />
    </ModalSheet>
  );
}

const defineStyles = (palette) => ({
  viewport: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: -GUTTER,
    backgroundColor: palette.surfaceContainer,
  },
  hint: { justifyContent: 'center' },
});
