import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceFields } from './ChoiceFields';
import {
  DIFFICULTY_LEVELS,
  ITEM_TYPES,
  MAX_FIELD_LENGTHS,
} from '../../../core/courses/itemValidation';
import { ITEM_TYPE_ICONS } from '../../../shared/components/course/itemTypeIcons';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';
import { TextField } from '../../../shared/components/forms/TextField';
import { useSettings } from '../../../shared/hooks/useSettings';

const ANSWER_INPUT_STYLE = { minHeight: 92 };

/**
 * @param {{
 *   form: import('../hooks/useItemForm').ItemForm,
 *   language: string | null,
 *   canChangeType: boolean,
 *   onFieldLayout: (fieldName: string, offset: number) => void,
 * }} props
 */
export function ItemFields({ form, language, canChangeType, onFieldLayout }) {
  const { t } = useTranslation();
  const { minutesByDifficulty } = useSettings();
  const { draft, errorKeys, changeDraft } = form;

  function getErrorMessage(fieldName) {
    return errorKeys[fieldName] && t(errorKeys[fieldName], { max: MAX_FIELD_LENGTHS[fieldName] });
  }

  function createLayoutHandler(fieldName) {
    return (event) => onFieldLayout(fieldName, event.nativeEvent.layout.y);
  }

  function getTextFieldProps(fieldName) {
    return {
      language,
      multiline: true,
      scrollEnabled: false,
      value: draft[fieldName],
      errorMessage: getErrorMessage(fieldName),
      onChangeText: (text) => changeDraft({ [fieldName]: text }),
    };
  }

  return (
    <>
      {canChangeType && (
        <SegmentedControl
          label={t('itemEditor.type')}
          options={ITEM_TYPES.map((type) => ({
            value: type,
            label: t(`common.itemType.${type}`),
            icon: ITEM_TYPE_ICONS[type].icon,
          }))}
          value={draft.type}
          onChange={(type) => changeDraft({ type })}
        />
      )}
      <TextField label={t(`itemEditor.prompt.${draft.type}`)} {...getTextFieldProps('prompt')} />
      <View onLayout={createLayoutHandler('answer')}>
        {draft.type === 'quiz' ? (
          <ChoiceFields
            form={form}
            language={language}
            errorMessage={getErrorMessage('choices') ?? getErrorMessage('correctIndex')}
          />
        ) : (
          <TextField
            label={t(`itemEditor.answer.${draft.type}`)}
            hint={draft.type === 'oral' ? t('itemEditor.answer.oralHint') : undefined}
            inputStyle={ANSWER_INPUT_STYLE}
            {...getTextFieldProps('answer')}
          />
        )}
      </View>
      <View onLayout={createLayoutHandler('explanation')}>
        <TextField
          label={t('itemEditor.explanation')}
          hint={t('itemEditor.optional')}
          {...getTextFieldProps('explanation')}
        />
      </View>
      <FieldFrame
        label={t('itemEditor.difficulty')}
        hint={t('itemEditor.earns', { count: minutesByDifficulty[draft.difficulty - 1] })}
      >
        <SegmentedControl
          label={t('itemEditor.difficulty')}
          options={DIFFICULTY_LEVELS.map((level) => ({
            value: level,
            label: t(`common.difficulty.${level}`),
          }))}
          value={draft.difficulty}
          onChange={(difficulty) => changeDraft({ difficulty })}
        />
      </FieldFrame>
    </>
  );
}
