import { useSelectionEditor } from '../../../shared/blocking/useSelectionEditor';
import { EarnMinutesButton } from './EarnMinutesButton';
import { GateLayout } from './GateLayout';
import { SetupButtons } from './SetupButtons';
import { StatusMessage } from './StatusMessage';

/**
 * The gate while nothing is blocked. It offers no unlock, so no minute is spent for nothing.
 *
 * @param {{
 *   status: Parameters<typeof SetupButtons>[0]['status'],
 *   studyStatus: import('../loadGateSummary').GateSummary['studyStatus'],
 * }} props
 */
export function SetupGate({ status, studyStatus }) {
  const { editSelection, pickerSheet } = useSelectionEditor();
  const footer = (
    <>
      <SetupButtons status={status} onChooseApps={editSelection} />
      <EarnMinutesButton
        studyStatus={studyStatus}
        variant={status === 'denied' ? 'text' : 'tonal'}
      />
    </>
  );
  return (
    <GateLayout footer={footer}>
      <StatusMessage status={status} isFullScreen />
      {pickerSheet}
    </GateLayout>
  );
}
