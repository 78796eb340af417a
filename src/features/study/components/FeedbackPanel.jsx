import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedbackActions } from './FeedbackActions';
import { OutcomeHeading } from './OutcomeHeading';
import { SourceCitation } from './SourceCitation';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SlideInView } from '../../../shared/components/layout/SlideInView';
import { CORNER_RADII, GAP, GUTTER } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

/**
 * The result of a quiz or flashcard. It rises from the bottom edge, below the safe area.
 *
 * @param {{ step: import('../../../core/study/session/createSessionStore').SessionStep, onContinue: () => unknown }} props
 */
export function FeedbackPanel({ step, onContinue }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { item, result } = step;
  const correctChoice =
    item.type === 'quiz' && !result.isCorrect && item.choices[item.correctIndex];

  return (
    <SlideInView
      distance={64}
      style={[styles.panel, { marginBottom: -bottomInset, paddingBottom: bottomInset + GAP }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <OutcomeHeading
          title={t(result.isCorrect ? 'study.feedback.correct' : 'study.feedback.incorrect')}
          icon={result.isCorrect ? 'checkmark-circle' : 'close-circle'}
          color={result.isCorrect ? 'success' : 'error'}
          outcome={result}
          announcedDetail={
            correctChoice && t('study.quiz.correctChoice', { choice: correctChoice })
          }
        />
        {correctChoice && (
          <View>
            <StyledText variant="overline" color="success">
              {t('study.feedback.correctAnswer')}
            </StyledText>
            <StyledText variant="bodyStrong" language={item.language}>
              {correctChoice}
            </StyledText>
          </View>
        )}
        {item.explanation ? (
          <StyledText language={item.language}>{item.explanation}</StyledText>
        ) : null}
        <SourceCitation item={item} />
      </ScrollView>
      <View style={styles.actions}>
        <FeedbackActions step={step} onContinue={onContinue} />
      </View>
    </SlideInView>
  );
}

const defineStyles = (palette) => ({
  panel: {
    maxHeight: '66%',
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
    backgroundColor: palette.surface,
    boxShadow: `0 -1px 0 ${palette.outline}, 0 -10px 24px ${palette.shadow}`,
  },
  content: { gap: 10, paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4 },
  actions: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
});
