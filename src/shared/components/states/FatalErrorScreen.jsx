import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from './EmptyListMessage';
import { isStorageFullError, NewerFormatError } from '../../../platform/errors';
import { AppButton } from '../buttons/AppButton';
import { ScreenLayout } from '../layout/ScreenLayout';

function getMessageKey(error) {
  if (error instanceof NewerFormatError) {
    return 'common.errors.newerData';
  }
  return isStorageFullError(error) ? 'common.errors.storageFull' : 'common.errors.fatalMessage';
}

/** @param {{ error: unknown, onRetry: () => void }} props */
export function FatalErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={<AppButton label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}
    >
      <EmptyListMessage
        icon="alert-circle"
        tone="error"
        title={t('common.errors.fatalTitle')}
        message={t(getMessageKey(error))}
      />
    </ScreenLayout>
  );
}
