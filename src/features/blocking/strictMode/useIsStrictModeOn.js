import { isStrictModeOn } from '../../../core/blocking/strictMode';
import { useClockValue } from '../../../shared/hooks/useClockValue';
import { useSettings } from '../../../shared/hooks/useSettings';

/** @returns {boolean} Changes by itself when a scheduled end passes. */
export function useIsStrictModeOn() {
  const settings = useSettings();
  return useClockValue((now) => isStrictModeOn(settings, now));
}
