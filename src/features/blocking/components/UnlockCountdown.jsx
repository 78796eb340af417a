import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClockTime, formatCountdown } from '../../../platform/i18n/formatters';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';

/**
 * @param {{
 *   unlock: import('../../../core/blocking/unlockRules').UnlockInterval,
 *   variant: 'figure' | 'figureSmall',
 * }} props
 */
export function UnlockCountdown({ unlock, variant }) {
  const { t } = useTranslation();
  const countdown = formatCountdown(useRemainingSeconds(unlock.unlockUntil));
  const time = formatClockTime(unlock.unlockUntil);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('blocking.unlocked.timerLabel', { countdown, time })}
    >
      <StyledText variant={variant}>{countdown}</StyledText>
    </View>
  );
}
