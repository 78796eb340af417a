import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMaterialRemoval } from './useMaterialRemoval';
import { isScopeExhausted } from '../../../core/generation/moreQuestions';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { MaterialMenuModal } from '../components/material/MaterialMenuModal';

/**
 * @param {import('../../../core/courses/courseRepository').Course} course
 * @param {import('../../../core/courses/loadCourseMaterial').MaterialEntry} entry
 * @returns {() => Promise<void>} Opens the menu of `entry`, and performs the chosen action.
 */
export function useMaterialMenu(course, entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, generationQueue, logError } = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const confirmAndRemove = useMaterialRemoval();
  const scope = { sourceId: entry.source.id, chapterId: entry.chapter?.id };

  async function reportEmptyOutcome() {
    await generationQueue.waitUntilIdle(scope.sourceId);
    const isExhausted = await database.runRead((connection) => isScopeExhausted(connection, scope));
    if (isExhausted && navigation.isFocused()) {
      showSnackbar({ message: t('courseDetail.moreQuestions.noneLeft') });
    }
  }

  async function addQuestions() {
    if ((await generationQueue.requestMoreQuestions(scope)) === 0) {
      showSnackbar({ message: t('courseDetail.moreQuestions.noneLeft') });
      return;
    }
    showSnackbar({ message: t('courseDetail.moreQuestions.queued') });
    // Not awaited, so that the menu can open while the job runs.
    reportEmptyOutcome().catch(logError);
  }

  const actions = {
    study: () => navigation.navigate('Study', { courseId: course.id, ...scope }),
    addQuestions,
    chooseChapters: () => navigation.navigate('ChapterSelection', { sourceId: scope.sourceId }),
    remove: () => confirmAndRemove(entry),
  };
  const [openMenu] = useAsyncAction(async () => {
    const actionName = await showModal(MaterialMenuModal, { course, entry });
    await actions[actionName]?.();
  });
  return openMenu;
}
