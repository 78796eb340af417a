import { useTranslation } from 'react-i18next';

import { ConfirmationModal } from '../overlays/ConfirmationModal';
import { Callout } from '../states/Callout';

/**
 * Says why a file was refused. Resolves to true if the student asks to choose another.
 *
 * @param {{
 *   code: import('../../../core/backup/InvalidBackupError').InvalidBackupError['code'],
 *   fileName: string,
 *   onClose: (shouldPickAgain: boolean) => void,
 * }} props
 */
export function InvalidBackupModal({ code, fileName, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmationModal
      icon="document-text"
      title={t(`settings.restore.errors.${code}.title`)}
      message={t(`settings.restore.errors.${code}.message`)}
      confirmLabel={t('settings.restore.chooseAnother')}
      cancelLabel={t('common.close')}
      onClose={onClose}
    >
      <Callout
        tone="warning"
        icon="alert-circle"
        title={fileName}
        message={t('settings.restore.unchanged')}
      />
    </ConfirmationModal>
  );
}
