import { useTranslation } from 'react-i18next';

import { getLanguageName } from '../../../core/content/language/getLanguageName';
import { findCourse } from '../../../core/courses/courseRepository';
import { LanguagePickerModal } from '../../../shared/components/forms/LanguagePickerModal';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { Callout } from '../../../shared/components/states/Callout';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {import('../../../core/courses/loadCourseDetail').CourseDetail} detail
 * @returns {{
 *   canRegenerate: boolean,
 *   confirmAndRegenerate: () => Promise<void>,
 *   changeLanguage: () => Promise<void>,
 * }} `changeLanguage` asks for the language, and then offers to regenerate in it.
 */
export function useRegeneration({ course, coverage }) {
  const { t } = useTranslation();
  const { database, generationQueue } = useRuntime();
  const { showModal, showSnackbar } = useOverlays();
  const canRegenerate = coverage.coveredCount > 0;

  async function regenerateIfConfirmed(modalProps) {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'sparkles',
      message: t('courseDetail.regenerate.message'),
      confirmLabel: t('courseDetail.regenerate.button'),
      children: (
        <Callout
          tone="success"
          icon="shield-checkmark"
          title={t('courseDetail.regenerate.keptTitle')}
          message={t('courseDetail.regenerate.keptMessage')}
        />
      ),
      ...modalProps,
    });
    if (isConfirmed && (await generationQueue.regenerateCourse(course.id)) === 0) {
      showSnackbar({ message: t('courseDetail.regenerate.nothingToReplace') });
    }
  }

  async function changeLanguage() {
    const languageTag = await showModal(LanguagePickerModal, { value: course.language });
    if (languageTag === undefined) {
      return;
    }
    await generationQueue.changeLanguage(course.id, languageTag);
    const { language } = await database.runRead((connection) => findCourse(connection, course.id));
    if (language === course.language) {
      return;
    }
    if (canRegenerate && language) {
      await regenerateIfConfirmed({
        title: t('courseDetail.language.regenerateTitle', { language: getLanguageName(language) }),
        cancelLabel: t('courseDetail.language.keepQuestions'),
      });
    } else {
      showSnackbar({ message: t('courseDetail.language.changed') });
    }
  }

  return {
    canRegenerate,
    confirmAndRegenerate: () =>
      regenerateIfConfirmed({ title: t('courseDetail.regenerate.title') }),
    changeLanguage,
  };
}
