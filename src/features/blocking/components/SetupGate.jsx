import { EarnMinutesButton } from './EarnMinutesButton';
import { GateLayout } from './GateLayout';
import { SetupButtons } from './SetupButtons';
import { StatusMessage } from './StatusMessage';

/**
 * The gate while nothing is blocked. It offers no unlock, so no minute is spent for nothing.
 *
 * @param {{
 *   status: Parameters<typeof SetupButtons>[0]['status'],
 *   studyStatus: import('../../../core/blocking/loadGateSummary').GateSummary['studyStatus'],
 *   onChooseApps: () => void,
 * }} props
 */
export function SetupGate({ status, studyStatus, onChooseApps }) {
  const footer = (
    <>
      <SetupButtons status={status} onChooseApps={onChooseApps} />
      {status !== 'notDetermined' && (
        <EarnMinutesButton
          studyStatus={studyStatus}
          variant={status === 'denied' ? 'text' : 'tonal'}
        />
      )}
    </>
  );
  return (
    <GateLayout footer={footer}>
      <StatusMessage status={status} isFullScreen />
    </GateLayout>
  );
}
