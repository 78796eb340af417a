import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwitchRow } from './SwitchRow';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { GAP } from '../../../shared/theme/dimensions';
import { describeChanges } from '../describeChanges';

/**
 * Says that the deck was imported before, and what updating it changes.
 *
 * @param {{
 *   form: ReturnType<typeof import('../hooks/useDeckForm').useDeckForm>,
 *   previousSource: { courseTitle: string },
 * }} props
 */
export function PreviousImportCard({ form: { changeFields, counts, isUpdate }, previousSource }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <SwitchRow
        icon="sync"
        title={t('decks.update.title', { title: previousSource.courseTitle })}
        subtitle={describeChanges(counts) || t('decks.update.unchanged')}
        value={isUpdate}
        onChange={(value) => changeFields({ isSeparateCopy: !value })}
      />
      <StyledText variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {t(isUpdate ? 'decks.update.hint' : 'decks.update.copyHint')}
      </StyledText>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: GAP },
});
