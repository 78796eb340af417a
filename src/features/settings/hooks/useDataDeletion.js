import { useTranslation } from 'react-i18next';

import { loadCollectionSummary } from '../../../core/backup/collectionRepository';
import { deleteAllData } from '../../../core/backup/deleteAllData';
import { hasEnabledSelection } from '../../../core/blocking/selectionChange';
import { assertStrictModeOff } from '../../../core/blocking/strictMode';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { DataDeletionModal } from '../components/DataDeletionModal';

/** @returns {() => Promise<void>} Asks for confirmation, then deletes all data. */
export function useDataDeletion() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showModal, showSnackbar } = useOverlays();

  return async function confirmAndDeleteData() {
    assertStrictModeOff(runtime.settingsStore.getState(), Date.now(), 'deleteAllData');
    const summary = await runtime.database.runRead(loadCollectionSummary);
    const isBlockingEnabled = hasEnabledSelection(runtime.blocking.store.getState());
    if (await showModal(DataDeletionModal, { summary, isBlockingEnabled })) {
      await deleteAllData(runtime);
      showSnackbar({ message: t('settings.deletion.success') });
    }
  };
}
