import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EarnedMinutesPill } from './EarnedMinutesPill';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { LinearProgress } from '../../../shared/components/progress/LinearProgress';

/** @param {{ totals: import('../../../core/study/session/createSessionStore').SessionTotals, itemCount: number }} props */
export function SessionHeader({ totals, itemCount }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader navigationButton="close">
      <LinearProgress
        ratio={totals.attemptCount / itemCount}
        label={t('study.progress', { answered: totals.attemptCount, total: itemCount })}
        height={10}
        style={styles.progress}
      />
      <EarnedMinutesPill
        minutes={totals.minutesEarned}
        label={t('study.sessionMinutes', { count: totals.minutesEarned })}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
