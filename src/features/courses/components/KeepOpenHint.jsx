import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { IconCaption } from '../../../shared/components/IconCaption';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';

function ScreenWakeLock() {
  // Android rejects the release if its activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Says that generation needs the app open, and prevents auto-lock while its screen is visible. */
export function KeepOpenHint() {
  const { t } = useTranslation();
  const isScreenVisible = useIsScreenVisible();
  return (
    <>
      <IconCaption icon="phone-portrait-outline" text={t('courseList.keepOpen')} />
      {isScreenVisible && <ScreenWakeLock />}
    </>
  );
}
