import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../../shared/components/AppButton';
import { useOralUnavailableReason } from '../../../../shared/hooks/useCanStudyOral';
import { OralSkipNotice } from '../../components/OralSkipNotice';
import { useTapGuard } from '../../components/TapGuard';

/** Replaces the recorder if the connection or the permission is lost while an item is shown. */
export function UnavailableStatus() {
  const reason = useOralUnavailableReason();
  return reason && <OralSkipNotice reason={reason} />;
}

/** @param {import('./OralStep').OralViewProps} props */
export function UnavailableControls({ actions }) {
  const { t } = useTranslation();
  const guardTap = useTapGuard();
  return <AppButton label={t('common.continue')} onPress={guardTap(actions.showNextItem)} />;
}
