import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChoiceButton } from './ChoiceButton';
import { getTextDirection } from '../../../core/content/getTextDirection';
import { getQuizGrade } from '../../../core/study/grades';
import { StyledText } from '../../../shared/components/labels/StyledText';
import {
  BUTTON_HEIGHT,
  CORNER_RADII,
  GAP,
  GUTTER,
  SPACING,
} from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { PromptCard } from '../components/PromptCard';
import { FeedbackPanel } from '../feedback/FeedbackPanel';

/** The approximate heights of the feedback panel's parts. */
const FEEDBACK_HEIGHTS = { verdict: 144, spokenAnswer: 54, explanation: 52, sourceQuote: 64 };

function getChoiceState({ question, result, hasChangedKey }, choiceIndex) {
  if (!result) {
    return 'unanswered';
  }
  if (hasChangedKey) {
    return 'unselected';
  }
  if (choiceIndex === question.correctIndex) {
    return 'correct';
  }
  return choiceIndex === result.choiceIndex ? 'incorrect' : 'unselected';
}

function estimateFeedbackHeight({ type, explanation, sourceQuote }) {
  return (
    FEEDBACK_HEIGHTS.verdict +
    (type === 'flashcard' ? FEEDBACK_HEIGHTS.spokenAnswer : 0) +
    (explanation ? FEEDBACK_HEIGHTS.explanation : 0) +
    (sourceQuote ? FEEDBACK_HEIGHTS.sourceQuote : 0)
  );
}

/** Memoized, so that the layout events of its step do not render it again. */
const ChoiceQuestion = memo(function Question({ step, actions }) {
  const styles = useStyleSheet(defineStyles);
  const { item, question } = step;
  const direction = getTextDirection(question.choices.map(({ text }) => text).join(' '));

  function selectChoice(choiceIndex) {
    const grade = getQuizGrade(choiceIndex === question.correctIndex);
    return actions.submitResponse({ grade, choiceIndex });
  }

  return (
    <>
      <PromptCard step={step} style={styles.prompt} />
      <View style={[styles.choices, { direction }]}>
        {question.choices.map((choice, choiceIndex) => (
          <ChoiceButton
            key={choiceIndex}
            choice={choice}
            language={item.language}
            state={getChoiceState(step, choiceIndex)}
            onPress={() => selectChoice(choiceIndex)}
          />
        ))}
      </View>
    </>
  );
});

/**
 * The choices sit above the space that the feedback will take, as far as there is room. The panel
 * is laid over them, so that they never move, and those that it covers can be scrolled into view.
 *
 * @param {import('../components/ActiveSession').StepProps} props
 */
export function ChoiceStep({ step, actions }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { item, result } = step;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [reservedHeight, setReservedHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const feedbackHeight = estimateFeedbackHeight(item);

  return (
    <>
      <ScrollView
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: Math.max(0, panelHeight - reservedHeight) },
        ]}
      >
        <View style={[styles.content, { minHeight: viewportHeight }]}>
          <ChoiceQuestion step={step} actions={actions} />
          <View
            onLayout={(event) => setReservedHeight(event.nativeEvent.layout.height)}
            style={[styles.reservedSpace, { maxHeight: feedbackHeight }]}
          >
            {!result && (
              <View style={styles.hint}>
                <StyledText variant="label" color="onSurfaceVariant" isCentered>
                  {t('study.quiz.hint')}
                </StyledText>
              </View>
            )}
          </View>
        </View>
      </ScrollView>
      {result && (
        <FeedbackPanel
          step={step}
          actions={actions}
          coversChoices={Math.max(panelHeight, feedbackHeight) - reservedHeight > BUTTON_HEIGHT / 2}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
          style={styles.panel}
        />
      )}
    </>
  );
}

const defineStyles = (palette) => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACING.tiny },
  prompt: { flexGrow: 1 },
  choices: { gap: SPACING.small, paddingVertical: GAP },
  // It reaches its maximum before the prompt grows.
  reservedSpace: {
    flexGrow: 1000,
    flexBasis: BUTTON_HEIGHT + GAP,
    justifyContent: 'flex-end',
    paddingBottom: GAP,
  },
  hint: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    borderRadius: CORNER_RADII.button,
    backgroundColor: palette.surfaceContainer,
  },
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
