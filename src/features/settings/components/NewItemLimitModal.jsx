import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNewItemLimit } from '../../../core/settings/parseNewItemLimit';
import { NEW_ITEMS_PER_DAY_RANGE } from '../../../core/settings/settingsLimits';
import { formatDecimal } from '../../../platform/i18n/formatters';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { TextField } from '../../../shared/components/forms/TextField';
import { ModalSheet } from '../../../shared/components/overlays/ModalSheet';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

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
