import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** Says that phase changes will be silent, and opens the system settings. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { linking } = useRuntime();
  const [openSystemSettings] = useAsyncAction(() => linking.openSystemSettings());
  return (
    <ListGroup>
      <ListRow
        icon="notifications-off"
        tone="warning"
        title={t('pomodoro.notificationsOff.title')}
        subtitle={t('pomodoro.notificationsOff.message')}
        accessibilityHint={t('common.openSettings')}
        onPress={openSystemSettings}
      />
    </ListGroup>
  );
}
