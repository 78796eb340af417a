import { useTranslation } from 'react-i18next';

import { Icon } from '../../../shared/components/labels/Icon';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** Opens the publisher's privacy policy in the browser. */
export function PrivacyPolicyRow() {
  const { t } = useTranslation();
  const { linking } = useRuntime();
  const [openPolicy] = useAsyncAction(() => linking.openUrl(linking.privacyPolicyUrl));
  return (
    <ListRow
      role="link"
      icon="document-lock"
      tone="success"
      title={t('common.privacyPolicy')}
      accessory={<Icon name="open-outline" size={18} color="onSurfaceVariant" />}
      onPress={openPolicy}
    />
  );
}
