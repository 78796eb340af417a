import { useTranslation } from 'react-i18next';

import { writeBackup } from '../../../core/backup/writeBackup';
import { useProgressModal } from '../../../shared/hooks/useProgressModal';
import { useRuntime } from '../../../shared/hooks/useRuntime';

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
