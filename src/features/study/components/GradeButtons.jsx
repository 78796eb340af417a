import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PressableScale } from '../../../shared/components/PressableScale';
import { StyledText } from '../../../shared/components/StyledText';
import { FLASHCARD_GRADES } from '../../../shared/domain/grades';
import { getLocalDate } from '../../../shared/domain/localDate';
import { computeNextSchedule } from '../../../shared/domain/scheduling';
import { TONE_ROLES } from '../../../shared/theme/colorPalettes';
import { BUTTON_HEIGHT, CORNER_RADII } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useTapGuard } from './TapGuard';

const GRADE_TONES = { again: 'error', hard: 'streak', good: 'success', easy: 'primary' };
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

function GradeButton({ gradeName, intervalDays, onPress }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONE_ROLES[GRADE_TONES[gradeName]];
  const label = t(`study.flashcard.grade.${gradeName}`);
  const interval = intervalDays && t('study.flashcard.interval', { count: intervalDays });
  const variantStyle = {
    flexBasis: fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : 0,
    borderColor: palette[foreground],
    backgroundColor: palette[background],
  };

  return (
    <PressableScale
      aria-label={[label, interval].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.button, variantStyle]}
    >
      <StyledText variant="labelSmall" color={foreground} isCentered>
        {label}
      </StyledText>
      {interval && (
        <StyledText variant="caption" color={foreground} isCentered>
          {interval}
        </StyledText>
      )}
    </PressableScale>
  );
}

/**
 * The four self-assessments, each with the interval that it leads to. Practice has no intervals.
 *
 * @param {{
 *   step: import('../createSessionStore').SessionStep,
 *   onGrade: (grade: number) => Promise<void>,
 * }} props
 */
export function GradeButtons({ step, onGrade }) {
  const guardTap = useTapGuard();
  const today = getLocalDate(step.displayedAt);
  return (
    <View style={styles.row}>
      {Object.entries(FLASHCARD_GRADES).map(([gradeName, grade]) => (
        <GradeButton
          key={gradeName}
          gradeName={gradeName}
          intervalDays={computeNextSchedule(step.item, grade, today)?.intervalDays}
          onPress={guardTap(() => onGrade(grade))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: CORNER_RADII.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
