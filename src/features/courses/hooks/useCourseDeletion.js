import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @returns {(course: { id: string, title: string }) => Promise<void>} Asks for confirmation, deletes
 *   the course and, on Course detail, closes the screen.
 */
export function useCourseDeletion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { generationQueue } = useRuntime();
  const { showModal } = useOverlays();

  return async function confirmAndDelete({ id, title }) {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'trash',
      title: t('courseList.deletion.title'),
      message: t('courseList.deletion.message', { title }),
      confirmLabel: t('courseList.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await generationQueue.deleteCourse(id);
    if (route.name === 'CourseDetail') {
      navigation.goBack();
    }
  };
}
