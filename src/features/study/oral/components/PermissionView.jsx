import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { StatusMessage } from '../../components/StatusMessage';

/** Gives the reason for the microphone before the system asks for it. */
export function PermissionRationale() {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="chatbubbles"
      title={t('oral.permission.title')}
      message={t('oral.permission.message')}
    />
  );
}

/** App Review requires that a screen before a permission dialog only leads to that dialog. */
export function PermissionControls() {
  const { t } = useTranslation();
  const [requestPermission] = useAsyncAction(useRuntime().microphone.requestPermission);
  return <AppButton label={t('common.continue')} onPress={requestPermission} />;
}
