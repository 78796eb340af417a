import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_STEP_STYLE, CardFace } from './CardFace';
import { getQuizGrade } from '../../../core/study/grades';
import { checkTypedAnswer } from '../../../core/study/typedAnswers/checkTypedAnswer';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { TextField } from '../../../shared/components/forms/TextField';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CARD_PADDING, CORNER_RADII, GAP, SPACING } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { FeedbackPanel } from '../feedback/FeedbackPanel';

const MAX_INPUT_LENGTH = 200;

function SubmittedInput({ input, language, isCorrect }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  return (
    <View
      accessible
      aria-label={`${t('study.typed.label')}: ${input}`}
      style={[styles.submitted, !isCorrect && styles.incorrect]}
    >
      <StyledText
        variant="paragraph"
        color={isCorrect ? 'success' : 'error'}
        language={language}
        numberOfLines={2}
      >
        {input}
      </StyledText>
    </View>
  );
}

/** Holds the draft, so that a keystroke does not render the card. */
function AnswerForm({ language, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const [draft, setDraft] = useState('');
  const input = draft.trim();
  return (
    <>
      <TextField
        label={t('study.typed.label')}
        placeholder={t('study.typed.label')}
        isLabelHidden
        language={language}
        value={draft}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setDraft}
        onSubmitEditing={() => input && onSubmit(input)}
      />
      <View style={styles.buttons}>
        <AppButton
          variant="tonal"
          label={t('study.dontKnow')}
          onPress={() => onSubmit('')}
          style={styles.button}
        />
        <AppButton
          label={t('study.typed.check')}
          disabled={!input}
          onPress={() => onSubmit(input)}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

/** @param {import('../components/ActiveSession').StepProps} props */
export function TypedStep({ step, actions }) {
  const {
    item: { language },
    question: { expected, otherAnswers },
    result,
  } = step;

  function submitInput(input) {
    const check = checkTypedAnswer({ input, expected, language, otherAnswers });
    return actions.submitResponse({ grade: getQuizGrade(check.isCorrect), input, check });
  }

  return (
    <>
      <View style={CARD_STEP_STYLE}>
        <CardFace step={step} side="prompt" />
        {!result && <AnswerForm language={language} onSubmit={submitInput} />}
        {result?.input ? (
          <SubmittedInput input={result.input} language={language} isCorrect={result.isCorrect} />
        ) : null}
      </View>
      {result && <FeedbackPanel step={step} actions={actions} />}
    </>
  );
}

const defineStyles = (palette) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 4 },
  submitted: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
    borderRadius: CORNER_RADII.input,
    borderWidth: 1.5,
    borderColor: palette.success,
    backgroundColor: palette.surface,
  },
  incorrect: { borderColor: palette.error },
});
