import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { SPACING } from '../../../shared/theme/dimensions';
import { EarnedMinutesPill } from '../components/EarnedMinutesPill';
import { describeOutcome } from '../describeOutcome';

/**
 * Shows and announces a verdict with the minutes that it earned, or the reason for none.
 *
 * @param {{
 *   title: string,
 *   outcome: import('../../../core/study/submitAnswer').AnswerOutcome,
 *   icon?: import('../../../shared/components/labels/Icon').IconName,
 *   color?: import('../../../shared/theme/colorPalettes').ColorRole,
 *   announcedDetail?: string | false,
 *   isBrief?: boolean,
 * }} props `announcedDetail` is spoken after the title. `isBrief` shows only the title.
 */
export function OutcomeHeading({ title, outcome, icon, color, announcedDetail, isBrief = false }) {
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
        {!isBrief && minutesLabel && (
          <EarnedMinutesPill minutes={outcome.minutesEarned} label={minutesLabel} />
        )}
      </View>
      {!isBrief && (
        <StyledText variant="caption" color="onSurfaceVariant">
          {description}
        </StyledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.hairline },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  verdict: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flexShrink: 1 },
});
