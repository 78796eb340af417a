import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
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
        title={t('timer.notificationsOff.title')}
        subtitle={t('timer.notificationsOff.message')}
        accessibilityHint={t('common.openSettings')}
        onPress={openSystemSettings}
      />
    </ListGroup>
  );
}
