import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../../shared/components/buttons/AppButton';

/** @param {Pick<import('./OralStep').OralViewProps, 'actions'>} props */
export function DeclineButton({ actions }) {
  const { t } = useTranslation();
  return (
    <AppButton
      variant="text"
      isCompact
      label={t('oral.decline')}
      onPress={() => actions.skipOralItems('declined')}
    />
  );
}
