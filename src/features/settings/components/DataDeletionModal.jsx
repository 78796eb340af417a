import { useTranslation } from 'react-i18next';

import { CollectionSummaryTable } from '../../../shared/components/backup/CollectionSummaryTable';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';

/**
 * @param {{
 *   summary: import('../../../core/backup/collectionRepository').CollectionSummary,
 *   onClose: (isConfirmed: boolean) => void,
 * }} props
 */
export function DataDeletionModal({ summary, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmationModal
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
    </ConfirmationModal>
  );
}
