import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CourseItemRow } from './components/questions/CourseItemRow';
import { useRowLimit } from './hooks/useRowLimit';
import { listItemSummaries } from '../../core/courses/itemSummaryRepository';
import { ListGroupCell } from '../../shared/components/layout/ListGroupCell';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../shared/components/states/QueryFallback';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

const INITIAL_ITEM_LIMIT = 50;

/**
 * A course's hidden items, each of which can be brought back.
 *
 * @param {{ route: { params: { courseId: string, language: string | null } } }} props
 */
export function HiddenItemsScreen({ route }) {
  const { courseId, language } = route.params;
  const { t } = useTranslation();
  const [maxCount, raiseLimit] = useRowLimit(INITIAL_ITEM_LIMIT);
  const query = useDatabaseQuery(
    useCallback(
      (connection) => listItemSummaries(connection, courseId, { isHidden: true, maxCount }),
      [courseId, maxCount],
    ),
  );
  const emptyMessage = (
    <EmptyListMessage
      icon="eye"
      title={t('courseDetail.hidden.emptyTitle')}
      message={t('courseDetail.hidden.emptyMessage')}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('courseDetail.hidden.title')} navigationButton="back" />}
      isScrollable={false}
    >
      <FlatList
        data={query.data}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === query.data.length - 1}>
            <CourseItemRow item={item} language={language} />
          </ListGroupCell>
        )}
        ListEmptyComponent={query.data ? emptyMessage : <QueryFallback query={query} />}
        onEndReached={() => raiseLimit(query.data)}
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: 0 },
});
