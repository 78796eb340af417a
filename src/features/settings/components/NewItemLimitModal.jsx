import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../shared/components/AppButton';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { TextField } from '../../../shared/components/TextField';
import { NEW_ITEMS_PER_DAY_RANGE } from '../../../shared/domain/settingsLimits';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { formatDecimal } from '../../../shared/i18n/formatters';
import { parseNewItemLimit } from '../parseNewItemLimit';

/** @param {{ onClose: () => void }} props */
export function NewItemLimitModal({ onClose }) {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const [text, setText] = useState(() => formatDecimal(settingsStore.getState().newItemsPerDay));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const newItemsPerDay = parseNewItemLimit(text);
  const isInvalid = isSubmitted && newItemsPerDay === null;

  const [saveLimit] = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (newItemsPerDay !== null) {
      await settingsStore.saveState({ newItemsPerDay });
      onClose();
    }
  });

  return (
    <ModalSheet title={t('settings.newItems.title')} onClose={onClose}>
      <TextField
        label={t('settings.newItems.fieldLabel')}
        hint={t('settings.newItems.range', NEW_ITEMS_PER_DAY_RANGE)}
        errorMessage={isInvalid ? t('settings.newItems.error', NEW_ITEMS_PER_DAY_RANGE) : undefined}
        value={text}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={saveLimit}
      />
      <AppButton label={t('common.save')} onPress={saveLimit} />
    </ModalSheet>
  );
}
