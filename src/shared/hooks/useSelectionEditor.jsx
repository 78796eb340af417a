import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useOverlays } from './useOverlays';
import { useRuntime } from './useRuntime';
import { exceedsSelectionLimit, MAX_SELECTION_COUNT } from '../../core/blocking/blockingSetup';
import { hasEnabledSelection, resolveSelectionChange } from '../../core/blocking/selectionChange';
import { assertStrictModeOff } from '../../core/blocking/strictMode';
import { ConfirmationModal } from '../components/overlays/ConfirmationModal';
import { DelayedConfirmationModal } from '../components/overlays/DelayedConfirmationModal';

function resolveEdit(runtime, editedToken) {
  const blockingState = runtime.blocking.store.getState();
  const { hasCompletedOnboarding } = runtime.settingsStore.getState();
  return hasCompletedOnboarding && hasEnabledSelection(blockingState)
    ? resolveSelectionChange(runtime, blockingState.selectionToken, editedToken)
    : { selectionToken: editedToken, isLoosening: false };
}

/**
 * Edits the selection in Apple's picker. After onboarding, removing an app while blocking is on
 * takes the same confirmation as turning blocking off.
 *
 * @returns {{ editSelection: () => void, pickerSheet: import('react').ReactNode }} Render
 *   `pickerSheet` anywhere in the screen.
 */
export function useSelectionEditor() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { blocking, screenTime } = runtime;
  const { showModal, showSnackbar } = useOverlays();
  // Apple's picker can crash without reporting a dismissal. A new key presents it again.
  const [openedAt, setOpenedAt] = useState(null);

  function openPicker(selectionToken) {
    screenTime.setDraftSelection(selectionToken);
    setOpenedAt(Date.now());
  }

  function editSelection() {
    openPicker(blocking.store.getState().selectionToken);
  }

  async function showSelectionLimit(selectionToken) {
    const shouldEdit = await showModal(ConfirmationModal, {
      icon: 'apps',
      title: t('blocking.selectionLimit.title'),
      message: t('blocking.selectionLimit.message', { count: MAX_SELECTION_COUNT }),
      confirmLabel: t('blocking.editSelection'),
    });
    if (shouldEdit) {
      openPicker(selectionToken);
    }
  }

  function confirmRemoval() {
    assertStrictModeOff(runtime.settingsStore.getState(), Date.now(), 'Reducing the selection');
    return showModal(DelayedConfirmationModal, {
      title: t('blocking.confirmation.removeTitle'),
      message: t('blocking.confirmation.removeMessage'),
      confirmLabel: t('blocking.confirmation.remove'),
    });
  }

  const [submitSelection] = useAsyncAction(async (editedToken) => {
    setOpenedAt(null);
    if (exceedsSelectionLimit(runtime, editedToken)) {
      await showSelectionLimit(editedToken);
      return;
    }
    const { selectionToken, isLoosening } = resolveEdit(runtime, editedToken);
    if (isLoosening && !(await confirmRemoval())) {
      return;
    }
    await blocking.saveSelection(selectionToken);
    if (selectionToken !== editedToken) {
      showSnackbar({ message: t('blocking.categoryAdded') });
    }
  });

  const pickerSheet = openedAt !== null && (
    <screenTime.SelectionPickerSheet
      key={openedAt}
      headerText={t('blocking.pickerHeader')}
      onClose={submitSelection}
    />
  );
  return { editSelection, pickerSheet };
}
