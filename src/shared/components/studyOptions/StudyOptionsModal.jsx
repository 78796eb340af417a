import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLanguageName } from '../../../core/content/language/getLanguageName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { ToggleSwitch } from '../forms/ToggleSwitch';
import { Icon } from '../labels/Icon';
import { SectionHeading } from '../labels/SectionHeading';
import { StyledText } from '../labels/StyledText';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { ModalSheet } from '../overlays/ModalSheet';

const ANSWER_MODE_ICONS = { flip: 'sync', choose: 'list', type: 'text' };
const LANGUAGE_OPTION_NAMES = ['frontLanguage', 'backLanguage'];

function AnswerModeList({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('study.options.modeHeading')}>
      <ListGroup>
        {Object.entries(ANSWER_MODE_ICONS).map(([answerMode, icon]) => (
          <ListRow
            key={answerMode}
            role="radio"
            aria-checked={answerMode === value}
            icon={icon}
            title={t(`study.options.mode.${answerMode}.title`)}
            subtitle={t(`study.options.mode.${answerMode}.detail`)}
            accessory={
              answerMode === value ? (
                <Icon name="checkmark-circle" size={24} color="primary" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="inputOutline" />
              )
            }
            onPress={() => onChange({ answerMode })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

/**
 * Saves each change at once. It resolves to the name of a language option that is to be picked.
 *
 * @param {{
 *   initialOptions: Awaited<ReturnType<typeof import('../../../core/study/options/studyOptions').loadStudyOptions>>,
 *   onChange: (changes: Partial<import('../../../core/study/options/studyOptions').StudyOptions>) => Promise<void>,
 *   onClose: (optionName?: 'frontLanguage' | 'backLanguage') => void,
 * }} props
 */
export function StudyOptionsModal({ initialOptions, onChange, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const [options, setOptions] = useState(initialOptions);

  const [changeOptions] = useAsyncAction(async (changes) => {
    haptics.playSelection();
    setOptions({ ...options, ...changes });
    await onChange(changes).catch((error) => {
      setOptions(options);
      throw error;
    });
  });

  return (
    <ModalSheet title={t('study.options.title')} onClose={onClose}>
      <SectionHeading title={t('study.options.modeHeading')} />
      <AnswerModeList value={options.answerMode} onChange={changeOptions} />
      <StyledText variant="caption" color="onSurfaceVariant">
        {t('study.options.modeFootnote')}
      </StyledText>
      {options.canReverse && (
        <ListGroup>
          <ListRow
            icon="swap-horizontal"
            title={t('study.options.bothDirections')}
            subtitle={t('study.options.bothDirectionsDetail')}
            accessory={
              <ToggleSwitch
                label={t('study.options.bothDirections')}
                value={options.hasBothDirections}
                onValueChange={(hasBothDirections) => changeOptions({ hasBothDirections })}
              />
            }
          />
        </ListGroup>
      )}
      <SectionHeading title={t('study.options.speechHeading')} />
      <ListGroup>
        {LANGUAGE_OPTION_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`study.options.${name}`)}
            subtitle={
              options[name] ? getLanguageName(options[name]) : t('import.language.automatic')
            }
            onPress={() => onClose(name)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
