import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CourseContentList } from './components/detail/CourseContentList';
import { CourseDetailFooter } from './components/detail/CourseDetailFooter';
import { CourseMenuButton } from './components/detail/CourseMenuButton';
import { CourseOverview } from './components/detail/CourseOverview';
import { useQuestionList } from './hooks/useQuestionList';
import { loadCourseDetail } from '../../core/courses/loadCourseDetail';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { MissingRecordScreen } from '../../shared/components/states/MissingRecordScreen';
import { useCanStudyOral } from '../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';
import { useSettings } from '../../shared/hooks/useSettings';

/** A longer title might not fit the header's two lines, so the summary card shows it whole. */
const MAX_HEADER_TITLE_LENGTH = 26;

/**
 * One course: its progress, its material and its items.
 *
 * @param {{ route: { params: { courseId: string } } }} props
 */
export function CourseDetailScreen({ route }) {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const settings = useSettings();
  const includesOral = useCanStudyOral();
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadCourseDetail(connection, { courseId, now, settings, includesOral }),
      [courseId, settings, includesOral],
    ),
  );
  const questions = useQuestionList(courseId);
  const detail = query.data;

  if (!detail) {
    return <MissingRecordScreen query={query} namespace="courseDetail" navigationButton="back" />;
  }

  const { title, language } = detail.course;
  const isTitleLong = title.length * fontScale > MAX_HEADER_TITLE_LENGTH;
  const titleProps = isTitleLong ? { title: t('courseDetail.title') } : { title, language };
  const header = (
    <ScreenHeader {...titleProps} navigationButton="back">
      <CourseMenuButton detail={detail} />
    </ScreenHeader>
  );
  const footer = questions.isSearchOpen ? null : <CourseDetailFooter detail={detail} />;

  return (
    <ScreenLayout header={header} footer={footer} isScrollable={false}>
      <CourseContentList detail={detail} questions={questions}>
        <CourseOverview detail={detail} showsTitle={isTitleLong} />
      </CourseContentList>
    </ScreenLayout>
  );
}
