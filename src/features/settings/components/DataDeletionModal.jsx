import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionSummaryTable } from '../../../shared/components/backup/CollectionSummaryTable';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';

/** The button opens near the row that was pressed, where a double tap would otherwise confirm. */
const CONFIRM_DELAY_MS = 1000;

/**
 * @param {{
 *   summary: import('../../../core/backup/collectionRepository').CollectionSummary,
 *   onClose: (isConfirmed: boolean) => void,
 * }} props
 */
export function DataDeletionModal({ summary, onClose }) {
  const { t } = useTranslation();
  const [isConfirmDisabled, setIsConfirmDisabled] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsConfirmDisabled(false), CONFIRM_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <ConfirmationModal
      icon="trash"
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t('settings.deletion.confirm')}
      isDestructive
      isConfirmDisabled={isConfirmDisabled}
      onClose={onClose}
    >
      <CollectionSummaryTable
        columns={[{ title: t('settings.summary.phone'), color: 'error', summary }]}
      />
    </ConfirmationModal>
  );
}
