import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeBlockedState } from '../../../core/blocking/describeBlockedState';
import { formatCountdown, formatDecimal } from '../../../platform/i18n/formatters';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { MinuteFigure } from '../../../shared/components/labels/MinuteFigure';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { HeroCard } from '../../../shared/components/layout/HeroCard';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, SPACING } from '../../../shared/theme/dimensions';

const STATUS_ICONS = { blocked: 'lock-closed', unlocked: 'lock-open', denied: 'alert-circle' };

function BlockingStatusLine({ blockingState }) {
  const { status, unlock } = blockingState;
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(unlock?.unlockUntil ?? null);
  const blockedText = useClockValue((now) =>
    status === 'blocked' ? describeBlockedState(blockingState, now) : null,
  );
  return (
    <View style={styles.inlineRow}>
      <Icon name={STATUS_ICONS[status] ?? 'information-circle'} size={15} color="onBrandVariant" />
      <StyledText variant="caption" color="onBrandVariant" style={styles.shrinkable}>
        {blockedText ??
          t(`home.balance.status.${status}`, {
            countdown: formatCountdown(remainingSeconds),
          })}
      </StyledText>
    </View>
  );
}

/** @param {{ balanceMinutes: number }} props */
export function BalanceCard({ balanceMinutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const blockingState = useStore(useRuntime().blocking.store);

  return (
    <HeroCard>
      <View style={styles.balanceRow}>
        <PressableScale
          aria-label={t('home.balance.label', { count: balanceMinutes })}
          accessibilityHint={t('home.history.title')}
          onPress={() => navigation.navigate('MinuteHistory')}
          style={styles.shrinkable}
        >
          <View style={styles.inlineRow}>
            <StyledText variant="overline" color="onBrandVariant" style={styles.shrinkable}>
              {t('home.balance.title')}
            </StyledText>
            <Icon name="chevron-forward" size={13} color="onBrandVariant" />
          </View>
          <MinuteFigure text={formatDecimal(balanceMinutes)} />
        </PressableScale>
        {blockingState.status === 'blocked' && (
          <AppButton
            variant="onBrand"
            icon={isNarrowWindow ? undefined : 'lock-open'}
            label={t('home.balance.unlock')}
            isCompact
            onPress={() => navigation.navigate('UnlockGate')}
            style={styles.unlockButton}
          />
        )}
      </View>
      <BlockingStatusLine blockingState={blockingState} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: SPACING.compact,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.compact },
  shrinkable: { flexShrink: 1 },
  unlockButton: { marginBottom: GAP },
});
