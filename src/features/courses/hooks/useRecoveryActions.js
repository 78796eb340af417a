import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { updateSource } from '../../../core/generation/sourceRepository';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { PdfPasswordModal } from '../components/PdfPasswordModal';
import { describeFailedParts, isPasswordFailure } from '../failureMessages';
import { useCourseDeletion } from './useCourseDeletion';
import { usePhotoReplacement } from './usePhotoReplacement';

/** These call for another file. Retry is left out where there is no request to repeat. */
const SOURCE_FAILURE_ACTIONS = {
  no_text: ['delete'],
  source_missing: ['delete'],
  pdf_too_large: ['delete', 'retry'],
  pdf_unreadable: ['delete', 'retry'],
};

function listActionNames({ source, progress, code }) {
  if (source.status === 'ready' && source.errorCode) {
    return ['dismiss', 'retry'];
  }
  const canReplace = progress.unit === 'photo' && code.startsWith('image_');
  const actionNames = [progress.canExclude && 'exclude', 'retry', canReplace && 'replace'];
  return SOURCE_FAILURE_ACTIONS[code] ?? actionNames.filter(Boolean);
}

/**
 * @param {{
 *   course: import('../../../core/courses/courseRepository').Course,
 *   source: import('../../../core/generation/sourceRepository').Source,
 *   progress: import('../../../core/generation/loadGenerationProgress').GenerationProgress,
 *   code: string,
 * }} interruption `code` is the result of `useInterruptionCode`.
 * @returns {{ label: string, icon: string, onPress: () => void }[]} The buttons that apply to it.
 */
export function useRecoveryActions(interruption) {
  const { course, source, progress, code } = interruption;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, generationQueue } = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const isOnline = useIsOnline();
  const confirmAndDelete = useCourseDeletion();
  const replacePhoto = usePhotoReplacement();
  const [firstFailedNumber] = progress.failedNumbers;

  const [retrySource] = useAsyncAction(async () => {
    if (isPasswordFailure(code)) {
      const password = await showModal(PdfPasswordModal);
      if (password) {
        await generationQueue.retrySource(source.id, password);
      }
    } else if (code === 'offline' && !isOnline) {
      showSnackbar({ tone: 'error', message: t('courseList.stillOffline') });
    } else {
      await generationQueue.retrySource(source.id);
    }
  });

  const [excludeParts] = useAsyncAction(async () => {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'eye-off',
      title: t(`courseList.exclusion.${progress.unit}`, describeFailedParts(progress)),
      message: t('courseList.exclusion.message'),
      confirmLabel: t('courseList.exclusion.confirm'),
    });
    if (isConfirmed) {
      await generationQueue.excludeParts(source.id, progress.failedParts);
    }
  });

  const [replaceFirstPhoto] = useAsyncAction(() => replacePhoto(source.id, firstFailedNumber));

  const [dismissFailure] = useAsyncAction(() =>
    database.runTransaction((connection) =>
      updateSource(connection, source.id, { errorCode: null }),
    ),
  );

  const [deleteCourse] = useAsyncAction(async () => {
    if (await confirmAndDelete(course)) {
      navigation.popTo('Tabs', { screen: 'Courses' });
    }
  });

  const actions = {
    retry: { label: t('common.retry'), icon: 'refresh', onPress: retrySource },
    replace: {
      label: t('courseList.replacement.title', { number: firstFailedNumber }),
      icon: 'camera-outline',
      onPress: replaceFirstPhoto,
    },
    exclude: { label: t('courseList.exclude'), icon: 'eye-off-outline', onPress: excludeParts },
    dismiss: { label: t('courseList.dismiss'), icon: 'close', onPress: dismissFailure },
    delete: { label: t('common.delete'), icon: 'trash-outline', onPress: deleteCourse },
  };
  return listActionNames(interruption).map((actionName) => actions[actionName]);
}
