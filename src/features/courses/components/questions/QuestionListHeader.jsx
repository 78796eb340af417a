import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SquareIconButton } from '../../../../shared/components/buttons/SquareIconButton';
import { TextField } from '../../../../shared/components/forms/TextField';
import { ListGroup } from '../../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../../shared/components/layout/ListRow';
import { SPACING } from '../../../../shared/theme/dimensions';

/** The height of a single-line `TextField`. */
const BUTTON_SIZE = 50;

/**
 * The search field, beside a button that adds an item or closes the search, and the way to the
 * hidden items.
 *
 * @param {{
 *   detail: import('../../../../core/courses/loadCourseDetail').CourseDetail,
 *   questions: import('../../hooks/useQuestionList').QuestionList,
 * }} props
 */
export function QuestionListHeader({ detail: { course, counts }, questions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: courseId, language } = course;

  const buttonProps = questions.isSearchOpen
    ? { icon: 'close', label: t('courseDetail.search.clear'), onPress: questions.closeSearch }
    : {
        icon: 'add',
        label: t('courseDetail.addItem'),
        onPress: () => navigation.navigate('ItemEditor', { courseId }),
      };
  return (
    <>
      <View style={styles.row}>
        <TextField
          role="searchbox"
          label={t('courseDetail.search.label')}
          isLabelHidden
          icon="search"
          placeholder={t('courseDetail.search.label')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={questions.searchText}
          onChangeText={questions.setSearchText}
          onFocus={questions.openSearch}
          style={styles.field}
        />
        <SquareIconButton {...buttonProps} style={styles.button} />
      </View>
      {counts.hiddenCount > 0 && !questions.isSearchOpen && (
        <ListGroup>
          <ListRow
            icon="eye-off"
            tone="neutral"
            title={t('courseDetail.hidden.count', { count: counts.hiddenCount })}
            onPress={() => navigation.navigate('HiddenItems', { courseId, language })}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  field: { flex: 1 },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
