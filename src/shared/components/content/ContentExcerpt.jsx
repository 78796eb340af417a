import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Paragraph } from './Paragraph';
import { useMediaUri } from './useMediaUri';
import { CORNER_RADII, SPACING } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { Icon } from '../labels/Icon';

const THUMBNAIL_SIZE = 32;

function Thumbnail({ mediaName }) {
  const styles = useStyleSheet(defineStyles);
  return <Image source={useMediaUri(mediaName)} cachePolicy="memory" style={styles.thumbnail} />;
}

/**
 * @param {ReturnType<typeof import('../../../core/content/layout/createExcerpt').createExcerpt> & {
 *   numberOfLines: number,
 * }} props
 */
export function ContentExcerpt({ spans, direction, media, numberOfLines }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const mediaLabel = t(media?.type === 'sound' ? 'content.sound.label' : 'content.picture.label');
  const visibleSpans = spans.length === 0 && media ? [{ text: mediaLabel, marks: {} }] : spans;

  return (
    <View style={styles.row}>
      {media?.type === 'image' && <Thumbnail mediaName={media.mediaName} />}
      {media?.type === 'sound' && <Icon name="volume-medium" size={18} color="onSurfaceVariant" />}
      <View style={styles.text}>
        <Paragraph spans={visibleSpans} direction={direction} numberOfLines={numberOfLines} />
      </View>
    </View>
  );
}

const defineStyles = (palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, pointerEvents: 'none' },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: CORNER_RADII.bar,
    backgroundColor: palette.imageBackground,
  },
});
