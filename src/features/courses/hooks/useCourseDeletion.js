import { useTranslation } from 'react-i18next';

import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @returns {(course: { id: string, title: string }) => Promise<boolean>} Asks for confirmation,
 *   and resolves to whether the course was deleted.
 */
export function useCourseDeletion() {
  const { t } = useTranslation();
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
      return false;
    }
    await generationQueue.deleteCourse(id);
    return true;
  };
}
