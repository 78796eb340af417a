import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/labels/Icon';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { SPACING } from '../../../shared/theme/dimensions';

const KIND_APPEARANCES = {
  scheduled: { icon: 'calendar', tone: 'streak' },
  practice: { icon: 'barbell', tone: 'primary' },
  extraNew: { icon: 'sparkles', tone: 'success' },
};

/**
 * @param {{
 *   queue: import('../../../core/study/plan/loadAvailableQueues').StudyQueue,
 *   onPress: () => void,
 * }} props
 */
export function QueueOfferCard({ queue: { kind, entries, earnableMinutes }, onPress }) {
  const { t } = useTranslation();
  const canEarn = earnableMinutes > 0;
  const title = t(`plan.queue.${kind}.title`);
  const detail = t(`plan.queue.${kind}.detail`, { count: entries.length });
  const reward = canEarn ? t('plan.earnable', { count: earnableMinutes }) : t('plan.noMinutes');

  return (
    <SurfaceCard
      aria-label={[title, detail, reward].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconSquare {...KIND_APPEARANCES[kind]} />
      <View style={styles.textColumn}>
        <View style={styles.titleRow}>
          <StyledText variant="label">{title}</StyledText>
          <TonePill tone={canEarn ? 'success' : 'neutral'} label={reward} style={styles.pill} />
        </View>
        <StyledText variant="caption" color="onSurfaceVariant">
          {detail}
        </StyledText>
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1, gap: SPACING.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.hairline,
  },
  pill: { paddingHorizontal: SPACING.small, paddingVertical: SPACING.hairline },
});
