import { useTranslation } from 'react-i18next';

import { Callout } from '../../../shared/components/Callout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { formatClockTime } from '../../../shared/i18n/formatters';
import { GateLayout } from './GateLayout';
import { LockNowButton } from './LockNowButton';
import { UnlockCountdown } from './UnlockCountdown';

/** @param {{ unlock: import('../../../shared/domain/unlockRules').UnlockInterval }} props */
export function UnlockedGate({ unlock }) {
  const { t } = useTranslation();
  useAnnouncement(
    t('blocking.unlocked.announcement', { time: formatClockTime(unlock.unlockUntil) }),
  );

  // The callout takes the position of the Unlock button, so a double tap cannot press "Lock now".
  const footer = (
    <>
      <Callout
        tone="success"
        icon="swap-horizontal"
        title={t('blocking.unlocked.switchBackTitle')}
        message={t('blocking.unlocked.switchBackMessage')}
      />
      <LockNowButton unlock={unlock} />
    </>
  );
  return (
    <GateLayout footer={footer}>
      <UnlockCountdown unlock={unlock} />
    </GateLayout>
  );
}
