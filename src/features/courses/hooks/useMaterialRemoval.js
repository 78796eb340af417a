import { useTranslation } from 'react-i18next';

import { describeChapter } from '../../../shared/components/course/describeParts';
import { getSourceTitle } from '../../../shared/components/course/getSourceTitle';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @returns {(
 *   entry: Pick<import('../../../core/courses/loadCourseMaterial').MaterialEntry, 'source' | 'chapter'>,
 * ) => Promise<void>} Asks for confirmation, then removes the source or the chapter with its items.
 */
export function useMaterialRemoval() {
  const { t } = useTranslation();
  const { generationQueue } = useRuntime();
  const { showModal } = useOverlays();

  return async function confirmAndRemove({ source, chapter }) {
    const title = chapter ? describeChapter(source, chapter).title : getSourceTitle(source);
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'trash',
      title: t(`courseDetail.removal.${chapter ? 'chapterTitle' : 'sourceTitle'}`),
      message: t('courseList.deletion.message', { title }),
      confirmLabel: t('courseDetail.removal.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await (chapter
        ? generationQueue.removeChapter(source.id, chapter.id)
        : generationQueue.removeSource(source.id));
    }
  };
}
