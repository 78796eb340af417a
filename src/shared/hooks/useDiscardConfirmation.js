import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';
import { ConfirmationModal } from '../components/overlays/ConfirmationModal';

/**
 * Asks before a screen with unsaved input is closed by any means: its button, the iOS swipe or
 * Android's back button. A later screen that has saved the input sets `skipsDiscardConfirmation` on
 * its navigation action.
 *
 * @param {boolean} hasUnsavedChanges
 * @returns {() => void} Skips the question; call it after saving and before navigating.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showModal } = useOverlays();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      data.action.skipsDiscardConfirmation ||
      (await showModal(ConfirmationModal, {
        icon: 'create-outline',
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
