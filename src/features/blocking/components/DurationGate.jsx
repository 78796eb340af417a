import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DurationPicker } from './DurationPicker';
import { EarnMinutesButton } from './EarnMinutesButton';
import { GateLayout } from './GateLayout';
import {
  listUnlockDurations,
  MAX_UNLOCK_MINUTES,
  selectUnlockMinutes,
} from '../../../core/blocking/unlockRules';
import { formatClockTime, formatDecimal } from '../../../platform/i18n/formatters';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';

function BalanceFigure({ balanceMinutes }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <StyledText variant="overline" color="onSurfaceVariant" isCentered>
        {t('blocking.gate.balance')}
      </StyledText>
      <View style={styles.figureRow}>
        <StyledText variant="figure">{formatDecimal(balanceMinutes)}</StyledText>
        <StyledText variant="heading">{t('common.minuteUnit')}</StyledText>
      </View>
    </View>
  );
}

/**
 * The gate while the balance covers at least the shortest unlock.
 *
 * @param {{ summary: import('../../../core/blocking/loadGateSummary').GateSummary }} props
 */
export function DurationGate({ summary: { balanceMinutes, studyStatus } }) {
  const { t } = useTranslation();
  const { blocking, haptics, logError } = useRuntime();
  const isShortWindow = useIsShortWindow();
  const [preferredMinutes, setPreferredMinutes] = useState(useSettings().defaultUnlockMinutes);
  const minutes = selectUnlockMinutes(
    listUnlockDurations(MAX_UNLOCK_MINUTES),
    balanceMinutes,
    preferredMinutes,
  );
  const [hasFailed, setHasFailed] = useState(false);
  const endTime = useClockValue((now) => formatClockTime(now + minutes * MINUTE_MS));

  const [unlockApps, isUnlocking] = useAsyncAction(async () => {
    await blocking.startUnlock(minutes).catch(logError);
    if (blocking.store.getState().status === 'unlocked') {
      haptics.playSuccess();
    } else {
      setHasFailed(true);
    }
  });

  const footer = (
    <>
      {hasFailed && (
        <Callout
          role="alert"
          tone="error"
          icon="alert-circle"
          title={t('blocking.gate.unlockFailed')}
        />
      )}
      <AppButton
        label={t('blocking.gate.unlock', { count: minutes })}
        isLoading={isUnlocking}
        onPress={unlockApps}
      />
      <EarnMinutesButton studyStatus={studyStatus} variant="tonal" />
    </>
  );

  return (
    <GateLayout footer={footer}>
      {!isShortWindow && <IconSquare icon="lock-open" size={104} isRound />}
      <View style={styles.balance}>
        <BalanceFigure balanceMinutes={balanceMinutes} />
        <StyledText role="heading" color="onSurfaceVariant" isCentered>
          {t('blocking.gate.question')}
        </StyledText>
      </View>
      <DurationPicker
        balanceMinutes={balanceMinutes}
        selectedMinutes={minutes}
        onChange={setPreferredMinutes}
      />
      <StyledText variant="caption" color="onSurfaceVariant" isCentered>
        {t('blocking.gate.outcome', {
          time: endTime,
          count: balanceMinutes - minutes,
        })}
      </StyledText>
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  balance: { alignSelf: 'stretch', gap: 6 },
  figureRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 5 },
});
