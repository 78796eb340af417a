import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { useTapGuard } from '../../components/TapGuard';

/** @param {Pick<import('./OralStep').OralViewProps, 'actions'>} props */
export function DeclineButton({ actions }) {
  const { t } = useTranslation();
  const guardTap = useTapGuard();
  return (
    <AppButton
      variant="text"
      isCompact
      label={t('oral.decline')}
      onPress={guardTap(() => actions.skipOralItems('declined'))}
    />
  );
}
