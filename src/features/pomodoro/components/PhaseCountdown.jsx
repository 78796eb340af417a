import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getPhaseDurationMs,
  getPhaseRemainingMs,
  isCountingDown,
  listPhaseBoundaries,
} from '../../../core/pomodoro/runTransitions';
import { formatClockTime, formatCountdown, formatDecimal } from '../../../platform/i18n/formatters';
import { SECOND_MS } from '../../../platform/time/timeUnits';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { CountdownRing } from '../../../shared/components/progress/CountdownRing';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { SPACING } from '../../../shared/theme/dimensions';
import { formatRunDuration } from '../formatRunDuration';

const COMPACT_RING_SIZE = 224;
const MAX_RING_SIZE = 292;
const RING_STROKE_WIDTH = 14;
const PHASE_ICONS = { work: 'book', break: 'cafe' };

function describeRun(t, run, preferences) {
  if (!run) {
    return t('pomodoro.total', { duration: formatRunDuration(preferences) });
  }
  if (run.isPaused) {
    return t('pomodoro.paused');
  }
  const [{ phase, updatedAt }] = listPhaseBoundaries(run);
  return t(`pomodoro.following.${phase}`, { time: formatClockTime(updatedAt) });
}

function usePhaseRemainingSeconds(run, totalSeconds) {
  const countdownSeconds = useRemainingSeconds(isCountingDown(run) ? run.phaseEndsAt : null);
  if (!run) {
    return totalSeconds;
  }
  return run.isPaused ? Math.ceil(getPhaseRemainingMs(run) / SECOND_MS) : countdownSeconds;
}

/**
 * The ring and its text: the only part of the screen that renders every second.
 *
 * @param {{
 *   run: import('../../../core/pomodoro/runTransitions').PomodoroRun | null,
 *   preferences: import('../../../core/pomodoro/runPreferences').RunPreferences,
 * }} props Without a run it shows the first phase of `preferences`.
 */
export function PhaseCountdown({ run, preferences }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minHeight = Math.min(MAX_RING_SIZE, COMPACT_RING_SIZE * fontScale);
  const [ringSize, setRingSize] = useState(MAX_RING_SIZE);
  const phase = run?.phase ?? 'work';
  const totalSeconds = getPhaseDurationMs(run ?? { ...preferences, phase }) / SECOND_MS;
  const remainingSeconds = usePhaseRemainingSeconds(run, totalSeconds);
  const phaseName = t(`pomodoro.phase.${phase}`);
  const caption = describeRun(t, run, preferences);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('pomodoro.countdownLabel', {
        phase: phaseName,
        minutes: formatDecimal(Math.floor(remainingSeconds / 60)),
        seconds: formatDecimal(remainingSeconds % 60),
        caption,
      })}
      onLayout={({ nativeEvent: { layout } }) => setRingSize(Math.min(layout.width, layout.height))}
      style={[styles.container, { minHeight }]}
    >
      <View style={styles.ring}>
        <CountdownRing
          totalSeconds={totalSeconds}
          remainingSeconds={remainingSeconds}
          size={ringSize}
          strokeWidth={RING_STROKE_WIDTH}
        >
          <TonePill icon={PHASE_ICONS[phase]} label={phaseName} />
          <StyledText variant="figure" style={styles.figure}>
            {formatCountdown(remainingSeconds)}
          </StyledText>
          <StyledText
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.caption}
          >
            {caption}
          </StyledText>
        </CountdownRing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxHeight: MAX_RING_SIZE },
  // Out of the flow, so that the ring follows the container's size and does not set it.
  ring: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  figure: { marginTop: SPACING.compact, marginBottom: SPACING.hairline },
  caption: { maxWidth: '84%' },
});
