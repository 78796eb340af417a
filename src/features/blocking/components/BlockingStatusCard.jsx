import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LockNowButton } from './LockNowButton';
import { StatusMessage } from './StatusMessage';
import { UnlockCountdown } from './UnlockCountdown';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';

/**
 * @param {{
 *   status: 'off' | 'blocked' | 'unlocked',
 *   unlock: import('../../../core/blocking/unlockRules').UnlockInterval | null,
 * }} props
 */
export function BlockingStatusCard({ status, unlock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SurfaceCard style={styles.card}>
      {status !== 'unlocked' && <StatusMessage status={status} />}
      {status === 'blocked' && (
        <AppButton
          icon="lock-open"
          label={t('blocking.unlockApps')}
          isCompact
          onPress={() => navigation.navigate('UnlockGate')}
        />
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
});
