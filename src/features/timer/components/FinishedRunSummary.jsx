import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SlideInView } from '../../../shared/components/SlideInView';
import { StyledText } from '../../../shared/components/StyledText';
import { SummaryRing } from '../../../shared/components/SummaryRing';
import { MINUTE_MS } from '../../../shared/domain/timeUnits';
import { formatDecimal } from '../../../shared/i18n/formatters';
import { GAP } from '../../../shared/theme/dimensions';

/**
 * The work time of a finished run, in a ring that shows its share of the planned time.
 *
 * @param {{ run: import('../../../shared/pomodoro/runTransitions').PomodoroRun }} props
 */
export function FinishedRunSummary({ run: { workedMs, workMinutes, cycleCount } }) {
  const { t } = useTranslation();
  const workedMinutes = Math.round(workedMs / MINUTE_MS);
  return (
    <SlideInView style={styles.summary}>
      <SummaryRing
        value={workedMinutes}
        formatValue={formatDecimal}
        caption={t('timer.finished.workTime')}
        ratio={workedMinutes / (workMinutes * cycleCount)}
      />
      <StyledText role="heading" variant="title" isCentered style={styles.title}>
        {t('timer.finished.title')}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered>
        {t(workedMinutes > 0 ? 'timer.finished.message' : 'timer.finished.skippedMessage')}
      </StyledText>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { marginTop: GAP },
});
