import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatSelectionCounts } from '../../../core/blocking/formatSelectionCounts';
import { formatCountdown, formatDecimal } from '../../../platform/i18n/formatters';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { CORNER_RADII, GAP } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const STATUS_ICONS = { blocked: 'lock-closed', unlocked: 'lock-open', denied: 'alert-circle' };

function BlockingStatusLine({ status, selectionCounts, unlock }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const remainingSeconds = useRemainingSeconds(unlock?.unlockUntil ?? null);
  return (
    <View style={styles.inlineRow}>
      <Icon name={STATUS_ICONS[status] ?? 'information-circle'} size={15} color="onBrandVariant" />
      <StyledText variant="caption" color="onBrandVariant" style={styles.shrinkable}>
        {t(`home.balance.status.${status}`, {
          selection: formatSelectionCounts(selectionCounts),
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
  const styles = useStyleSheet(defineStyles);
  const isNarrowWindow = useIsNarrowWindow();
  const blockingState = useStore(useRuntime().blocking.store);

  return (
    <View style={styles.card}>
      <View style={styles.decoration}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </View>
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
          <View style={styles.figureRow}>
            <StyledText variant="figure" color="onBrand">
              {formatDecimal(balanceMinutes)}
            </StyledText>
            <StyledText variant="heading" color="onBrand">
              {t('common.minuteUnit')}
            </StyledText>
          </View>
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
      <BlockingStatusLine {...blockingState} />
    </View>
  );
}

const defineStyles = (palette) => ({
  card: {
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: CORNER_RADII.card,
    backgroundColor: palette.brand,
    boxShadow: `0 8px 16px ${palette.brandShadow}`,
  },
  decoration: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: CORNER_RADII.card,
  },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: palette.brandHighlight,
  },
  largeCircle: { width: 200, top: -80, end: -50 },
  smallCircle: { width: 140, bottom: -108, end: 70 },
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 6,
  },
  figureRow: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  unlockButton: { marginBottom: 10 },
});
