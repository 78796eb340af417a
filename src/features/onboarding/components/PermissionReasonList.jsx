import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';

const REASON_APPEARANCES = {
  selection: { icon: 'apps', tone: 'primary' },
  privacy: { icon: 'eye-off', tone: 'success' },
  reversible: { icon: 'toggle', tone: 'streak' },
  shield: { icon: 'lock-open', tone: 'primary' },
  unlockEnd: { icon: 'hourglass', tone: 'success' },
  timer: { icon: 'timer', tone: 'streak' },
};

/** @param {{ reasonNames: (keyof typeof REASON_APPEARANCES)[] }} props */
export function PermissionReasonList({ reasonNames }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {reasonNames.map((reasonName) => (
        <ListRow
          key={reasonName}
          {...REASON_APPEARANCES[reasonName]}
          title={t(`onboarding.reasons.${reasonName}`)}
        />
      ))}
    </ListGroup>
  );
}
