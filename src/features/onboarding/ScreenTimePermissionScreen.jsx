import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PermissionLayout } from './components/PermissionLayout';
import { PermissionReasonList } from './components/PermissionReasonList';
import { formatSelectionCounts } from '../../core/blocking/formatSelectionCounts';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { useSelectionEditor } from '../../shared/hooks/useSelectionEditor';

/** Asks for Screen Time access, then offers the app picker. A refusal shows a notice. */
export function ScreenTimePermissionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocking } = useRuntime();
  const { status, selectionCounts } = useStore(blocking.store);
  const { editSelection, pickerSheet } = useSelectionEditor();
  const [requestAccess, isRequesting] = useAsyncAction(blocking.requestAuthorization);
  const openNextStep = () => navigation.navigate('NotificationPermission');

  const requestProps = { onPress: requestAccess, isLoading: isRequesting };
  const skipProps = { label: t('blocking.notNow'), onPress: openNextStep };
  const continueProps = { label: t('common.continue'), onPress: openNextStep };
  const stepsByStatus = {
    notDetermined: {
      icon: 'shield-checkmark',
      title: t('onboarding.screenTime.title'),
      message: t('onboarding.screenTime.message'),
      precedesDialog: true,
      primaryButton: { label: t('common.continue'), ...requestProps },
    },
    denied: {
      icon: 'alert-circle',
      tone: 'warning',
      title: t('blocking.status.denied.title'),
      message: t('onboarding.screenTime.deniedMessage'),
      primaryButton: continueProps,
      secondaryButton: { label: t('common.tryAgain'), ...requestProps },
    },
    noSelection: {
      icon: 'apps',
      title: t('onboarding.screenTime.selectionTitle'),
      message: t('blocking.status.noSelection.message'),
      primaryButton: { label: t('blocking.chooseApps'), onPress: editSelection },
      secondaryButton: skipProps,
    },
    blocked: {
      icon: 'lock-closed',
      tone: 'success',
      title: t('blocking.status.blocked.title'),
      message: formatSelectionCounts(selectionCounts),
      primaryButton: continueProps,
      secondaryButton: { label: t('blocking.editSelection'), onPress: editSelection },
    },
  };
  const { primaryButton, secondaryButton, ...layoutProps } =
    stepsByStatus[status === 'selectionInvalid' ? 'noSelection' : status] ?? stepsByStatus.blocked;

  const footer = (
    <>
      <AppButton {...primaryButton} />
      {secondaryButton && <AppButton variant="text" {...secondaryButton} />}
      {pickerSheet}
    </>
  );
  return (
    <PermissionLayout {...layoutProps} footer={footer}>
      {status === 'notDetermined' && (
        <PermissionReasonList reasonNames={['selection', 'privacy', 'reversible']} />
      )}
    </PermissionLayout>
  );
}
