import { useTranslation } from 'react-i18next';

import { DeclineButton } from './DeclineButton';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { StatusMessage } from '../../components/StatusMessage';
import { useTapGuard } from '../../components/TapGuard';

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

/** @param {import('./OralStep').OralViewProps} props */
export function PermissionControls({ actions }) {
  const { t } = useTranslation();
  const { microphone } = useRuntime();
  const guardTap = useTapGuard();

  return (
    <>
      <AppButton
        icon="mic"
        label={t('oral.permission.request')}
        onPress={guardTap(microphone.requestPermission)}
      />
      <DeclineButton actions={actions} />
    </>
  );
}
