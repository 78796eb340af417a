import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePlan } from '../../../core/study/plan/planMessages';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { StudyDayRow } from '../../../shared/components/progress/StudyDayRow';
import { GAP, SPACING } from '../../../shared/theme/dimensions';

/** The icon of each plan status in which nothing is due. */
const IDLE_ICONS = {
  caughtUp: { icon: 'checkmark-done', tone: 'success' },
  dueLater: { icon: 'cafe', tone: 'success' },
  notStarted: { icon: 'sparkles', tone: 'primary' },
  preparing: { icon: 'sparkles', tone: 'primary' },
  oralsWaiting: { icon: 'mic', tone: 'warning' },
  paused: { icon: 'pause', tone: 'neutral' },
  empty: { icon: 'library', tone: 'primary' },
};

function PlanButton({ summary: { plan, hasItems } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (plan.status === 'paused' || plan.status === 'empty') {
    return (
      <AppButton
        label={t('blocking.gate.viewCourses')}
        onPress={() => navigation.navigate('Courses')}
      />
    );
  }
  return (
    <AppButton
      icon="play"
      variant={plan.status === 'due' ? 'primary' : 'tonal'}
      label={t('home.study')}
      disabled={!hasItems}
      onPress={() => navigation.navigate('Study')}
    />
  );
}

/** @param {{ summary: import('../../../core/stats/loadHomeSummary').HomeSummary }} props */
export function DueTodayCard({ summary }) {
  const { t } = useTranslation();
  const { title, detail } = describePlan(summary.plan);
  const idleIcon = IDLE_ICONS[summary.plan.status];

  return (
    <SurfaceCard>
      <View style={styles.titleRow}>
        {idleIcon && <IconSquare {...idleIcon} />}
        <View style={idleIcon ? styles.idleTitleColumn : styles.titleColumn}>
          <StyledText role="heading" variant={idleIcon ? 'label' : 'heading'}>
            {title}
          </StyledText>
          <StyledText variant="caption" color="onSurfaceVariant">
            {detail}
          </StyledText>
        </View>
        {summary.plan.earnableMinutes > 0 && (
          <TonePill
            tone="success"
            icon="hourglass-outline"
            label={t('plan.earnable', { count: summary.plan.earnableMinutes })}
          />
        )}
      </View>
      <StudyDayRow streak={summary.streak} />
      <PlanButton summary={summary} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: SPACING.small,
  },
  idleTitleColumn: { flex: 1 },
  titleColumn: { flexShrink: 1 },
});
