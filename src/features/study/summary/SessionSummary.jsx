import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MistakeList } from './MistakeList';
import { SummaryActions } from './SummaryActions';
import { computeAccuracyRatio } from '../../../core/stats/accuracy';
import { loadSessionSummary } from '../../../core/study/session/loadSessionSummary';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { ParticleBurst } from '../../../shared/components/illustrations/ParticleBurst';
import { MinuteFigure } from '../../../shared/components/labels/MinuteFigure';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { HeroCard } from '../../../shared/components/layout/HeroCard';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/layout/ScreenLayout';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { StreakCard } from '../../../shared/components/progress/StreakCard';
import { Callout } from '../../../shared/components/states/Callout';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useCountUp } from '../../../shared/hooks/useCountUp';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { OralSkipNotice } from '../components/OralSkipNotice';
import { summarizeOutcome } from '../describeOutcome';
import { ResultBanner } from '../feedback/ResultBanner';
import { useUnlockTarget } from '../hooks/useUnlockOffer';

const BURST_SIZE = 150;

function EarningsCard({ session: { totals, previousResult }, balanceMinutes }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const displayedMinutes = useCountUp(totals.minutesEarned);
  const title = t('study.summary.title');
  const earnings = t('study.outcome.earned', { count: totals.minutesEarned });
  const details = joinDetails([
    t('common.itemCount', { count: totals.attemptCount }),
    t('study.summary.accuracy', { percentage: formatPercentage(computeAccuracyRatio([totals])) }),
    t('study.summary.balance', { minutes: balanceMinutes }),
  ]);

  useAnnouncement(
    [previousResult && summarizeOutcome(t, previousResult), title, earnings, details]
      .filter(Boolean)
      .join('. '),
  );
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <HeroCard style={styles.earnings}>
      {totals.minutesEarned > 0 && <ParticleBurst ringSize={BURST_SIZE} />}
      <StyledText role="heading" variant="overline" color="onBrandVariant" isCentered>
        {title}
      </StyledText>
      <MinuteFigure
        accessible
        aria-label={earnings}
        text={t('study.summary.figure', { minutes: displayedMinutes })}
      />
      <StyledText variant="caption" color="onBrandVariant" isCentered>
        {details}
      </StyledText>
    </HeroCard>
  );
}

function SummaryContent({ flow, session, actions, summary }) {
  const { t } = useTranslation();
  const missingMinutes = (useUnlockTarget() ?? 0) - summary.balanceMinutes;
  const chapters = session.milestones.filter(({ kind }) => kind === 'chapter');
  return (
    <SlideInView style={styles.content}>
      <ResultBanner session={session} actions={actions} />
      <EarningsCard session={session} balanceMinutes={summary.balanceMinutes} />
      {missingMinutes > 0 && (
        <Callout icon="lock-closed" title={t('study.summary.missing', { count: missingMinutes })} />
      )}
      {summary.offers.omitsOral && <OralSkipNotice flow={flow} />}
      {chapters.map((chapter, index) => (
        <Callout
          key={index}
          tone="success"
          icon="ribbon"
          title={t('study.milestone.chapter', chapter)}
        />
      ))}
      <StreakCard
        streak={summary.streak}
        isExtended={session.milestones.some(({ kind }) => kind === 'streak')}
      />
      {session.mistakes.length > 0 && <MistakeList mistakes={session.mistakes} />}
    </SlideInView>
  );
}

/**
 * The summary of a finished session, with the ways to go on.
 *
 * @param {import('../components/ActiveSession').SessionProps} props
 */
export function SessionSummary(props) {
  const { queueOptions } = props.flow;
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
    <ScreenLayout footer={<SummaryActions {...props} summary={query.data} />}>
      <SummaryContent {...props} summary={query.data} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingTop: GAP },
  earnings: { alignItems: 'center', paddingVertical: SPACING.section },
});
