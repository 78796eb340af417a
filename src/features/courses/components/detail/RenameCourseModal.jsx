import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCourse } from '../../../../core/courses/courseRepository';
import { normalizeCourseTitle, validateCourseTitle } from '../../../../core/courses/courseTitle';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { CourseTitleField } from '../../../../shared/components/forms/CourseTitleField';
import { ModalSheet } from '../../../../shared/components/overlays/ModalSheet';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { useRuntime } from '../../../../shared/hooks/useRuntime';

/**
 * For `showModal`. It stays open, with the typed title, if the save fails.
 *
 * @param {{ course: import('../../../../core/courses/courseRepository').Course, onClose: () => void }} props
 */
export function RenameCourseModal({ course, onClose }) {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const [title, setTitle] = useState(course.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorKey = validateCourseTitle(title);

  const [saveTitle, isSaving] = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (!errorKey) {
      await database.runTransaction((connection) =>
        updateCourse(connection, course.id, { title: normalizeCourseTitle(title) }),
      );
      onClose();
    }
  });

  return (
    <ModalSheet title={t('courseDetail.menu.rename')} onClose={onClose}>
      <CourseTitleField
        autoFocus
        language={course.language}
        value={title}
        errorKey={hasSubmitted ? errorKey : undefined}
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
      />
      <AppButton label={t('common.save')} isLoading={isSaving} onPress={saveTitle} />
    </ModalSheet>
  );
}
