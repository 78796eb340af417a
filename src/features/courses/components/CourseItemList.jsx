import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { CourseItemRow } from './CourseItemRow';
import { ItemSearchBar } from './ItemSearchBar';
import { SCREEN_CONTENT_STYLE } from '../../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { GAP } from '../../../shared/theme/dimensions';

/** The mounted rows fill the viewport and two more on each side of it. */
const WINDOW_SIZE = 5;
const EMPTY_STATE_ICONS = { search: 'search', processing: 'sparkles', noItems: 'albums' };

function EmptyItemList({ course, search: { query, searchText } }) {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const courseState = course.status === 'processing' ? 'processing' : 'noItems';
  const stateName = searchText ? 'search' : courseState;
  return (
    <View>
      <EmptyListMessage
        icon={EMPTY_STATE_ICONS[stateName]}
        title={t(`courseDetail.empty.${stateName}.title`)}
        message={t(`courseDetail.empty.${stateName}.message`)}
      />
    </View>
  );
}

/**
 * The searchable item list. `children` scroll above it, and are hidden during a search so that the
 * results fit above the keyboard.
 *
 * @param {{
 *   detail: import('../../../core/courses/loadCourseDetail').CourseDetail,
 *   search: import('../hooks/useItemSearch').ItemSearch,
 *   children: import('react').ReactNode,
 * }} props
 */
export function CourseItemList({ detail: { course, today }, search, children }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { items } = search;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search.isActive]);

  const header = (
    <View style={styles.header}>
      <View style={search.isActive ? styles.hidden : styles.overview}>{children}</View>
      <ItemSearchBar courseId={course.id} search={search} />
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      aria-label={t('courseDetail.itemList')}
      data={items}
      renderItem={({ item, index }) => (
        <CourseItemRow
          {...item}
          language={course.language}
          today={today}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyItemList course={course} search={search} />}
      windowSize={WINDOW_SIZE}
      onEndReached={search.loadMoreItems}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: 0 },
  header: { gap: GAP, paddingBottom: GAP },
  overview: { gap: GAP },
  hidden: { display: 'none' },
});
