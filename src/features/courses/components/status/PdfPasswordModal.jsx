import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { PdfPasswordField } from '../../../../shared/components/forms/PdfPasswordField';
import { ModalSheet } from '../../../../shared/components/overlays/ModalSheet';

/**
 * A form for `showModal`, which resolves to the password.
 *
 * @param {{ onClose: (password?: string) => void }} props
 */
export function PdfPasswordModal({ onClose }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submitPassword = () => onClose(password);
  return (
    <ModalSheet title={t('courseList.password.title')} onClose={onClose}>
      <PdfPasswordField
        autoFocus
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <AppButton
        label={t('courseList.password.submit')}
        disabled={password === ''}
        onPress={submitPassword}
      />
    </ModalSheet>
  );
}
