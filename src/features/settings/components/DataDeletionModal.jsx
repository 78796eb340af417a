import { useTranslation } from 'react-i18next';

import { CollectionSummaryTable } from '../../../shared/components/backup/CollectionSummaryTable';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { DelayedConfirmationModal } from '../../../shared/components/overlays/DelayedConfirmationModal';

/**
 * Deleting also unblocks the apps, so while blocking is on it takes the same wait as turning it off.
 *
 * @param {{
 *   summary: import('../../../core/backup/collectionRepository').CollectionSummary,
 *   isBlockingEnabled: boolean,
 *   onClose: (isConfirmed: boolean) => void,
 * }} props
 */
export function DataDeletionModal({ summary, isBlockingEnabled, onClose }) {
  const { t } = useTranslation();
  const Modal = isBlockingEnabled ? DelayedConfirmationModal : ConfirmationModal;
  return (
    <Modal
      icon="trash"
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t('settings.deletion.confirm')}
      isDestructive
      onClose={onClose}
    >
      <CollectionSummaryTable
        columns={[{ title: t('settings.summary.phone'), color: 'error', summary }]}
      />
    </Modal>
  );
}
