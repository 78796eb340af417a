import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSelectionEditor } from '../../shared/blocking/useSelectionEditor';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { ScreenLayout } from '../../shared/components/ScreenLayout';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { BlockingOptionList } from './components/BlockingOptionList';
import { BlockingStatusCard } from './components/BlockingStatusCard';
import { SetupButtons } from './components/SetupButtons';
import { SetupMessage } from './components/SetupMessage';
import { ShieldHint } from './components/ShieldHint';

const CONFIGURED_STATUSES = ['off', 'blocked', 'unlocked'];

/** The Blocking tab: the next setup step, or once apps are chosen the status and the options. */
export function BlockingScreen() {
  const { t } = useTranslation();
  const blockingState = useStore(useRuntime().blocking.store);
  const { status, selectionCounts, unlock, notificationPermission } = blockingState;
  const { editSelection, pickerSheet } = useSelectionEditor();
  const isConfigured = CONFIGURED_STATUSES.includes(status);

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('common.tabs.Blocking')} />}
      footer={!isConfigured && <SetupButtons status={status} onChooseApps={editSelection} />}
    >
      {isConfigured ? (
        <>
          <BlockingStatusCard status={status} unlock={unlock} />
          <BlockingOptionList
            isEnabled={status !== 'off'}
            selectionCounts={selectionCounts}
            onChooseApps={editSelection}
          />
          {status !== 'off' && <ShieldHint notificationPermission={notificationPermission} />}
        </>
      ) : (
        <SetupMessage status={status} />
      )}
      {pickerSheet}
    </ScreenLayout>
  );
}
