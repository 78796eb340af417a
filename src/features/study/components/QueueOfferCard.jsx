import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/labels/Icon';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';

const KIND_APPEARANCES = {
  scheduled: { icon: 'calendar', tone: 'streak' },
  practice: { icon: 'barbell', tone: 'primary' },
  extraNew: { icon: 'sparkles', tone: 'success' },
};

/**
 * @param {{
 *   queue: import('../../../core/study/plan/studyQueues').StudyQueue,
 *   onPress: () => void,
 * }} props
 */
export function QueueOfferCard({ queue: { kind, entries, earnableMinutes }, onPress }) {
  const { t } = useTranslation();
  const canEarn = earnableMinutes > 0;
  const title = t(`study.offers.queue.${kind}.title`);
  const detail = t(`study.offers.queue.${kind}.detail`, { count: entries.length });
  const reward = canEarn
    ? t('study.offers.earnable', { count: earnableMinutes })
    : t('study.offers.noMinutes');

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
  textColumn: { flex: 1, gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  pill: { paddingHorizontal: 8, paddingVertical: 2 },
});
