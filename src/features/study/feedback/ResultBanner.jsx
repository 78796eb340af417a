import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/labels/Icon';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { TONE_ROLES } from '../../../shared/theme/colorPalettes';
import { CORNER_RADII, GAP, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { TextLink } from '../components/TextLink';
import { summarizeOutcome } from '../describeOutcome';

const MIN_TEXT_WIDTH = 120;

/**
 * The result of the previous card if it was self-graded, with Undo until the next answer.
 *
 * @param {Omit<import('../components/ActiveSession').SessionProps, 'flow'>} props
 */
export function ResultBanner({ session: { step, previousResult, undoableResult }, actions }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  if (!previousResult) {
    return null;
  }
  const { foreground, background } = TONE_ROLES[previousResult.isCorrect ? 'success' : 'error'];
  // It keeps its space after the next answer, so that nothing below it moves.
  const isOutdated = Boolean(step?.result);
  return (
    <View aria-hidden={isOutdated} style={isOutdated && styles.invisible}>
      <SlideInView
        distance={-GAP}
        style={[styles.banner, { backgroundColor: palette[background] }]}
      >
        <Icon
          name={previousResult.isCorrect ? 'checkmark-circle' : 'close-circle'}
          color={foreground}
        />
        <StyledText variant="labelSmall" color={foreground} style={styles.text}>
          {summarizeOutcome(t, previousResult)}
        </StyledText>
        {previousResult === undoableResult && (
          <TextLink label={t('study.undo')} onPress={actions.undoSelfGrade} />
        )}
      </SlideInView>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    paddingHorizontal: GAP,
    borderRadius: CORNER_RADII.input,
  },
  invisible: { opacity: 0 },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: SPACING.compact },
});
