import { useTranslation } from 'react-i18next';

import { TonePill } from '../../../shared/components/labels/TonePill';
import { PulseView } from '../../../shared/components/layout/PulseView';
import { useCountUp } from '../../../shared/hooks/useCountUp';

/**
 * Counts up and pulses whenever `minutes` rises.
 *
 * @param {{ minutes: number, label: string }} props `label` is for screen readers.
 */
export function EarnedMinutesPill({ minutes, label }) {
  const { t } = useTranslation();
  const displayedMinutes = useCountUp(minutes);

  return (
    <PulseView accessible aria-label={label} trigger={minutes}>
      <TonePill
        tone={minutes > 0 ? 'success' : 'neutral'}
        icon="hourglass-outline"
        label={t('common.minutesEarned', { count: displayedMinutes })}
      />
    </PulseView>
  );
}
