import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinearProgress } from '../../../shared/components/LinearProgress';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { EarnedMinutesPill } from './EarnedMinutesPill';

/** @param {{ totals: import('../createSessionStore').SessionTotals, itemCount: number }} props */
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
