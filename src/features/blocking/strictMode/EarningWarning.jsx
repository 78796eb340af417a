import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { loadEarningQueue } from '../../../core/study/plan/loadEarningQueue';
import { translateFutureTime } from '../../../platform/i18n/translateFutureTime';
import { Callout } from '../../../shared/components/states/Callout';
import { useCanStudyOral } from '../../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useSettings } from '../../../shared/hooks/useSettings';

/** Warns if no item could earn now under the rules of strict mode. */
export function EarningWarning() {
  const { t } = useTranslation();
  const settings = useSettings();
  const includesOral = useCanStudyOral();
  const { data: earning } = useDatabaseQuery(
    useCallback(
      async (connection, now) => {
        const strictSettings = { ...settings, isStrictModeEnabled: true, strictModeEndsAt: null };
        const { entries, earnableAt } = await loadEarningQueue(
          connection,
          { now, settings: strictSettings, includesOral },
          1,
        );
        return { canEarnNow: entries.length > 0, timestamp: earnableAt, now };
      },
      [includesOral, settings],
    ),
  );

  if (!earning || earning.canEarnNow) {
    return null;
  }
  return (
    <Callout
      role="alert"
      tone="warning"
      icon="warning"
      title={t('blocking.strictMode.warning.title')}
      message={
        earning.timestamp === null
          ? t('blocking.strictMode.warning.never')
          : translateFutureTime(t, 'blocking.strictMode.warning', earning)
      }
    />
  );
}
