import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../../shared/components/AppButton';
import { IconSquare } from '../../../../shared/components/IconSquare';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { useTapGuard } from '../../components/TapGuard';
import { DeclineButton } from './DeclineButton';
import { OralMessage } from './OralMessage';

/** Gives the reason for the microphone before the system asks for it. */
export function PermissionRationale() {
  const { t } = useTranslation();
  return (
    <OralMessage title={t('oral.permission.title')} message={t('oral.permission.message')}>
      <IconSquare icon="mic" size={64} isRound />
    </OralMessage>
  );
}

/** @param {import('./OralStep').OralViewProps} props */
export function PermissionControls({ actions }) {
  const { t } = useTranslation();
  const { microphone } = useRuntime();
  const guardTap = useTapGuard();

  async function requestMicrophone() {
    if ((await microphone.requestPermission()) === 'denied') {
      await actions.skipOralItems('denied');
    }
  }

  return (
    <>
      <AppButton
        icon="mic"
        label={t('oral.permission.request')}
        onPress={guardTap(requestMicrophone)}
      />
      <DeclineButton actions={actions} />
    </>
  );
}
