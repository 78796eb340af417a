import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EarnMinutesButton } from './EarnMinutesButton';
import { GateLayout } from './GateLayout';
import { MIN_UNLOCK_MINUTES } from '../../../core/blocking/unlockRules';
import { formatDecimal } from '../../../platform/i18n/formatters';
import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CircularProgress } from '../../../shared/components/progress/CircularProgress';
import { useSettings } from '../../../shared/hooks/useSettings';

/**
 * The gate while the balance covers no unlock.
 *
 * @param {{ summary: import('../../../core/blocking/loadGateSummary').GateSummary }} props
 */
export function LowBalanceGate({ summary: { balanceMinutes, studyStatus } }) {
  const { t } = useTranslation();
  const [, mediumAnswerMinutes] = useSettings().minutesByDifficulty;
  const missingMinutes = MIN_UNLOCK_MINUTES - balanceMinutes;
  const message =
    studyStatus === 'ready'
      ? t('blocking.gate.answersToGo', {
          count: Math.ceil(missingMinutes / mediumAnswerMinutes),
          minutes: MIN_UNLOCK_MINUTES,
        })
      : t(`blocking.gate.${studyStatus}`);

  return (
    <GateLayout footer={<EarnMinutesButton studyStatus={studyStatus} />}>
      <CircularProgress ratio={balanceMinutes / MIN_UNLOCK_MINUTES} size={200} strokeWidth={14}>
        <Icon name="lock-closed" size={26} color="primary" />
        <View
          accessible
          aria-label={t('blocking.gate.progressLabel', {
            balance: balanceMinutes,
            count: MIN_UNLOCK_MINUTES,
          })}
        >
          <StyledText variant="figure" isCentered>
            {formatDecimal(balanceMinutes)}
          </StyledText>
          <StyledText variant="caption" color="onSurfaceVariant" isCentered>
            {t('blocking.gate.target', { count: MIN_UNLOCK_MINUTES })}
          </StyledText>
        </View>
      </CircularProgress>
      <View style={styles.text}>
        <StyledText role="heading" variant="title" isCentered>
          {t('blocking.gate.minutesToGo', { count: missingMinutes })}
        </StyledText>
        <StyledText color="onSurfaceVariant" isCentered>
          {message}
        </StyledText>
      </View>
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  text: { width: '100%', maxWidth: 320, gap: 8 },
});
