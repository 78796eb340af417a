import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RenameCourseModal } from './RenameCourseModal';
import { exportCourse } from '../../../core/decks/exportCourse';
import { SquareIconButton } from '../../../shared/components/buttons/SquareIconButton';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useCourseDeletion } from '../hooks/useCourseDeletion';

/**
 * Opens the menu that renames, exports or deletes the course.
 *
 * @param {{ detail: import('../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function CourseMenuButton({ detail: { course, counts } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { showModal } = useOverlays();
  const confirmAndDelete = useCourseDeletion();

  async function deleteAndClose() {
    if (await confirmAndDelete(course)) {
      navigation.popTo('Tabs', { screen: 'Courses' });
    }
  }

  const options = [
    {
      icon: 'pencil',
      title: t('courseDetail.menu.rename'),
      value: () => showModal(RenameCourseModal, { course }),
    },
    counts.itemCount > 0 && {
      icon: 'share-outline',
      title: t('courseDetail.menu.export'),
      subtitle: t('courseDetail.menu.exportHint'),
      value: () => exportCourse(runtime, course),
    },
    {
      icon: 'trash-outline',
      title: t('courseDetail.menu.delete'),
      isDestructive: true,
      value: deleteAndClose,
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
