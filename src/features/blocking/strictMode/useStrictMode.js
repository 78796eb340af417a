import { useIsStrictModeOn } from './useIsStrictModeOn';
import { enableStrictMode, scheduleStrictModeEnd } from '../../../core/blocking/strictMode';
import { formatClockTime } from '../../../platform/i18n/formatters';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';

/**
 * @returns {{
 *   status: 'off' | 'on' | 'ending',
 *   endTime: string | null,
 *   enableMode: () => Promise<void>,
 *   scheduleEnd: () => Promise<void>,
 * }} `endTime` is rounded up to the minute, so that strict mode is off when the clock shows it.
 */
export function useStrictMode() {
  const runtime = useRuntime();
  const { strictModeEndsAt } = useSettings();
  const isOn = useIsStrictModeOn();
  const [enableMode] = useAsyncAction(async () => {
    await enableStrictMode(runtime);
    runtime.haptics.playSuccess();
  });
  const [scheduleEnd] = useAsyncAction(() => scheduleStrictModeEnd(runtime, Date.now()));
  const statusWhileOn = strictModeEndsAt === null ? 'on' : 'ending';
  return {
    status: isOn ? statusWhileOn : 'off',
    endTime:
      strictModeEndsAt && formatClockTime(Math.ceil(strictModeEndsAt / MINUTE_MS) * MINUTE_MS),
    enableMode,
    scheduleEnd,
  };
}
