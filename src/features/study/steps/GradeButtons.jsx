import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLASHCARD_GRADES } from '../../../core/study/grades';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TONE_ROLES } from '../../../shared/theme/colorPalettes';
import { BUTTON_HEIGHT, CORNER_RADII, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const GRADE_TONES = { again: 'error', hard: 'streak', good: 'success', easy: 'primary' };
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

function GradeButton({ gradeName, onPress }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONE_ROLES[GRADE_TONES[gradeName]];
  const variantStyle = {
    flexBasis: fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : 0,
    borderColor: palette[foreground],
    backgroundColor: palette[background],
  };

  return (
    <PressableScale onPress={onPress} style={[styles.button, variantStyle]}>
      <StyledText variant="labelSmall" color={foreground} isCentered>
        {t(`study.flashcard.grade.${gradeName}`)}
      </StyledText>
    </PressableScale>
  );
}

/**
 * The four self-assessments. They show no interval, because in SM-2 every passing grade leads to
 * the same one and changes only those after it.
 *
 * @param {{ isRelearning: boolean, onGrade: (grade: number) => Promise<void> }} props A repeated
 *   mistake is only right or wrong.
 */
export function GradeButtons({ isRelearning, onGrade }) {
  const { again, good } = FLASHCARD_GRADES;
  const grades = isRelearning ? { again, good } : FLASHCARD_GRADES;
  return (
    <View style={styles.row}>
      {Object.entries(grades).map(([gradeName, grade]) => (
        <GradeButton key={gradeName} gradeName={gradeName} onPress={() => onGrade(grade)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.compact },
  button: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACING.tiny,
    borderRadius: CORNER_RADII.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
