import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FocusLockRow } from '../../../shared/components/blocking/FocusLockRow';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** The switch of the focus rule, while there are apps to unlock. */
export function FocusLockOption() {
  const { t } = useTranslation();
  const status = useStore(useRuntime().blocking.store, (state) => state.status);
  if (status !== 'blocked' && status !== 'unlocked') {
    return null;
  }
  return (
    <ListGroup>
      <FocusLockRow subtitle={t(`pomodoro.focusLock.${status}`)} />
    </ListGroup>
  );
}
