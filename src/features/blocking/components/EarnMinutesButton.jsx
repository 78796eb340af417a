import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../shared/components/buttons/AppButton';

/** Returns to the screen if it is under the gate, so that its session or draft resumes. */
const RESUME_OPTIONS = { pop: true };

const STUDY_STATUS_ACTIONS = {
  ready: {
    icon: 'play',
    labelKey: 'blocking.studyNow',
    openScreen: (navigation) => navigation.navigate('Study', { isFromGate: true }, RESUME_OPTIONS),
  },
  preparing: {
    icon: 'library',
    labelKey: 'blocking.gate.viewCourses',
    openScreen: (navigation) => navigation.popTo('Tabs', { screen: 'Courses' }),
  },
  noItems: {
    icon: 'add',
    labelKey: 'common.addCourse',
    openScreen: (navigation) => navigation.navigate('Import', undefined, RESUME_OPTIONS),
  },
};

/**
 * Leads to the next step toward earning minutes, so that the gate is never a dead end.
 *
 * @param {{ studyStatus: keyof typeof STUDY_STATUS_ACTIONS, variant?: 'primary' | 'tonal' | 'text' }} props
 */
export function EarnMinutesButton({ studyStatus, variant = 'primary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, labelKey, openScreen } = STUDY_STATUS_ACTIONS[studyStatus];
  return (
    <AppButton
      variant={variant}
      icon={variant === 'primary' ? icon : undefined}
      label={t(labelKey)}
      onPress={() => openScreen(navigation)}
    />
  );
}
