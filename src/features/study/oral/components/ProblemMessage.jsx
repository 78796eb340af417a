import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { StatusMessage } from '../../components/StatusMessage';

const PROBLEM_ICONS = {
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

/** @param {{ problem: keyof typeof PROBLEM_ICONS }} props */
export function ProblemMessage({ problem }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const title = t(`oral.problem.${problem}.title`);
  const message = t(`oral.problem.${problem}.message`);

  useAnnouncement(`${title}. ${message}`);
  useEffect(() => {
    haptics.playWarning();
  }, [haptics]);

  return (
    <StatusMessage icon={PROBLEM_ICONS[problem]} tone="warning" title={title} message={message} />
  );
}
