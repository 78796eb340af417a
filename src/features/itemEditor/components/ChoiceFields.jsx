import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentField } from './ContentField';
import { listInvalidChoiceIndexes } from '../../../core/courses/itemValidation';
import { PressableScale } from '../../../shared/components/buttons/PressableScale';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { Icon } from '../../../shared/components/labels/Icon';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, MIN_TOUCH_TARGET, SPACING } from '../../../shared/theme/dimensions';

/**
 * The four choices of a quiz, each with the radio button that marks it as correct.
 *
 * @param {{
 *   form: import('../hooks/useItemForm').ItemForm,
 *   language: string | null,
 *   errorMessage?: string,
 * }} props
 */
export function ChoiceFields({ form, language, errorMessage }) {
  const { draft, content, changeDraft } = form;
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const invalidIndexes = errorMessage
    ? listInvalidChoiceIndexes(content.choices, content.contentFormat)
    : [];

  function selectCorrectChoice(correctIndex) {
    haptics.playSelection();
    changeDraft({ correctIndex });
  }

  return (
    <FieldFrame
      label={t('itemEditor.choices.label')}
      hint={t('itemEditor.choices.hint')}
      errorMessage={errorMessage}
    >
      <View style={styles.rows}>
        {draft.choices.map((_, choiceIndex) => {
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
              <ContentField
                form={form}
                fieldKey={choiceIndex}
                label={t('itemEditor.choices.choice', { number: choiceIndex + 1 })}
                isLabelHidden
                isInvalid={invalidIndexes.includes(choiceIndex)}
                language={language}
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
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
  rows: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tiny },
  radioButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.tiny,
    marginStart: -SPACING.small,
  },
  field: { flex: 1 },
});
