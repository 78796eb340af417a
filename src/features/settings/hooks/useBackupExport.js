import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../shared/hooks/useRuntime';
import { writeBackup } from '../backup/writeBackup';
import { useProgressModal } from './useProgressModal';

/** @returns {() => Promise<void>} Writes a backup and opens the share sheet on it. */
export function useBackupExport() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWithProgress = useProgressModal();

  return async function exportBackup() {
    const document = await runWithProgress(
      { icon: 'archive', title: t('settings.backup.progressTitle') },
      (onProgress) => writeBackup(runtime, { now: Date.now(), onProgress }),
    );
    if (document) {
      await runtime.documents.shareDocument(document);
    }
  };
}
