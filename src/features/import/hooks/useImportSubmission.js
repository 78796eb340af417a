import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../../shared/hooks/useDiscardConfirmation';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {import('./useImportForm').ImportForm} form Valid when the handler is called.
 * @param {string} [courseId] The course that gets the material; without it a course is created.
 * @returns {[(chapterFields?: { inspection: object, selection: object }) => Promise<void>, boolean]}
 *   A handler that queues the import and closes the screen, and whether it is pending.
 */
export function useImportSubmission({ courseImport, hasInput }, courseId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { computeSha256, generationQueue } = useRuntime();
  const { showSnackbar } = useOverlays();
  const markSaved = useDiscardConfirmation(hasInput);

  function closeScreen() {
    markSaved();
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'Courses' });
      return;
    }
    // Course detail, the gate or a study session stays open underneath.
    navigation.goBack();
    if (!courseId) {
      showSnackbar({ message: t('import.courseAdded') });
    }
  }

  return useAsyncAction(async (chapterFields) => {
    const source = { ...courseImport.source, ...chapterFields };
    if (source.text) {
      source.fingerprint = await computeSha256(source.text);
    }
    await (courseId
      ? generationQueue.addSource(courseId, source, Date.now())
      : generationQueue.importCourse({ ...courseImport, source }, Date.now()));
    closeScreen();
  });
}
