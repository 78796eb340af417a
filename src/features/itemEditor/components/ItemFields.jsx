import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceFields } from './ChoiceFields';
import { ContentField } from './ContentField';
import {
  DIFFICULTY_LEVELS,
  getMaxFieldLength,
  ITEM_TYPES,
} from '../../../core/courses/itemValidation';
import { ITEM_TYPE_ICONS } from '../../../shared/components/course/itemTypeIcons';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';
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
    return (
      errorKeys[fieldName] && t(errorKeys[fieldName], { max: getMaxFieldLength(draft, fieldName) })
    );
  }

  function createLayoutHandler(fieldName) {
    return (event) => onFieldLayout(fieldName, event.nativeEvent.layout.y);
  }

  function getFieldProps(fieldName) {
    return { form, fieldKey: fieldName, language, errorMessage: getErrorMessage(fieldName) };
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
      <ContentField label={t(`itemEditor.prompt.${draft.type}`)} {...getFieldProps('prompt')} />
      <View onLayout={createLayoutHandler('answer')}>
        {draft.type === 'quiz' ? (
          <ChoiceFields
            form={form}
            language={language}
            errorMessage={getErrorMessage('choices') ?? getErrorMessage('correctIndex')}
          />
        ) : (
          <ContentField
            label={t(`itemEditor.answer.${draft.type}`)}
            hint={draft.type === 'oral' ? t('itemEditor.answer.oralHint') : undefined}
            inputStyle={ANSWER_INPUT_STYLE}
            {...getFieldProps('answer')}
          />
        )}
      </View>
      <View onLayout={createLayoutHandler('explanation')}>
        <ContentField
          label={t('itemEditor.explanation')}
          hint={t('itemEditor.optional')}
          {...getFieldProps('explanation')}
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
