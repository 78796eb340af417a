import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatClockTime, formatCountdown } from '../../../platform/i18n/formatters';
import { SECOND_MS } from '../../../platform/time/timeUnits';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { CountdownRing } from '../../../shared/components/progress/CountdownRing';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';

const RING_SIZE = 248;
const COMPACT_RING_SIZE = 180;

/**
 * @param {{
 *   unlock: import('../../../core/blocking/unlockRules').UnlockInterval,
 *   isCompact?: boolean,
 * }} props
 */
export function UnlockCountdown({ unlock, isCompact = false }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const remainingSeconds = useRemainingSeconds(unlock.unlockUntil);
  const countdown = formatCountdown(remainingSeconds);
  const time = formatClockTime(unlock.unlockUntil);
  return (
    <>
      <TonePill tone="success" icon="lock-open" label={t('blocking.unlocked.title')} />
      <CountdownRing
        totalSeconds={(unlock.unlockUntil - unlock.startedAt) / SECOND_MS}
        remainingSeconds={remainingSeconds}
        size={isCompact ? Math.min(COMPACT_RING_SIZE * fontScale, RING_SIZE) : RING_SIZE}
        color="success"
      >
        <View
          accessible
          role="timer"
          aria-label={t('blocking.unlocked.timerLabel', { countdown, time })}
        >
          <StyledText variant={isCompact ? 'figureSmall' : 'figure'} isCentered>
            {countdown}
          </StyledText>
          <StyledText variant="caption" color="onSurfaceVariant" isCentered>
            {t('blocking.unlocked.until', { time })}
          </StyledText>
        </View>
      </CountdownRing>
    </>
  );
}
