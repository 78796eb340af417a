import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { TextField } from './TextField';
import { searchLanguages } from '../../../core/content/language/searchLanguages';
import { getBaseLanguage } from '../../../platform/i18n/languageTags';
import { useRuntime } from '../../hooks/useRuntime';
import { useStyleSheet } from '../../theme/useStyleSheet';
import { Icon } from '../labels/Icon';
import { ListRow } from '../layout/ListRow';
import { ModalSheet } from '../overlays/ModalSheet';
import { EmptyListMessage } from '../states/EmptyListMessage';

/**
 * A searchable list for `showModal`, which resolves to a tag, or to null for automatic detection.
 *
 * @param {{
 *   value: string | null,
 *   detectedLanguage?: string | null,
 *   onClose: (languageTag?: string | null) => void,
 * }} props
 */
export function LanguagePickerModal({ value, detectedLanguage, onClose }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const { getLocalePreferences } = useRuntime();
  const [query, setQuery] = useState('');

  const phoneLanguages = getLocalePreferences().languageTags.map(getBaseLanguage);
  const languages = searchLanguages(query, [value, detectedLanguage, ...phoneLanguages]);
  const automaticOption = { tag: null, name: t('import.language.automatic') };

  function renderOption({ item: { tag, name, nativeName } }) {
    const isSelected = tag === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        aria-label={name}
        title={name}
        subtitle={nativeName === name ? undefined : nativeName}
        accessory={isSelected ? <Icon name="checkmark-circle" size={24} color="primary" /> : null}
        onPress={() => onClose(tag)}
      />
    );
  }

  return (
    <ModalSheet title={t('import.language.pickerTitle')} onClose={onClose} isScrollable={false}>
      <TextField
        label={t('import.language.search')}
        placeholder={t('import.language.search')}
        isLabelHidden
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={query.trim() ? languages : [automaticOption, ...languages]}
        keyExtractor={(option) => String(option.tag)}
        renderItem={renderOption}
        ItemSeparatorComponent={<View style={styles.divider} />}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyListMessage
            icon="language"
            title={t('import.language.noMatchTitle')}
            message={t('import.language.noMatchMessage')}
          />
        }
        style={styles.list}
      />
    </ModalSheet>
  );
}

const defineStyles = (palette) => ({
  divider: { height: 1, backgroundColor: palette.outline },
  // A fixed height keeps the search field in place while the results change.
  list: { height: 480, flexShrink: 1 },
});
