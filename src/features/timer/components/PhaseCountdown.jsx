import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CountdownRing } from '../../../shared/components/CountdownRing';
import { StyledText } from '../../../shared/components/StyledText';
import { TonePill } from '../../../shared/components/TonePill';
import { SECOND_MS } from '../../../shared/domain/timeUnits';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { formatClockTime, formatCountdown, formatDecimal } from '../../../shared/i18n/formatters';
import {
  getPhaseDurationMs,
  getPhaseRemainingMs,
  isCountingDown,
  listPhaseBoundaries,
} from '../../../shared/pomodoro/runTransitions';
import { formatRunDuration } from '../formatRunDuration';
import { PHASE_TONES } from '../phaseTones';

const COMPACT_RING_SIZE = 232;
const MAX_RING_SIZE = 292;
const RING_STROKE_WIDTH = 16;
const PHASE_ICONS = { work: 'book', break: 'cafe' };

function describeRun(t, run, preferences) {
  if (!run) {
    return t('timer.total', { duration: formatRunDuration(preferences) });
  }
  if (run.isPaused) {
    return t('timer.paused');
  }
  const [{ phase, updatedAt }] = listPhaseBoundaries(run);
  return t(`timer.following.${phase}`, { time: formatClockTime(updatedAt) });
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
 *   run: import('../../../shared/pomodoro/runTransitions').PomodoroRun | null,
 *   preferences: import('../../../shared/pomodoro/runPreferences').RunPreferences,
 * }} props Without a run it shows the first phase of `preferences`.
 */
export function PhaseCountdown({ run, preferences }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minRingSize = Math.min(MAX_RING_SIZE, COMPACT_RING_SIZE * fontScale);
  const [ringSize, setRingSize] = useState(MAX_RING_SIZE);
  const phase = run?.phase ?? 'work';
  const totalSeconds = getPhaseDurationMs(run ?? { ...preferences, phase }) / SECOND_MS;
  const remainingSeconds = usePhaseRemainingSeconds(run, totalSeconds);
  const phaseName = t(`timer.phase.${phase}`);
  const caption = describeRun(t, run, preferences);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('timer.countdownLabel', {
        phase: phaseName,
        minutes: formatDecimal(Math.floor(remainingSeconds / 60)),
        seconds: formatDecimal(remainingSeconds % 60),
        caption,
      })}
      onLayout={({ nativeEvent: { layout } }) =>
        setRingSize(Math.max(minRingSize, Math.min(layout.width, layout.height)))
      }
      style={[styles.container, { minHeight: minRingSize }]}
    >
      <View style={styles.ring}>
        <CountdownRing
          totalSeconds={totalSeconds}
          remainingSeconds={remainingSeconds}
          size={ringSize}
          strokeWidth={RING_STROKE_WIDTH}
          color={run?.isPaused ? 'inputOutline' : PHASE_TONES[phase]}
        >
          <TonePill tone={PHASE_TONES[phase]} icon={PHASE_ICONS[phase]} label={phaseName} />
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
  figure: { marginTop: 6, marginBottom: 2 },
  caption: { maxWidth: '84%' },
});
