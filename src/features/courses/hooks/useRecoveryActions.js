import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCourseDeletion } from './useCourseDeletion';
import { useMaterialRemoval } from './useMaterialRemoval';
import { hasOtherContent } from '../../../core/courses/courseRepository';
import { isPasswordFailure } from '../../../shared/components/course/describeFailure';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { PdfPasswordModal } from '../components/status/PdfPasswordModal';

/** These call for another file. Retry is left out where the same request cannot succeed. */
const FILE_FAILURE_ACTIONS = {
  no_text: ['remove'],
  source_missing: ['remove', 'addAgain'],
  pdf_too_large: ['remove', 'retry'],
  pdf_unreadable: ['remove', 'retry'],
  document_encrypted: ['remove'],
  document_legacy: ['remove'],
  document_too_large: ['remove', 'retry'],
  document_unreadable: ['remove', 'retry'],
};

function listActionNames(source, errorCode) {
  if (source.status === 'ready' && source.errorCode) {
    return ['dismiss', 'retry'];
  }
  return FILE_FAILURE_ACTIONS[errorCode] ?? ['retry'];
}

/**
 * @param {import('../../../core/courses/courseRepository').Course} course
 * @param {import('../../../core/generation/sourceRepository').Source} source
 * @param {string | null} errorCode Null while the source waits for a connection.
 * @returns {{ label: string, icon: string, onPress: () => void }[]} The buttons that apply to it.
 */
export function useRecoveryActions(course, source, errorCode) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, generationQueue } = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const isOnline = useIsOnline();
  const confirmAndDelete = useCourseDeletion();
  const confirmAndRemove = useMaterialRemoval();

  const [retrySource] = useAsyncAction(async () => {
    if (isPasswordFailure(errorCode)) {
      const password = await showModal(PdfPasswordModal);
      if (password) {
        await generationQueue.retrySource(source.id, password);
      }
    } else if (errorCode === null && !isOnline) {
      showSnackbar({ tone: 'error', message: t('courseList.stillOffline') });
    } else {
      await generationQueue.retrySource(source.id);
    }
  });

  const [dismissFailure] = useAsyncAction(() => generationQueue.dismissFailure(source.id));

  const [removeSource] = useAsyncAction(async () => {
    const keepsCourse = await database.runRead((connection) => hasOtherContent(connection, source));
    await (keepsCourse ? confirmAndRemove({ source }) : confirmAndDelete(course));
  });

  const actions = {
    retry: { label: t('common.retry'), icon: 'refresh', onPress: retrySource },
    dismiss: { label: t('courseList.dismiss'), icon: 'close', onPress: dismissFailure },
    remove: {
      label: t('courseDetail.removal.action'),
      icon: 'trash-outline',
      onPress: removeSource,
    },
    addAgain: {
      label: t('courseList.addAgain'),
      icon: 'add',
      onPress: () => navigation.navigate('Import', { courseId: course.id }),
    },
  };
  return listActionNames(source, errorCode).map((actionName) => actions[actionName]);
}
