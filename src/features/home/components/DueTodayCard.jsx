import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../platform/i18n/joinDetails';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { StudyDayRow } from '../../../shared/components/progress/StudyDayRow';

function describeWorkload(t, { hasItems, reviewCount, newCount, processingCount }) {
  if (reviewCount + newCount > 0) {
    const details = [
      reviewCount > 0 && t('home.due.reviews', { count: reviewCount }),
      newCount > 0 && t('home.due.new', { count: newCount }),
    ];
    return {
      title: t('home.due.title', { count: reviewCount + newCount }),
      detail: joinDetails(details),
    };
  }
  if (hasItems) {
    return { title: t('home.caughtUp.title'), detail: t('home.caughtUp.detail') };
  }
  if (processingCount > 0) {
    return { title: t('home.preparing.title'), detail: t('home.preparing.detail') };
  }
  return { title: t('home.noItems.title'), detail: t('home.noItems.detail') };
}

/** @param {{ summary: import('../../../core/stats/loadHomeSummary').HomeSummary }} props */
export function DueTodayCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = describeWorkload(t, summary);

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
        {summary.earnableMinutes > 0 && (
          <TonePill
            tone="success"
            icon="hourglass-outline"
            label={t('home.due.earnable', { count: summary.earnableMinutes })}
          />
        )}
      </View>
      <StudyDayRow today={summary.today} studyDates={summary.studyDates} />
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
    gap: 8,
  },
  titleColumn: { flexShrink: 1 },
});
