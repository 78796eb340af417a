import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { GateLayout } from './GateLayout';
import { ScaleInView } from './ScaleInView';
import { formatClockTime } from '../../../platform/i18n/formatters';
import { SECOND_MS } from '../../../platform/time/timeUnits';
import { ParticleBurst } from '../../../shared/components/illustrations/ParticleBurst';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CountdownRing } from '../../../shared/components/progress/CountdownRing';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { GAP } from '../../../shared/theme/dimensions';
import { TEXT_VARIANTS } from '../../../shared/theme/textVariants';
import { LockNowButton } from '../components/LockNowButton';
import { UnlockCountdown } from '../components/UnlockCountdown';

const RING_SIZE = 248;
const COMPACT_RING_SIZE = 184;
/** A gate that opens later than this into an unlock shows no confetti. */
const CONFETTI_WINDOW_MS = 5 * SECOND_MS;

/** The ring grows with the text size as much as its figure does. */
function UnlockRing({ unlock }) {
  const isShortWindow = useIsShortWindow();
  const remainingSeconds = useRemainingSeconds(unlock.unlockUntil);
  const [hasJustStarted] = useState(() => Date.now() - unlock.startedAt < CONFETTI_WINDOW_MS);
  const scale = Math.min(useWindowDimensions().fontScale, TEXT_VARIANTS.figure.maxScale);
  const size = Math.round((isShortWindow ? COMPACT_RING_SIZE : RING_SIZE) * scale);
  return (
    <ScaleInView>
      {hasJustStarted && <ParticleBurst ringSize={size} />}
      <CountdownRing
        totalSeconds={(unlock.unlockUntil - unlock.startedAt) / SECOND_MS}
        remainingSeconds={remainingSeconds}
        size={size}
        color="success"
      >
        <Icon name="lock-open" size={28} color="accent" />
        <UnlockCountdown unlock={unlock} variant={isShortWindow ? 'figureSmall' : 'figure'} />
      </CountdownRing>
    </ScaleInView>
  );
}

/** @param {{ unlock: import('../../../core/blocking/unlockRules').UnlockInterval }} props */
export function UnlockedGate({ unlock }) {
  const { t } = useTranslation();
  const time = formatClockTime(unlock.unlockUntil);
  useAnnouncement(t('blocking.unlocked.announcement', { time }));

  return (
    <GateLayout paletteName="success" footer={<LockNowButton unlock={unlock} variant="tonal" />}>
      <UnlockRing unlock={unlock} />
      <StyledText role="heading" variant="title" isCentered style={styles.title}>
        {t('blocking.unlocked.title')}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered>
        {t('blocking.unlocked.nextStep', { time })}
      </StyledText>
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: GAP },
});
