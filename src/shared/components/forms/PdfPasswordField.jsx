import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import { SOURCE_LIMITS } from '../../../core/generation/sourceLimits';

/** @param {Partial<Parameters<typeof TextField>[0]>} fieldProps */
export function PdfPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('import.password.label')}
      hint={t('import.password.hint')}
      icon="key-outline"
      secureTextEntry
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={SOURCE_LIMITS.maxPasswordLength}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
