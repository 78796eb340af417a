import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listInvalidChoiceIndexes } from '../../../core/courses/itemValidation';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { TextField } from '../../../shared/components/forms/TextField';
import { Icon } from '../../../shared/components/labels/Icon';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/dimensions';

/**
 * The four choices of a quiz, each with the radio button that marks it as correct.
 *
 * @param {{
 *   form: import('../hooks/useItemForm').ItemForm,
 *   language: string | null,
 *   errorMessage?: string,
 * }} props
 */
export function ChoiceFields({ form: { draft, changeDraft }, language, errorMessage }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const invalidIndexes = errorMessage ? listInvalidChoiceIndexes(draft.choices) : [];

  function selectCorrectChoice(correctIndex) {
    haptics.playSelection();
    changeDraft({ correctIndex });
  }

  function changeChoice(changedIndex, text) {
    const choices = draft.choices.map((choice, index) => (index === changedIndex ? text : choice));
    changeDraft({ choices });
  }

  return (
    <FieldFrame
      label={t('itemEditor.choices.label')}
      hint={t('itemEditor.choices.hint')}
      errorMessage={errorMessage}
    >
      <View style={styles.rows}>
        {draft.choices.map((choice, choiceIndex) => {
          const isCorrect = choiceIndex === draft.correctIndex;
          return (
            <View key={choiceIndex} style={styles.row}>
              <PressableScale
                role="radio"
                aria-checked={isCorrect}
                aria-label={t('itemEditor.choices.markCorrect', { number: choiceIndex + 1 })}
                onPress={() => selectCorrectChoice(choiceIndex)}
                style={styles.radioButton}
              >
                <Icon
                  name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
                  size={28}
                  color={isCorrect ? 'success' : 'inputOutline'}
                />
              </PressableScale>
              <TextField
                label={t('itemEditor.choices.choice', { number: choiceIndex + 1 })}
                isLabelHidden
                isInvalid={invalidIndexes.includes(choiceIndex)}
                language={language}
                multiline
                scrollEnabled={false}
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                value={choice}
                onChangeText={(text) => changeChoice(choiceIndex, text)}
                style={styles.field}
              />
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  radioButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -8,
  },
  field: { flex: 1 },
});
