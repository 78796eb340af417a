import { useTranslation } from 'react-i18next';

import { EarnMinutesButton } from './EarningButtons';
import { GateLayout } from './GateLayout';
import { GateMessage } from './GateMessage';
import { SetupButtons } from '../components/SetupButtons';
import { STATUS_ICONS } from '../statusIcons';

/**
 * The gate while nothing is blocked. It offers no unlock, so no minute is spent for nothing.
 *
 * @param {Parameters<typeof SetupButtons>[0] & {
 *   summary: import('../../../core/blocking/loadGateSummary').GateSummary,
 * }} props
 */
export function SetupGate({ status, summary, onChooseApps }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <SetupButtons status={status} onChooseApps={onChooseApps} />
      {status !== 'notDetermined' && (
        <EarnMinutesButton summary={summary} variant={status === 'denied' ? 'text' : 'tonal'} />
      )}
    </>
  );
  return (
    <GateLayout footer={footer}>
      <GateMessage
        icon={STATUS_ICONS[status]?.icon ?? 'apps'}
        title={t(`blocking.status.${status}.title`)}
        message={t(`blocking.status.${status}.message`)}
      />
    </GateLayout>
  );
}
