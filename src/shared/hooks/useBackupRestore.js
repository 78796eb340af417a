import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';
import { useProgressModal } from './useProgressModal';
import { useRuntime } from './useRuntime';
import { loadCollectionSummary } from '../../core/backup/collectionRepository';
import { InvalidBackupError } from '../../core/backup/InvalidBackupError';
import { verifyBackup } from '../../core/backup/readBackup';
import { restoreBackup } from '../../core/backup/restoreBackup';
import { assertStrictModeOff } from '../../core/blocking/strictMode';
import { InvalidBackupModal } from '../components/backup/InvalidBackupModal';
import { RestorePreviewModal } from '../components/backup/RestorePreviewModal';
import { ConfirmationModal } from '../components/overlays/ConfirmationModal';

/** A backup has no registered type, so a narrower filter could hide it in the picker. */
const PICKER_MIME_TYPES = ['*/*'];

/**
 * @returns {() => Promise<boolean>} Picks a file, verifies it, previews it and restores it, then
 *   leads to the choice of apps. Resolves to whether a backup was restored.
 */
export function useBackupRestore() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const runWithProgress = useProgressModal();

  async function confirmRestore(document) {
    const header = await runWithProgress(
      { icon: 'document-text', title: t('settings.restore.verifyingTitle') },
      (onProgress) => verifyBackup(runtime, document, { onProgress }),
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
        return true;
      },
    );
  }

  async function reportSuccess() {
    const { status } = runtime.blocking.store.getState();
    runtime.haptics.playSuccess();
    if (status === 'unsupported') {
      showSnackbar({ message: t('settings.restore.success') });
      return;
    }
    // Onboarding's next step is the choice of apps.
    if (!runtime.settingsStore.getState().hasCompletedOnboarding) {
      showSnackbar({ message: t('settings.restore.onboardingSuccess') });
      return;
    }
    const selectionState = ['blocked', 'off'].includes(status) ? 'kept' : 'missing';
    const shouldOpenBlocking = await showModal(ConfirmationModal, {
      icon: 'checkmark-done',
      title: t('settings.restore.successTitle'),
      message: t(`settings.restore.apps.${selectionState}.message`),
      confirmLabel: t(`settings.restore.apps.${selectionState}.action`),
      cancelLabel: t('common.close'),
    });
    if (shouldOpenBlocking) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Blocking' }));
    }
  }

  async function processDocument(document) {
    try {
      return Boolean((await confirmRestore(document)) && (await restoreDocument(document)));
    } finally {
      await runtime.documents.deleteDocument(document.uri);
    }
  }

  return async function pickAndRestoreBackup() {
    assertStrictModeOff(runtime.settingsStore.getState(), Date.now(), 'restoreBackup');
    const document = await runtime.documents.pickDocument(PICKER_MIME_TYPES);
    if (!document) {
      return false;
    }
    try {
      if (await processDocument(document)) {
        await reportSuccess();
        return true;
      }
      showSnackbar({ tone: 'neutral', message: t('settings.restore.unchanged') });
      return false;
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) {
        throw error;
      }
      const modalProps = { code: error.code, fileName: document.name };
      const shouldPickAgain = await showModal(InvalidBackupModal, modalProps);
      return shouldPickAgain ? pickAndRestoreBackup() : false;
    }
  };
}
