import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { StatusMessage } from '../components/StatusMessage';

/**
 * Withholds `children` until strict mode's wait after a wrong answer is over. It is reached by a
 * student who left the feedback by another way than Continue.
 *
 * @param {{ continueAt: number | null, children: import('react').ReactNode }} props
 */
export function AnswerHold({ continueAt, children }) {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(continueAt);
  if (seconds === 0) {
    return children;
  }
  return (
    <StatusMessage
      icon="shield-checkmark"
      title={t('study.feedback.continueIn', { seconds })}
      message={t('study.holdMessage')}
      canShrink={false}
    />
  );
}
