import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../platform/i18n/joinDetails';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { getColumnLabel } from '../getColumnLabel';

const MAX_MENU_COLUMN_COUNT = 50;

/**
 * Chooses the column of one side of the cards.
 *
 * @param {{
 *   deck: import('../../../core/decks/parseDeck').ParsedDeck,
 *   optionName: 'frontColumn' | 'backColumn',
 *   onChange: (changes: import('../../../core/decks/parseDeck').DeckOptions) => void,
 * }} props
 */
export function ColumnPickerRow({ deck, optionName, onChange }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const title = t(`decks.options.${optionName}`);
  const otherOptionName = optionName === 'frontColumn' ? 'backColumn' : 'frontColumn';
  const { [optionName]: currentColumn, [otherOptionName]: otherColumn } = deck.options;

  async function pickColumn() {
    const columnCount = Math.min(Math.max(deck.columnCount, 2), MAX_MENU_COLUMN_COUNT);
    const options = Array.from({ length: columnCount }, (_, index) => ({
      value: index + 1,
      title: t('decks.options.column', { number: index + 1 }),
      subtitle: getColumnLabel(deck, index + 1),
    }));
    const column = await showModal(MenuModal, { title, options, selectedValue: currentColumn });
    if (column !== undefined) {
      // Choosing the other side's column swaps the two sides.
      const nextOtherColumn = column === otherColumn ? currentColumn : otherColumn;
      onChange({ [optionName]: column, [otherOptionName]: nextOtherColumn });
    }
  }

  const details = [
    t('decks.options.column', { number: currentColumn }),
    getColumnLabel(deck, currentColumn),
  ];
  return <ListRow title={title} subtitle={joinDetails(details)} onPress={pickColumn} />;
}
