import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { Icon } from '../../../shared/components/labels/Icon';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { ModalSheet } from '../../../shared/components/overlays/ModalSheet';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

function CheckboxRow({ isChecked, ...rowProps }) {
  const icon = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isChecked ? 'primary' : 'inputOutline'}
    />
  );
  return <ListRow role="checkbox" aria-checked={isChecked} accessory={icon} {...rowProps} />;
}

/**
 * A checklist for `showModal`, which resolves to the indexes of at least one subdeck.
 *
 * @param {{
 *   subdecks: import('../../../core/decks/readDeck').Deck['subdecks'],
 *   selectedIndexes: number[],
 *   onClose: (selectedIndexes?: number[]) => void,
 * }} props
 */
export function SubdeckModal({ subdecks, selectedIndexes, onClose }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const [checkedSet, setCheckedSet] = useState(() => new Set(selectedIndexes));
  const checkedIndexes = [...subdecks.keys()].filter((index) => checkedSet.has(index));
  const cardCount = checkedIndexes.reduce(
    (count, index) => count + subdecks[index].cards.length,
    0,
  );
  const areAllChecked = checkedSet.size === subdecks.length;

  function toggleSubdeck(index) {
    const nextSet = new Set(checkedSet);
    if (!nextSet.delete(index)) {
      nextSet.add(index);
    }
    setCheckedSet(nextSet);
  }

  function renderSubdeck({ item: { title, cards }, index }) {
    return (
      <View style={styles.divider}>
        <CheckboxRow
          title={title || t('decks.untitled')}
          subtitle={t('decks.subdecks.cardCount', { count: cards.length })}
          isChecked={checkedSet.has(index)}
          onPress={() => toggleSubdeck(index)}
        />
      </View>
    );
  }

  return (
    <ModalSheet title={t('decks.subdecks.title')} onClose={onClose} isScrollable={false}>
      <FlatList
        data={subdecks}
        keyExtractor={(_, index) => String(index)}
        renderItem={renderSubdeck}
        ListHeaderComponent={
          <CheckboxRow
            title={t('decks.subdecks.all')}
            isChecked={areAllChecked}
            onPress={() => setCheckedSet(new Set(areAllChecked ? [] : subdecks.keys()))}
          />
        }
        windowSize={5}
        style={styles.list}
      />
      <AppButton
        label={t(cardCount > 0 ? 'decks.subdecks.confirm' : 'decks.subdecks.empty', {
          count: cardCount,
        })}
        disabled={cardCount === 0}
        onPress={() => onClose(checkedIndexes)}
      />
    </ModalSheet>
  );
}

const defineStyles = (palette) => ({
  divider: { borderTopWidth: 1, borderTopColor: palette.outline },
  list: { flexGrow: 0, flexShrink: 1 },
});
