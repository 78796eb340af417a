import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationModal } from './ConfirmationModal';
import { SECOND_MS } from '../../../platform/time/timeUnits';

const CONFIRMATION_DELAY_SECONDS = 10;

/**
 * Confirms a change that weakens blocking. Its button enables after 10 seconds, counted in timer
 * ticks so that changing the clock does not shorten the wait.
 *
 * @param {Partial<Parameters<typeof ConfirmationModal>[0]>} props
 */
export function DelayedConfirmationModal({ confirmLabel, ...modalProps }) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(CONFIRMATION_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const intervalId = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  return (
    <ConfirmationModal
      icon="lock-open"
      confirmLabel={
        isWaiting
          ? t('blocking.confirmation.delayedLabel', {
              label: confirmLabel,
              count: remainingSeconds,
            })
          : confirmLabel
      }
      cancelLabel={t('blocking.confirmation.keep')}
      isDestructive
      isConfirmDisabled={isWaiting}
      {...modalProps}
    />
  );
}
