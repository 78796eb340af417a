import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';
import { useProgressModal } from './useProgressModal';
import { useRuntime } from './useRuntime';
import { loadCollectionSummary } from '../../core/backup/collectionRepository';
import { InvalidBackupError } from '../../core/backup/InvalidBackupError';
import { readBackup } from '../../core/backup/readBackup';
import { restoreBackup } from '../../core/backup/restoreBackup';
import { InvalidBackupModal } from '../components/backup/InvalidBackupModal';
import { RestorePreviewModal } from '../components/backup/RestorePreviewModal';

/** JSON Lines has no registered type, so a narrower filter could hide the backup in the picker. */
const PICKER_MIME_TYPES = ['*/*'];

/** @returns {() => Promise<void>} Picks a file, verifies it, previews it and restores it. */
export function useBackupRestore() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const runWithProgress = useProgressModal();

  async function confirmRestore(document) {
    const header = await runWithProgress(
      { icon: 'document-text', title: t('settings.restore.verifyingTitle') },
      (onProgress) => readBackup(runtime, document, { onProgress }),
    );
    if (!header) {
      return false;
    }
    const currentSummary = await runtime.database.runRead(loadCollectionSummary);
    return showModal(RestorePreviewModal, { header, currentSummary });
  }

  function restoreDocument(document) {
    return runWithProgress(
      { icon: 'arrow-undo', title: t('settings.restore.progressTitle') },
      async (onProgress) => {
        await restoreBackup(runtime, document, { onProgress });
        runtime.haptics.playSuccess();
        showSnackbar({ message: t('settings.restore.success') });
      },
    );
  }

  /** Resolves to whether the student asked to choose another file. */
  async function processDocument(document) {
    try {
      if (await confirmRestore(document)) {
        await restoreDocument(document);
      }
      return false;
    } catch (error) {
      if (error instanceof InvalidBackupError) {
        return showModal(InvalidBackupModal, { code: error.code, fileName: document.name });
      }
      throw error;
    } finally {
      await runtime.documents.deleteDocument(document.uri);
    }
  }

  return async function pickAndRestoreBackup() {
    const document = await runtime.documents.pickDocument(PICKER_MIME_TYPES);
    const shouldPickAgain = document && (await processDocument(document));
    if (shouldPickAgain) {
      await pickAndRestoreBackup();
    }
  };
}
