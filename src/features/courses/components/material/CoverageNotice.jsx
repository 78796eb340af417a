import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCaption } from '../../../../shared/components/labels/IconCaption';
import { ListGroup } from '../../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../../shared/components/layout/ListRow';

/**
 * Says how many sections have questions, and leads to what was left out.
 *
 * @param {{ detail: import('../../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function CoverageNotice({ detail: { course, coverage } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sectionCount: count, coveredCount, excludedCount, omittedPageCount } = coverage;
  const partialCoverage = t('courseDetail.coverage.partial', { coveredCount, count });

  if (excludedCount + omittedPageCount > 0) {
    return (
      <ListGroup>
        <ListRow
          icon="eye-off"
          tone="neutral"
          title={
            excludedCount > 0
              ? partialCoverage
              : t('courseDetail.coverage.omittedPages', { count: omittedPageCount })
          }
          subtitle={t('courseDetail.coverage.review')}
          onPress={() => navigation.navigate('OmittedParts', { courseId: course.id })}
        />
      </ListGroup>
    );
  }
  const isFullyCovered = coveredCount === count;
  // Until the course is ready, pages that are still unread can add sections.
  if (coveredCount === 0 || (isFullyCovered && course.status !== 'ready')) {
    return null;
  }
  return (
    <IconCaption
      icon={isFullyCovered ? 'checkmark-circle' : 'pie-chart'}
      text={isFullyCovered ? t('courseDetail.coverage.full', { count }) : partialCoverage}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center' },
});
