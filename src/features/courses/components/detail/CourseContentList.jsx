import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../../shared/components/forms/SegmentedControl';
import { ListGroupCell } from '../../../../shared/components/layout/ListGroupCell';
import { SCREEN_CONTENT_STYLE } from '../../../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../../../shared/components/states/EmptyListMessage';
import { GAP } from '../../../../shared/theme/dimensions';
import { CoverageNotice } from '../material/CoverageNotice';
import { MaterialRow } from '../material/MaterialRow';
import { CourseItemRow } from '../questions/CourseItemRow';
import { EmptyQuestionList } from '../questions/EmptyQuestionList';
import { QuestionListHeader } from '../questions/QuestionListHeader';

const TAB_NAMES = ['material', 'questions'];
/** The mounted rows fill the viewport and two more on each side of it. */
const WINDOW_SIZE = 5;

/**
 * The Material and Questions tabs. `children` scroll above them, and are hidden during a search so
 * that the results fit above the keyboard.
 *
 * @param {{
 *   detail: import('../../../../core/courses/loadCourseDetail').CourseDetail,
 *   questions: import('../../hooks/useQuestionList').QuestionList,
 *   children: import('react').ReactNode,
 * }} props
 */
export function CourseContentList({ detail, questions, children }) {
  const { course, material, today } = detail;
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [tabName, setTabName] = useState('material');

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [questions.isSearchOpen]);

  const tabs = {
    material: {
      rows: material,
      renderRow: (entry) => <MaterialRow course={course} entry={entry} />,
      emptyMessage: (
        <EmptyListMessage
          icon="documents"
          title={t('courseDetail.empty.material.title')}
          message={t('courseDetail.empty.material.message')}
        />
      ),
      footer: <CoverageNotice detail={detail} />,
    },
    questions: {
      rows: questions.query.data,
      renderRow: (item) => <CourseItemRow item={item} language={course.language} today={today} />,
      emptyMessage: <EmptyQuestionList course={course} questions={questions} />,
      header: <QuestionListHeader detail={detail} questions={questions} />,
      loadMoreRows: questions.loadMoreItems,
    },
  };
  const tab = tabs[tabName];

  const header = (
    <View style={styles.header}>
      <View style={questions.isSearchOpen ? styles.hidden : styles.overview}>
        {children}
        <SegmentedControl
          label={t('courseDetail.tabs.label')}
          options={TAB_NAMES.map((value) => ({ value, label: t(`courseDetail.tabs.${value}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      {tab.header}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      aria-label={t('courseDetail.itemList')}
      data={tab.rows}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === tab.rows.length - 1}>
          {tab.renderRow(item)}
        </ListGroupCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<View>{tab.emptyMessage}</View>}
      ListFooterComponent={tab.footer}
      ListFooterComponentStyle={styles.footer}
      windowSize={WINDOW_SIZE}
      onEndReached={tab.loadMoreRows}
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
  footer: { paddingTop: GAP },
});
