import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { CourseListItem } from './components/CourseListItem';
import { loadCourseList } from '../../core/courses/loadCourseList';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useCanStudyOral } from '../../shared/hooks/useCanStudyOral';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

/** The Courses tab: every course with its mastery, or with the state of its import. */
export function CourseListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const includesOral = useCanStudyOral();
  const listRef = useRef(null);
  const query = useDatabaseQuery(
    useCallback(
      (connection, now) => loadCourseList(connection, { now, includesOral }),
      [includesOral],
    ),
  );

  // Brings a course that was just added into view.
  const newestCourseId = query.data?.[0]?.course.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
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
        renderItem={({ item: entry }) => <CourseListItem {...entry} />}
        ListEmptyComponent={isEmpty ? emptyMessage : <QueryFallback query={query} />}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}
