import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AlternativeActions } from './AlternativeActions';
import { canTranscribeLanguage } from '../../../../platform/api/speechLanguages';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { TextField } from '../../../../shared/components/forms/TextField';
import { useIsShortWindow } from '../../../../shared/hooks/useIsShortWindow';
import { useMicrophonePermission } from '../../../../shared/hooks/useMicrophonePermission';

/** About what three minutes of speech hold. */
const MAX_ANSWER_LENGTH = 4000;

/** @param {import('./OralStep').OralViewProps} props */
export function TypingControls({ step: { item }, store, actions, oralMode }) {
  const { t } = useTranslation();
  const { draft, setDraft, sendDraft } = useStore(store);
  const isTranscribable = canTranscribeLanguage(item.language);
  const canSpeak = useMicrophonePermission() !== 'denied' && isTranscribable;
  const inputHeight = useIsShortWindow() ? 72 : 120;
  const alternative = canSpeak
    ? { label: t('oral.typing.speakInstead'), onPress: () => oralMode.setIsTyping(false) }
    : { label: t('oral.skip'), onPress: () => actions.skipOralItems('declined') };

  return (
    <>
      <TextField
        label={t('study.typed.label')}
        placeholder={t(
          isTranscribable ? 'oral.typing.placeholder' : 'oral.typing.unsupportedLanguage',
        )}
        isLabelHidden
        language={item.language}
        value={draft}
        maxLength={MAX_ANSWER_LENGTH}
        multiline
        autoFocus
        onChangeText={setDraft}
        inputStyle={{ height: inputHeight }}
      />
      <AppButton
        label={t('study.typed.check')}
        disabled={draft.trim() === ''}
        onPress={sendDraft}
      />
      <AlternativeActions actions={actions} buttons={[alternative]} />
    </>
  );
}
