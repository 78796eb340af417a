import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '../../../../shared/components/IconSquare';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { OralMessage } from './OralMessage';

const PROBLEM_ICONS = {
  tooShort: 'finger-print',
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
    <OralMessage title={title} message={message}>
      <IconSquare icon={PROBLEM_ICONS[problem]} tone="warning" size={64} isRound />
    </OralMessage>
  );
}
