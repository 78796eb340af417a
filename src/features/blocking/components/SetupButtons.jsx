import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * The next step for a status in which nothing is blocked.
 *
 * @param {{
 *   status: import('../../../core/blocking/loadBlockingState').BlockingStatus,
 *   onChooseApps: () => void,
 * }} props
 */
export function SetupButtons({ status, onChooseApps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocking, linking } = useRuntime();
  const [enableBlocking] = useAsyncAction(() => blocking.setEnabled(true));
  const [openSettings] = useAsyncAction(() => linking.openSystemSettings());
  const [requestAccess, isRequestingAccess] = useAsyncAction(async () => {
    await blocking.requestAuthorization();
    const blockingState = blocking.store.getState();
    if (blockingState.status !== 'denied' && blockingState.selectionToken === null) {
      onChooseApps();
    }
  });

  switch (status) {
    case 'unsupported':
      return (
        <AppButton
          icon="timer"
          label={t('blocking.openTimer')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Pomodoro' })}
        />
      );
    case 'noSelection':
    case 'selectionInvalid':
      return <AppButton icon="apps" label={t('blocking.chooseApps')} onPress={onChooseApps} />;
    case 'off':
      return <AppButton icon="lock-closed" label={t('blocking.turnOn')} onPress={enableBlocking} />;
    default:
      return (
        <>
          <AppButton
            label={t('common.continue')}
            isLoading={isRequestingAccess}
            onPress={requestAccess}
          />
          {status === 'denied' && (
            <AppButton variant="tonal" label={t('common.openSettings')} onPress={openSettings} />
          )}
        </>
      );
  }
}
