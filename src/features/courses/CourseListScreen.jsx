import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { CourseListItem } from './components/list/CourseListItem';
import { useRowLimit } from './hooks/useRowLimit';
import { loadCourseList } from '../../core/courses/loadCourseList';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useCanStudyOral } from '../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

const INITIAL_COURSE_LIMIT = 20;
/** The cards that fill a phone's screen. */
const INITIAL_CARD_COUNT = 5;
/** The mounted cards fill the viewport and one more on each side of it. */
const WINDOW_SIZE = 3;

/** The Courses tab: every course with its progress, or with the state of its import. */
export function CourseListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const includesOral = useCanStudyOral();
  const listRef = useRef(null);
  const [maxCount, raiseLimit] = useRowLimit(INITIAL_COURSE_LIMIT);
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadCourseList(connection, { now, includesOral, maxCount }),
      [includesOral, maxCount],
    ),
  );

  // Brings a course that was just added into view. The first result needs no scroll.
  const newestCourseId = query.data?.[0]?.course.id;
  const hadCoursesRef = useRef(false);
  useEffect(() => {
    if (hadCoursesRef.current) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
    hadCoursesRef.current = newestCourseId !== undefined;
  }, [newestCourseId]);

  const isEmpty = query.data?.length === 0;
  const addButton = (
    <AppButton
      icon="add"
      label={t('common.addCourse')}
      isCompact={!isEmpty}
      onPress={() => navigation.navigate('Import')}
    />
  );
  const emptyMessage = (
    <EmptyListMessage
      icon="library"
      title={t('courseList.empty.title')}
      message={t('courseList.empty.message')}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('common.tabs.Courses')}>{!isEmpty && addButton}</ScreenHeader>}
      footer={isEmpty && addButton}
      isScrollable={false}
    >
      <FlatList
        ref={listRef}
        data={query.data}
        keyExtractor={(entry) => entry.course.id}
        renderItem={({ item: entry }) => <CourseListItem entry={entry} />}
        ListEmptyComponent={isEmpty ? emptyMessage : <QueryFallback query={query} />}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        windowSize={WINDOW_SIZE}
        onEndReached={() => raiseLimit(query.data)}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}
