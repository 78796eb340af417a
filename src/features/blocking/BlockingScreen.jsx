import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BlockingOptionList } from './components/BlockingOptionList';
import { BlockingStatusCard } from './components/BlockingStatusCard';
import { NotificationsOffNotice } from './components/NotificationsOffNotice';
import { SetupButtons } from './components/SetupButtons';
import { PeriodList } from './hours/PeriodList';
import { STATUS_ICONS } from './statusIcons';
import { StrictModeRow } from './strictMode/StrictModeRow';
import { useIsStrictModeOn } from './strictMode/useIsStrictModeOn';
import { FocusLockRow } from '../../shared/components/blocking/FocusLockRow';
import { BlockedAppsIllustration } from '../../shared/components/illustrations/BlockedAppsIllustration';
import { IconCaption } from '../../shared/components/labels/IconCaption';
import { SectionHeading } from '../../shared/components/labels/SectionHeading';
import { ListGroup } from '../../shared/components/layout/ListGroup';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { useSelectionEditor } from '../../shared/hooks/useSelectionEditor';

const CONFIGURED_STATUSES = ['off', 'blocked', 'unlocked'];

function BlockingRules({ state, onChooseApps }) {
  const { t } = useTranslation();
  const { notificationPermission, selectionCounts, status } = state;
  const isEnabled = status !== 'off';
  const canNotify = notificationPermission === 'granted';
  return (
    <>
      <BlockingStatusCard state={state} />
      <BlockingOptionList
        isEnabled={isEnabled}
        selectionCounts={selectionCounts}
        onChooseApps={onChooseApps}
      />
      {isEnabled && !canNotify && <NotificationsOffNotice permission={notificationPermission} />}
      <SectionHeading title={t('blocking.hours.heading')} />
      <PeriodList />
      <ListGroup>
        <FocusLockRow subtitle={t('blocking.focusLock.subtitle')} />
        <StrictModeRow />
      </ListGroup>
      {isEnabled && canNotify && (
        <IconCaption icon="information-circle" text={t('blocking.shieldHint')} />
      )}
    </>
  );
}

function SetupStep({ status }) {
  const { t } = useTranslation();
  // Strict mode also refuses a restore and a deletion, so it stays reachable without access.
  const isStrict = useIsStrictModeOn();
  return (
    <>
      <EmptyListMessage
        {...(STATUS_ICONS[status] ?? { Illustration: BlockedAppsIllustration })}
        title={t(`blocking.status.${status}.title`)}
        message={t(`blocking.status.${status}.message`)}
      />
      {isStrict && (
        <ListGroup>
          <StrictModeRow />
        </ListGroup>
      )}
    </>
  );
}

/** The Blocking tab: the next setup step, or once apps are chosen the status and the rules. */
export function BlockingScreen() {
  const { t } = useTranslation();
  const state = useStore(useRuntime().blocking.store);
  const { editSelection, pickerSheet } = useSelectionEditor();
  const isConfigured = CONFIGURED_STATUSES.includes(state.status);

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('common.tabs.Blocking')} />}
      footer={!isConfigured && <SetupButtons status={state.status} onChooseApps={editSelection} />}
    >
      {isConfigured ? (
        <BlockingRules state={state} onChooseApps={editSelection} />
      ) : (
        <SetupStep status={state.status} />
      )}
      {pickerSheet}
    </ScreenLayout>
  );
}
