import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { describeOutcome } from '../describeOutcome';
import { EarnedMinutesPill } from './EarnedMinutesPill';

/**
 * Shows and announces a verdict with the minutes that it earned, or the reason for none.
 *
 * @param {{
 *   title: string,
 *   outcome: import('../../../core/study/submitAnswer').AnswerOutcome,
 *   icon?: import('../../../shared/components/labels/Icon').IconName,
 *   color?: import('../../../shared/theme/colorPalettes').ColorRole,
 *   announcedDetail?: string | false,
 * }} props `announcedDetail` is spoken after the title.
 */
export function OutcomeHeading({ title, outcome, icon, color, announcedDetail }) {
  const { t } = useTranslation();
  const description = describeOutcome(t, outcome);
  const minutesLabel =
    outcome.minutesEarned > 0 && t('study.outcome.earned', { count: outcome.minutesEarned });
  useAnnouncement([title, announcedDetail, minutesLabel, description].filter(Boolean).join('. '));

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.verdict}>
          {icon && <Icon name={icon} size={28} color={color} />}
          <StyledText role="heading" variant="heading" color={color} style={styles.title}>
            {title}
          </StyledText>
        </View>
        {minutesLabel && <EarnedMinutesPill minutes={outcome.minutesEarned} label={minutesLabel} />}
      </View>
      <StyledText variant="caption" color="onSurfaceVariant">
        {description}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  verdict: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
