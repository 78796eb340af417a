import { useCallback } from 'react';

import { CourseDetailFooter } from './components/CourseDetailFooter';
import { CourseItemList } from './components/CourseItemList';
import { CourseMenuButton } from './components/CourseMenuButton';
import { CourseStatusPanel } from './components/CourseStatusPanel';
import { CourseSummary } from './components/CourseSummary';
import { OmittedPartsNotice } from './components/OmittedPartsNotice';
import { useItemSearch } from './hooks/useItemSearch';
import { loadCourseDetail } from '../../core/courses/loadCourseDetail';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { MissingRecordScreen } from '../../shared/components/states/MissingRecordScreen';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

/**
 * One course: its progress, its exam plan and its items.
 *
 * @param {{ route: { params: { courseId: string } } }} props
 */
export function CourseDetailScreen({ route }) {
  const { courseId } = route.params;
  const search = useItemSearch(courseId);
  const query = useDatabaseQuery(
    useCallback((connection, now) => loadCourseDetail(connection, courseId, now), [courseId]),
  );
  const detail = query.data;

  if (!detail) {
    return <MissingRecordScreen query={query} namespace="courseDetail" navigationButton="back" />;
  }

  const { course } = detail;
  const header = (
    <ScreenHeader title={course.title} language={course.language} navigationButton="back">
      <CourseMenuButton detail={detail} />
    </ScreenHeader>
  );
  const footer = search.isActive ? null : <CourseDetailFooter detail={detail} />;

  return (
    <ScreenLayout header={header} footer={footer} isScrollable={false}>
      <CourseItemList detail={detail} search={search}>
        <CourseStatusPanel detail={detail} />
        <CourseSummary detail={detail} />
        <OmittedPartsNotice detail={detail} />
      </CourseItemList>
    </ScreenLayout>
  );
}
