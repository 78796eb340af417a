import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SquareIconButton } from '../../../shared/components/buttons/SquareIconButton';
import { TextField } from '../../../shared/components/forms/TextField';

/**
 * The search field, beside a button that adds an item or, during a search, closes the search.
 *
 * @param {{ courseId: string, search: import('../hooks/useItemSearch').ItemSearch }} props
 */
export function ItemSearchBar({ courseId, search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor() {
    navigation.navigate('ItemEditor', { courseId });
  }

  const buttonProps = search.isActive
    ? { icon: 'close', label: t('courseDetail.search.clear'), onPress: search.closeSearch }
    : { icon: 'add', label: t('courseDetail.addItem'), onPress: openEditor };
  return (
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
        value={search.searchText}
        onChangeText={search.setSearchText}
        onFocus={search.openSearch}
        style={styles.field}
      />
      <SquareIconButton {...buttonProps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
  button: { width: 50, height: 50 },
});
