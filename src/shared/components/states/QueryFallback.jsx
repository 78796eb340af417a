import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyListMessage } from './EmptyListMessage';
import { CORNER_RADII, GAP } from '../../theme/dimensions';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { AppButton } from '../buttons/AppButton';
import { SlideInView } from '../layout/SlideInView';

const SKELETON_CARD_HEIGHTS = [140, 96, 72];

/**
 * Stands in for a screen's content while `query.data` is undefined: a skeleton, or the failure
 * with a retry button.
 *
 * @param {{ query: { error: Error | null, reload: () => void } }} props
 */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);

  if (query.error) {
    return (
      <EmptyListMessage
        icon="alert-circle"
        tone="error"
        title={t('common.errors.loadFailedTitle')}
        message={t('common.errors.loadFailedMessage')}
      >
        <AppButton label={t('common.tryAgain')} icon="refresh" onPress={query.reload} />
      </EmptyListMessage>
    );
  }
  return (
    <SlideInView
      accessible
      aria-busy
      aria-label={t('common.loading')}
      distance={0}
      style={styles.skeleton}
    >
      {SKELETON_CARD_HEIGHTS.map((height) => (
        <View key={height} style={[styles.skeletonCard, { height }]} />
      ))}
    </SlideInView>
  );
}

const defineStyles = (palette) => ({
  skeleton: { gap: GAP },
  skeletonCard: { borderRadius: CORNER_RADII.card, backgroundColor: palette.outline, opacity: 0.5 },
});
