import { useTranslation } from 'react-i18next';

import { Callout } from './Callout';

/** @param {{ message: string, children?: import('react').ReactNode }} props `message` says what happens next. */
export function ConnectivityNotice({ message, children }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      icon="cloud-offline"
      title={t('common.needsConnection')}
      message={message}
    >
      {children}
    </Callout>
  );
}
