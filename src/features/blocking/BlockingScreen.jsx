import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BlockingOptionList } from './components/BlockingOptionList';
import { BlockingStatusCard } from './components/BlockingStatusCard';
import { NotificationsOffNotice } from './components/NotificationsOffNotice';
import { SetupButtons } from './components/SetupButtons';
import { StatusMessage } from './components/StatusMessage';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { Callout } from '../../shared/components/states/Callout';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { useSelectionEditor } from '../../shared/hooks/useSelectionEditor';

const CONFIGURED_STATUSES = ['off', 'blocked', 'unlocked'];

/** The Blocking tab: the next setup step, or once apps are chosen the status and the options. */
export function BlockingScreen() {
  const { t } = useTranslation();
  const blockingState = useStore(useRuntime().blocking.store);
  const { status, selectionCounts, unlock, notificationPermission } = blockingState;
  const { editSelection, pickerSheet } = useSelectionEditor();
  const isConfigured = CONFIGURED_STATUSES.includes(status);
  const isEnabled = status !== 'off';
  const canNotify = notificationPermission === 'granted';

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('common.tabs.Blocking')} />}
      footer={!isConfigured && <SetupButtons status={status} onChooseApps={editSelection} />}
    >
      {isConfigured ? (
        <>
          {isEnabled && !canNotify && (
            <NotificationsOffNotice permission={notificationPermission} />
          )}
          <BlockingStatusCard status={status} unlock={unlock} />
          <BlockingOptionList
            isEnabled={isEnabled}
            selectionCounts={selectionCounts}
            onChooseApps={editSelection}
          />
          {isEnabled && canNotify && (
            <Callout
              icon="information-circle"
              title={t('blocking.hint.title')}
              message={t('blocking.hint.message')}
            />
          )}
        </>
      ) : (
        <StatusMessage status={status} isFullScreen />
      )}
      {pickerSheet}
    </ScreenLayout>
  );
}
