import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { StatusMessage } from '../../components/StatusMessage';

const ERROR_ICONS = {
  tooShort: 'hand-left',
  silent: 'ear',
  interrupted: 'pause',
  recorderFailed: 'mic-off',
  storageFull: 'save',
  offline: 'cloud-offline',
  timeout: 'time',
  busy: 'people',
  budgetExhausted: 'moon',
  evaluationFailed: 'alert-circle',
};

/** @param {{ errorCode: keyof typeof ERROR_ICONS }} props */
export function OralErrorMessage({ errorCode }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const title = t(`oral.error.${errorCode}.title`);
  const message = t(`oral.error.${errorCode}.message`);

  useAnnouncement(`${title}. ${message}`);
  useEffect(() => {
    haptics.playWarning();
  }, [haptics]);

  return (
    <StatusMessage icon={ERROR_ICONS[errorCode]} tone="warning" title={title} message={message} />
  );
}
