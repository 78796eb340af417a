import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DurationPicker } from './DurationPicker';
import { EarnMinutesButton } from './EarningButtons';
import { GateIllustration } from './GateIllustration';
import { GateLayout } from './GateLayout';
import { formatNextLock } from '../../../core/blocking/formatLocks';
import { listUnlockDurations, selectUnlockMinutes } from '../../../core/blocking/unlockRules';
import { formatClockTime, formatDecimal } from '../../../platform/i18n/formatters';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { MinuteFigure } from '../../../shared/components/labels/MinuteFigure';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';
import { SPACING } from '../../../shared/theme/dimensions';
import { LOCK_ICONS } from '../lockIcons';

function BalanceFigure({ balanceMinutes }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.figure}>
      <StyledText variant="overline" color="onSurfaceVariant" isCentered>
        {t('blocking.gate.balance')}
      </StyledText>
      <MinuteFigure text={formatDecimal(balanceMinutes)} />
    </View>
  );
}

/**
 * The gate while the balance covers at least the shortest unlock.
 *
 * @param {{
 *   limitingLock: import('../../../core/blocking/locks').NextLock | null,
 *   maxMinutes: number,
 *   summary: import('../../../core/blocking/loadGateSummary').GateSummary,
 * }} props `limitingLock` is the lock that shortens an unlock to `maxMinutes`.
 */
export function DurationGate({ limitingLock, maxMinutes, summary }) {
  const { t } = useTranslation();
  const { blocking, haptics, logError } = useRuntime();
  const isShortWindow = useIsShortWindow();
  const [preferredMinutes, setPreferredMinutes] = useState(useSettings().defaultUnlockMinutes);
  const [hasFailed, setHasFailed] = useState(false);
  const { balanceMinutes } = summary;
  const durations = listUnlockDurations(maxMinutes);
  const minutes = selectUnlockMinutes(durations, balanceMinutes, preferredMinutes);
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
        icon="lock-open"
        label={t('blocking.gate.unlock', { count: minutes })}
        isLoading={isUnlocking}
        onPress={unlockApps}
      />
      <EarnMinutesButton
        summary={summary}
        unlockMinutes={durations.find((duration) => duration > balanceMinutes)}
      />
    </>
  );

  return (
    <GateLayout footer={footer}>
      {!isShortWindow && <GateIllustration icon="lock-closed" isCompact />}
      <View style={styles.balance}>
        <BalanceFigure balanceMinutes={balanceMinutes} />
        <StyledText role="heading" color="onSurfaceVariant" isCentered>
          {t('blocking.gate.question')}
        </StyledText>
      </View>
      <DurationPicker
        durations={durations}
        balanceMinutes={balanceMinutes}
        selectedMinutes={minutes}
        onChange={setPreferredMinutes}
      />
      {limitingLock && (
        <Callout
          icon={LOCK_ICONS[limitingLock.kind].icon}
          title={formatNextLock(limitingLock)}
          message={t('blocking.gate.shortened', { count: maxMinutes })}
          style={styles.notice}
        />
      )}
      <StyledText variant="caption" color="onSurfaceVariant" isCentered>
        {t('blocking.gate.outcome', { time: endTime, count: balanceMinutes - minutes })}
      </StyledText>
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  balance: { alignSelf: 'stretch', gap: SPACING.compact },
  figure: { alignItems: 'center' },
  notice: { alignSelf: 'stretch' },
});
