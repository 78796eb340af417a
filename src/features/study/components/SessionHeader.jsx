import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EarnedMinutesPill } from './EarnedMinutesPill';
import { MilestoneToast } from './MilestoneToast';
import { ParticleBurst } from '../../../shared/components/illustrations/ParticleBurst';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { LinearProgress } from '../../../shared/components/progress/LinearProgress';
import { BUTTON_HEIGHT, GAP, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';
import { useUnlockTarget } from '../hooks/useUnlockOffer';

const BAR_HEIGHT = 10;
/** Every unlock length is a multiple of this. */
const UNLOCK_SEGMENT_COUNT = 5;

function ItemProgress({ session: { step, totals, pendingEntries }, skipsOral }) {
  const { t } = useTranslation();
  const pendingCount = pendingEntries.filter(({ type }) => type !== 'oral' || !skipsOral).length;
  const total = totals.attemptCount + pendingCount + (step.result ? 0 : 1);
  return (
    <>
      <LinearProgress
        ratio={totals.attemptCount / total}
        label={t('study.progress', { answered: totals.attemptCount, total })}
        height={BAR_HEIGHT}
        style={styles.bar}
      />
      <EarnedMinutesPill
        minutes={totals.minutesEarned}
        label={t('study.sessionMinutes', { count: totals.minutesEarned })}
      />
    </>
  );
}

function UnlockProgress({ balanceMinutes, unlockMinutes }) {
  const { t } = useTranslation();
  const minutes = Math.min(balanceMinutes, unlockMinutes);
  const filledSegmentCount = (UNLOCK_SEGMENT_COUNT * minutes) / unlockMinutes;
  const isReached = minutes === unlockMinutes;
  const label = t('study.unlockProgress', { minutes, total: unlockMinutes });
  return (
    <>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: UNLOCK_SEGMENT_COUNT }, (_, index) => (
          <LinearProgress
            key={index}
            ratio={Math.min(1, Math.max(0, filledSegmentCount - index))}
            label={label}
            color="success"
            height={BAR_HEIGHT}
            style={styles.bar}
          />
        ))}
      </View>
      <View>
        {isReached && <ParticleBurst ringSize={BUTTON_HEIGHT} />}
        <TonePill
          tone={minutes > 0 ? 'success' : 'neutral'}
          icon={isReached ? 'lock-open' : 'lock-closed'}
          label={label}
        />
      </View>
    </>
  );
}

function RelearnProgress({ mistakes }) {
  const { t } = useTranslation();
  const fixed = mistakes.filter(({ isFixed }) => isFixed).length;
  const label = t('study.mistakes.progress', { fixed, total: mistakes.length });
  return (
    <>
      <LinearProgress
        ratio={fixed / mistakes.length}
        label={label}
        color="streak"
        height={BAR_HEIGHT}
        style={styles.bar}
      />
      <TonePill aria-hidden tone="streak" icon="checkmark-done" label={label} />
    </>
  );
}

function SessionProgress({ session, skipsOral }) {
  const unlockMinutes = useUnlockTarget();
  if (session.isRelearning) {
    return <RelearnProgress mistakes={session.mistakes} />;
  }
  if (unlockMinutes) {
    return <UnlockProgress balanceMinutes={session.balanceMinutes} unlockMinutes={unlockMinutes} />;
  }
  return <ItemProgress session={session} skipsOral={skipsOral} />;
}

/**
 * Close leaves the screen or, during the repetition of mistakes, returns to the summary.
 *
 * @param {{ session: import('./ActiveSession').SessionProps['session'], skipsOral: boolean }} props
 */
export function SessionHeader({ session, skipsOral }) {
  const latestResult = session.step.result ?? session.previousResult;
  const milestone = session.isRelearning ? null : latestResult?.milestones.at(-1);
  return (
    <ScreenHeader
      navigationButton="close"
      onNavigationPress={session.isRelearning ? session.stopRelearning : undefined}
    >
      <View style={styles.progress}>
        <SessionProgress session={session} skipsOral={skipsOral} />
        {milestone && !latestResult.reachesUnlock && (
          <MilestoneToast key={latestResult.answeredAt} milestone={milestone} />
        )}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  bar: { flex: 1 },
  segments: { flex: 1, flexDirection: 'row', gap: SPACING.tiny },
});
