import { Image, useWindowDimensions } from 'react-native';

import { ModalSheet } from './ModalSheet';
import { CORNER_RADII } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { TonalButtonRow } from '../buttons/TonalButtonRow';

const IMAGE_HEIGHT_RATIO = 0.55;

/**
 * The content of a modal that shows a photo large enough to judge its sharpness.
 *
 * @param {Parameters<typeof TonalButtonRow>[0] & { uri: string | null, title: string, onClose: () => void }} props
 */
export function PhotoPreviewSheet({ uri, title, buttons, onClose }) {
  const styles = useStyleSheet(defineStyles);
  const height = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  return (
    <ModalSheet title={title} onClose={onClose}>
      {uri && <Image source={{ uri }} resizeMode="contain" style={[styles.image, { height }]} />}
      <TonalButtonRow buttons={buttons} />
    </ModalSheet>
  );
}

const defineStyles = (palette) => ({
  image: { borderRadius: CORNER_RADII.card, backgroundColor: palette.surfaceContainer },
});
