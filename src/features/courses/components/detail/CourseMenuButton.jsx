import { useTranslation } from 'react-i18next';

import { RenameCourseModal } from './RenameCourseModal';
import { getLanguageName } from '../../../../core/content/language/getLanguageName';
import { SquareIconButton } from '../../../../shared/components/buttons/SquareIconButton';
import { MenuModal } from '../../../../shared/components/overlays/MenuModal';
import { useStudyOptionsEditor } from '../../../../shared/components/studyOptions/useStudyOptionsEditor';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { useCourseExport } from '../../../../shared/hooks/useCourseExport';
import { useOverlays } from '../../../../shared/hooks/useOverlays';
import { useCourseDeletion } from '../../hooks/useCourseDeletion';
import { usePauseToggle } from '../../hooks/usePauseToggle';
import { useRegeneration } from '../../hooks/useRegeneration';

/**
 * Opens the menu of everything that applies to the whole course.
 *
 * @param {{ detail: import('../../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function CourseMenuButton({ detail }) {
  const { course, counts } = detail;
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const openStudyOptions = useStudyOptionsEditor(course.id);
  const togglePause = usePauseToggle(course);
  const { canRegenerate, confirmAndRegenerate, changeLanguage } = useRegeneration(detail);
  const shareCourse = useCourseExport();
  const confirmAndDelete = useCourseDeletion();

  const options = [
    counts.flashcardCount > 0 && {
      icon: 'options',
      title: t('study.options.title'),
      subtitle: t(`study.options.mode.${course.answerMode}.title`),
      value: openStudyOptions,
    },
    course.isPaused
      ? { icon: 'play', title: t('courseDetail.pause.resume'), value: togglePause }
      : {
          icon: 'pause',
          title: t('courseDetail.pause.action'),
          subtitle: t('courseDetail.pause.hint'),
          value: togglePause,
        },
    canRegenerate && {
      icon: 'sparkles',
      title: t('courseDetail.regenerate.button'),
      subtitle: t('courseDetail.regenerate.hint'),
      value: confirmAndRegenerate,
    },
    {
      icon: 'language',
      title: t('import.language.pickerTitle'),
      subtitle: course.language ? getLanguageName(course.language) : t('import.language.automatic'),
      value: changeLanguage,
    },
    {
      icon: 'pencil',
      title: t('courseDetail.menu.rename'),
      value: () => showModal(RenameCourseModal, { course }),
    },
    counts.itemCount > 0 && {
      icon: 'share-outline',
      title: t('courseDetail.menu.export'),
      subtitle: t('courseDetail.menu.exportHint'),
      value: () => shareCourse(course),
    },
    {
      icon: 'trash-outline',
      title: t('courseDetail.menu.delete'),
      isDestructive: true,
      value: () => confirmAndDelete(course),
    },
  ].filter(Boolean);

  const [openMenu] = useAsyncAction(async () => {
    const performAction = await showModal(MenuModal, {
      title: t('courseDetail.menu.button'),
      options,
    });
    await performAction?.();
  });

  return (
    <SquareIconButton
      icon="ellipsis-horizontal"
      label={t('courseDetail.menu.button')}
      onPress={openMenu}
    />
  );
}
