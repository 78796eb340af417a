import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from './EmptyListMessage';
import { isStorageFullError, NewerFormatError } from '../../../platform/errors';
import { AppButton } from '../buttons/AppButton';
import { ScreenLayout } from '../layout/ScreenLayout';

function describeError(t, error) {
  if (error instanceof NewerFormatError) {
    return {
      icon: 'cloud-download',
      title: t('settings.restore.errors.newer.title'),
      message: t('common.errors.newerData'),
    };
  }
  return {
    icon: 'alert-circle',
    tone: 'error',
    title: t('common.errors.fatalTitle'),
    message: t(
      isStorageFullError(error) ? 'common.errors.storageFull' : 'common.errors.fatalMessage',
    ),
  };
}

/** @param {{ error: unknown, onRetry: () => void }} props */
export function FatalErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={<AppButton label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}
    >
      <EmptyListMessage {...describeError(t, error)} />
    </ScreenLayout>
  );
}
