import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { ScreenLayout } from '../../shared/components/ScreenLayout';
import { DataActions } from './components/DataActions';
import { StudyPreferences } from './components/StudyPreferences';

/** Every change is saved as it is made. */
export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<ScreenHeader title={t('settings.title')} navigationButton="back" />}>
      <StudyPreferences />
      <DataActions />
    </ScreenLayout>
  );
}
