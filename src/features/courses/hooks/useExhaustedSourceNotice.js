import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../shared/hooks/useOverlays';

function isAddingItems(detail) {
  return detail.unfinishedSources.some(
    ({ source, hasAdditions }) => source.isUpdating && hasAdditions,
  );
}

/**
 * Says that nothing is left to ask when "More questions" ends without a new item.
 *
 * @param {import('../../../core/courses/loadCourseDetail').CourseDetail | null | undefined} detail
 * @returns {void}
 */
export function useExhaustedSourceNotice(detail) {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const initialItemCountRef = useRef(null);

  useEffect(() => {
    if (!detail) {
      return;
    }
    const { itemCount } = detail.counts;
    if (isAddingItems(detail)) {
      initialItemCountRef.current ??= itemCount;
      return;
    }
    if (detail.unfinishedSources.length === 0 && initialItemCountRef.current === itemCount) {
      showSnackbar({ message: t('courseDetail.moreQuestions.noneLeft') });
    }
    initialItemCountRef.current = null;
  }, [detail, showSnackbar, t]);
}
