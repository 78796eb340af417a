import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../shared/components/buttons/AppButton';

/** Returns to the screen if it is under the gate, so that its session or draft resumes. */
const RESUME_OPTIONS = { pop: true };

/** @typedef {Partial<Parameters<typeof AppButton>[0]>} ButtonProps */

/** @param {ButtonProps} props */
export function AddCourseButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      icon="add"
      label={t('common.addCourse')}
      onPress={() => navigation.navigate('Import', undefined, RESUME_OPTIONS)}
      {...props}
    />
  );
}

/** @param {ButtonProps} props */
export function ViewCoursesButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      label={t('blocking.gate.viewCourses')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Courses' })}
      {...props}
    />
  );
}

/** @param {ButtonProps & { unlockMinutes?: number }} props `unlockMinutes` is the session's goal. */
export function StartEarningButton({ unlockMinutes, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSession() {
    // Any other session has a queue of its own, for which the gate's count would not hold.
    const openRoute = navigation.getState().routes.findLast(({ name }) => name === 'Study');
    const options = openRoute?.params?.isFromGate ? RESUME_OPTIONS : undefined;
    navigation.navigate('Study', { isFromGate: true, unlockMinutes }, options);
  }

  return <AppButton label={t('blocking.studyNow')} onPress={openSession} {...buttonProps} />;
}

/**
 * The secondary action that leads to earning minutes, so that the gate is never a dead end.
 *
 * @param {Parameters<typeof StartEarningButton>[0] & {
 *   summary: import('../../../core/blocking/loadGateSummary').GateSummary,
 * }} props
 */
export function EarnMinutesButton({ summary, variant = 'tonal', ...studyButtonProps }) {
  if (summary.hasItems) {
    return <StartEarningButton variant={variant} {...studyButtonProps} />;
  }
  return summary.isGenerating ? (
    <ViewCoursesButton variant={variant} />
  ) : (
    <AddCourseButton variant={variant} />
  );
}
