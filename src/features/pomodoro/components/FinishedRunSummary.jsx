import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '../../../platform/i18n/formatters';
import { MINUTE_MS } from '../../../platform/time/timeUnits';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { SummaryRing } from '../../../shared/components/progress/SummaryRing';
import { GAP, SPACING } from '../../../shared/theme/dimensions';

/**
 * The work time of a finished run, in a ring that shows its share of the planned time.
 *
 * @param {{ run: import('../../../core/pomodoro/runTransitions').PomodoroRun }} props
 */
export function FinishedRunSummary({ run: { workedMs, workMinutes, cycleCount } }) {
  const { t } = useTranslation();
  const workedMinutes = Math.round(workedMs / MINUTE_MS);
  return (
    <SlideInView style={styles.summary}>
      {workedMinutes === 0 ? (
        <IconSquare icon="timer" size={104} isRound />
      ) : (
        <SummaryRing
          value={workedMinutes}
          formatValue={formatDecimal}
          caption={t('pomodoro.finished.workTime')}
          ratio={workedMinutes / (workMinutes * cycleCount)}
        />
      )}
      <StyledText role="heading" variant="title" isCentered style={styles.title}>
        {t('pomodoro.finished.title')}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered>
        {t(workedMinutes > 0 ? 'pomodoro.finished.message' : 'pomodoro.finished.skippedMessage')}
      </StyledText>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
  title: { marginTop: GAP },
});
