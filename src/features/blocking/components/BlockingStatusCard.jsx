import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LockNowButton } from './LockNowButton';
import { UnlockCountdown } from './UnlockCountdown';
import { formatActiveLock } from '../../../core/blocking/formatLocks';
import { formatClockTime } from '../../../platform/i18n/formatters';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { HeroCard } from '../../../shared/components/layout/HeroCard';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { GAP } from '../../../shared/theme/dimensions';
import { IMMERSIVE_PALETTES } from '../../../shared/theme/immersivePalettes';
import { ColorPaletteContext } from '../../../shared/theme/useColorPalette';
import { LOCK_ICONS } from '../lockIcons';
import { STATUS_ICONS } from '../statusIcons';

const MIN_TEXT_WIDTH = 150;

function StatusCard({ paletteName, title, detail, accessory, children }) {
  const { fontScale } = useWindowDimensions();
  const palette = IMMERSIVE_PALETTES[paletteName];
  return (
    <ColorPaletteContext value={palette}>
      <HeroCard color={palette.background} style={styles.card}>
        <View style={styles.row}>
          <View style={[styles.textColumn, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <StyledText role="heading" variant="heading">
              {title}
            </StyledText>
            <StyledText variant="caption" color="onSurfaceVariant">
              {detail}
            </StyledText>
          </View>
          {accessory}
        </View>
        {children}
      </HeroCard>
    </ColorPaletteContext>
  );
}

/**
 * @param {{ state: import('../../../core/blocking/loadBlockingState').BlockingState }} props Its
 *   status is `off`, `blocked` or `unlocked`.
 */
export function BlockingStatusCard({ state: { activeLock, status, unlock } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockDetail = useClockValue((now) => activeLock && formatActiveLock(activeLock, now));

  if (status === 'unlocked') {
    return (
      <StatusCard
        paletteName="success"
        title={t('blocking.unlocked.title')}
        detail={t('blocking.unlocked.until', { time: formatClockTime(unlock.unlockUntil) })}
        accessory={<UnlockCountdown unlock={unlock} variant="figureSmall" />}
      >
        <LockNowButton unlock={unlock} isCompact />
      </StatusCard>
    );
  }
  const title = t(`blocking.status.${status}.title`);
  const message = t(`blocking.status.${status}.message`);
  if (status === 'off') {
    return (
      <ListGroup>
        <ListRow {...STATUS_ICONS.off} title={title} subtitle={message} />
      </ListGroup>
    );
  }
  if (activeLock) {
    const lockIcon = <Icon name={LOCK_ICONS[activeLock.kind].icon} size={36} color="accent" />;
    return (
      <StatusCard paletteName="night" title={title} detail={lockDetail} accessory={lockIcon} />
    );
  }
  const unlockButton = (
    <AppButton
      label={t('blocking.unlock')}
      isCompact
      onPress={() => navigation.navigate('UnlockGate')}
    />
  );
  return <StatusCard paletteName="brand" title={title} detail={message} accessory={unlockButton} />;
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP },
  textColumn: { flexGrow: 1, flexShrink: 1 },
});
