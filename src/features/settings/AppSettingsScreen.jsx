import { useTranslation } from 'react-i18next';

import { DataActions } from './components/DataActions';
import { ReminderPreferences } from './components/ReminderPreferences';
import { StudyPreferences } from './components/StudyPreferences';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';

/** Every change is saved as it is made. */
export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<ScreenHeader title={t('settings.title')} navigationButton="back" />}>
      <StudyPreferences />
      <ReminderPreferences />
      <DataActions />
    </ScreenLayout>
  );
}
