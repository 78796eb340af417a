import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CollectionSummaryTable } from './CollectionSummaryTable';
import { formatClockTime, formatLocalDate } from '../../../platform/i18n/formatters';
import { getLocalDate } from '../../../platform/time/localDate';
import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmationModal } from '../overlays/ConfirmationModal';
import { Callout } from '../states/Callout';

const DATE_OPTIONS = { year: 'numeric', month: 'long', day: 'numeric' };

/**
 * Compares a backup with the data that it would replace. Resolves to true if it is confirmed.
 *
 * @param {{
 *   header: import('../../../core/backup/backupFormat').BackupHeader,
 *   currentSummary: import('../../../core/backup/collectionRepository').CollectionSummary,
 *   onClose: (isConfirmed: boolean) => void,
 * }} props
 */
export function RestorePreviewModal({ header, currentSummary, onClose }) {
  const { t } = useTranslation();
  const { blocking, pomodoro } = useRuntime();
  const hasUnlock = useStore(blocking.store, (state) => state.unlock !== null);
  const hasPomodoroRun = useStore(
    pomodoro.store,
    ({ currentRun }) => currentRun !== null && currentRun.phase !== 'done',
  );
  const hasData = Object.values(currentSummary).some((value) => value > 0);
  const creationTime = {
    date: formatLocalDate(getLocalDate(header.createdAt), DATE_OPTIONS),
    time: formatClockTime(header.createdAt),
  };

  return (
    <ConfirmationModal
      icon="arrow-undo"
      title={t('settings.restore.title')}
      message={t(`settings.restore.${hasData ? 'replaceMessage' : 'message'}`, creationTime)}
      confirmLabel={t(`settings.restore.${hasData ? 'replaceConfirm' : 'confirm'}`)}
      isDestructive={hasData}
      onClose={onClose}
    >
      <CollectionSummaryTable
        columns={[
          {
            title: t('settings.summary.phone'),
            color: 'onSurfaceVariant',
            summary: currentSummary,
          },
          { title: t('settings.summary.backup'), color: 'primary', summary: header.summary },
        ]}
      />
      {hasUnlock && (
        <Callout tone="warning" icon="lock-closed" title={t('settings.restore.unlockWarning')} />
      )}
      {hasPomodoroRun && (
        <Callout tone="warning" icon="timer" title={t('settings.restore.timerWarning')} />
      )}
    </ConfirmationModal>
  );
}
