import { useTranslation } from 'react-i18next';

import { TonePill } from '../../../shared/components/labels/TonePill';

/**
 * A pill that says how many sections have questions. It renders nothing without sections.
 *
 * @param {import('../../../core/courses/loadCourseDetail').CourseDetail['chunkCounts']} props
 */
export function CourseCoverage({ includedCount: count, coveredCount }) {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return coveredCount === count ? (
    <TonePill
      tone="success"
      icon="checkmark-circle"
      label={t('courseList.coverage.full', { count })}
    />
  ) : (
    <TonePill label={t('courseList.coverage.partial', { count, coveredCount })} />
  );
}
