import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CircularProgress } from '../../../shared/components/CircularProgress';
import { Icon } from '../../../shared/components/Icon';
import { SlideInView } from '../../../shared/components/SlideInView';
import { StyledText } from '../../../shared/components/StyledText';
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
  const hasWorked = workedMinutes > 0;
  return (
    <SlideInView style={styles.summary}>
      <CircularProgress
        ratio={workedMinutes / (workMinutes * cycleCount)}
        size={208}
        strokeWidth={14}
        color="success"
      >
        <Icon
          name={hasWorked ? 'checkmark-circle' : 'play-skip-forward'}
          size={32}
          color="success"
        />
        <StyledText variant="figure">{formatDecimal(workedMinutes)}</StyledText>
        <StyledText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t('timer.finished.workTime')}
        </StyledText>
      </CircularProgress>
      <StyledText role="heading" variant="title" isCentered style={styles.title}>
        {t('timer.finished.title')}
      </StyledText>
      <StyledText color="onSurfaceVariant" isCentered>
        {t(hasWorked ? 'timer.finished.message' : 'timer.finished.skippedMessage')}
      </StyledText>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { marginTop: GAP },
});
