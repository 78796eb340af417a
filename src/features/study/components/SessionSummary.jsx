import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OralSkipNotice } from './OralSkipNotice';
import { SummaryActions } from './SummaryActions';
import { computeAccuracyRatio } from '../../../core/stats/accuracy';
import { loadSessionSummary } from '../../../core/study/session/loadSessionSummary';
import { formatDecimal, formatPercentage } from '../../../platform/i18n/formatters';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { MetricTile, MetricTileRow } from '../../../shared/components/progress/MetricTile';
import { SummaryRing } from '../../../shared/components/progress/SummaryRing';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useUnlockOffer } from '../hooks/useUnlockOffer';

function SummaryContent({ totals, summary }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const { isFromGate, missingMinutes } = useUnlockOffer(summary.balanceMinutes);
  const accuracyRatio = computeAccuracyRatio([totals]);
  const title = t('study.summary.title');
  const balanceMessage =
    isFromGate && missingMinutes > 0
      ? t('study.summary.missing', { count: missingMinutes })
      : t('study.summary.balance', { count: summary.balanceMinutes });

  useAnnouncement(`${title}. ${balanceMessage}`);
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <SlideInView style={styles.content}>
      <SummaryRing
        value={totals.minutesEarned}
        formatValue={(minutes) => t('study.summary.figure', { minutes })}
        caption={t('study.summary.minutesEarned', { count: totals.minutesEarned })}
        ratio={accuracyRatio}
      />
      <View style={styles.titleColumn}>
        <StyledText role="heading" variant="title" isCentered>
          {title}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered>
          {balanceMessage}
        </StyledText>
      </View>
      <MetricTileRow>
        <MetricTile
          icon="albums"
          color="primary"
          value={formatDecimal(totals.attemptCount)}
          label={t('study.summary.items')}
        />
        <MetricTile
          icon="checkmark-circle"
          color="success"
          value={formatPercentage(accuracyRatio)}
          label={t('study.summary.accuracy')}
        />
        <MetricTile
          icon="flame"
          color="streak"
          value={formatDecimal(summary.streakDayCount)}
          label={t('study.summary.streak')}
        />
      </MetricTileRow>
    </SlideInView>
  );
}

/**
 * The summary of a finished session, with the ways to go on.
 *
 * @param {{
 *   flow: import('../hooks/useStudyFlow').StudyFlow,
 *   session: import('../../../core/study/session/createSessionStore').SessionState,
 * }} props
 */
export function SessionSummary({ flow, session: { totals, noticeReason } }) {
  const { queueOptions } = flow;
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadSessionSummary(connection, { ...queueOptions, now }),
      [queueOptions],
    ),
  );

  if (!query.data) {
    return (
      <ScreenLayout header={<ScreenHeader navigationButton="close" />}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout footer={<SummaryActions flow={flow} summary={query.data} />}>
      {noticeReason && <OralSkipNotice reason={noticeReason} />}
      <SummaryContent totals={totals} summary={query.data} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18, paddingTop: 8 },
  titleColumn: { alignSelf: 'stretch', gap: 4 },
});
