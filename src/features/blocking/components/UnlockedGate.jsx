import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GateLayout } from './GateLayout';
import { LockNowButton } from './LockNowButton';
import { UnlockCountdown } from './UnlockCountdown';
import { formatClockTime } from '../../../platform/i18n/formatters';
import { Callout } from '../../../shared/components/states/Callout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { GAP, GUTTER } from '../../../shared/theme/dimensions';

/** @param {{ unlock: import('../../../core/blocking/unlockRules').UnlockInterval }} props */
export function UnlockedGate({ unlock }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(
    t('blocking.unlocked.announcement', { time: formatClockTime(unlock.unlockUntil) }),
  );

  return (
    <GateLayout footer={<LockNowButton unlock={unlock} />}>
      <View style={styles.countdown}>
        <UnlockCountdown unlock={unlock} isCompact={isShortWindow} />
      </View>
      <Callout
        tone="success"
        icon="swap-horizontal"
        title={t('blocking.unlocked.switchBackTitle')}
        message={t('blocking.unlocked.switchBackMessage')}
        style={styles.callout}
      />
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GUTTER },
  callout: { alignSelf: 'stretch', marginBottom: -GAP },
});
