import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../shared/components/AppButton';
import { BlockedAppsIllustration } from '../../../shared/components/BlockedAppsIllustration';
import { IconSquare } from '../../../shared/components/IconSquare';
import { StyledText } from '../../../shared/components/StyledText';
import { SurfaceCard } from '../../../shared/components/SurfaceCard';
import { LockNowButton } from './LockNowButton';
import { UnlockCountdown } from './UnlockCountdown';

function StatusText({ status }) {
  const { t } = useTranslation();
  return (
    <View style={styles.text}>
      <StyledText role="heading" variant="heading" isCentered>
        {t(`blocking.status.${status}.title`)}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered>
        {t(`blocking.status.${status}.message`)}
      </StyledText>
    </View>
  );
}

/**
 * @param {{
 *   status: 'off' | 'blocked' | 'unlocked',
 *   unlock: import('../../../shared/domain/unlockRules').UnlockInterval | null,
 * }} props
 */
export function BlockingStatusCard({ status, unlock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SurfaceCard style={styles.card}>
      {status === 'off' && (
        <>
          <IconSquare icon="lock-open" tone="neutral" size={112} isRound />
          <StatusText status={status} />
        </>
      )}
      {status === 'blocked' && (
        <>
          <BlockedAppsIllustration size={152} />
          <StatusText status={status} />
          <AppButton
            icon="lock-open"
            label={t('blocking.unlockApps')}
            isCompact
            onPress={() => navigation.navigate('UnlockGate')}
          />
        </>
      )}
      {status === 'unlocked' && (
        <>
          <UnlockCountdown unlock={unlock} isCompact />
          <LockNowButton unlock={unlock} isCompact />
        </>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // One height for every status keeps the switch below from moving when it is toggled.
  card: { minHeight: 318, alignItems: 'center', justifyContent: 'center', paddingVertical: 20 },
  text: { alignSelf: 'stretch', gap: 2 },
});
