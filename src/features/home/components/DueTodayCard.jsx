import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePlan } from '../../../core/study/plan/planMessages';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { StudyDayRow } from '../../../shared/components/progress/StudyDayRow';
import { SPACING } from '../../../shared/theme/dimensions';

/** @param {{ summary: import('../../../core/stats/loadHomeSummary').HomeSummary }} props */
export function DueTodayCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = describePlan(summary.plan);

  return (
    <SurfaceCard>
      <View style={styles.titleRow}>
        <View style={styles.titleColumn}>
          <StyledText role="heading" variant="heading">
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
      <AppButton
        icon="play"
        label={t('home.study')}
        disabled={!summary.hasItems}
        onPress={() => navigation.navigate('Study')}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  titleColumn: { flexShrink: 1 },
});
