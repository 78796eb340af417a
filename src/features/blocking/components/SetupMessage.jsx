import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from '../../../shared/components/EmptyListMessage';

const STATUS_APPEARANCES = {
  unsupported: { icon: 'phone-portrait-outline', tone: 'primary' },
  notDetermined: { icon: 'shield-checkmark', tone: 'primary' },
  denied: { icon: 'alert-circle', tone: 'warning' },
  noSelection: { icon: 'apps', tone: 'primary' },
  off: { icon: 'lock-open', tone: 'primary' },
};

/**
 * Says why nothing is blocked.
 *
 * @param {{ status: keyof typeof STATUS_APPEARANCES }} props
 */
export function SetupMessage({ status }) {
  const { t } = useTranslation();
  return (
    <EmptyListMessage
      {...STATUS_APPEARANCES[status]}
      title={t(`blocking.status.${status}.title`)}
      message={t(`blocking.status.${status}.message`)}
    />
  );
}
