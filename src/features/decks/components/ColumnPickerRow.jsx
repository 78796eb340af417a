import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../platform/i18n/joinDetails';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { getColumnLabel } from '../getColumnLabel';

export const COLUMN_OPTION_NAMES = ['frontColumn', 'backColumn', 'extraColumn'];
const NO_COLUMN = 0;
const MAX_MENU_COLUMN_COUNT = 50;

/** Choosing a column that is in use swaps the two. */
function assignColumn(layout, optionName, column) {
  const entries = COLUMN_OPTION_NAMES.map((name) => [
    name,
    layout[name] === column ? layout[optionName] : layout[name],
  ]);
  return { ...Object.fromEntries(entries), [optionName]: column };
}

function listChoosableColumns({ columnCount, frontColumn, backColumn }, optionName) {
  const length = Math.min(columnCount, MAX_MENU_COLUMN_COUNT);
  const columns = Array.from({ length }, (_, index) => index + 1);
  return optionName === 'extraColumn'
    ? [NO_COLUMN, ...columns.filter((column) => column !== frontColumn && column !== backColumn)]
    : columns;
}

/**
 * Chooses the column of one side of the cards, or the one that joins the back.
 *
 * @param {{
 *   layout: import('../../../core/decks/text/detectLayout').DeckLayout,
 *   optionName: 'frontColumn' | 'backColumn' | 'extraColumn',
 *   onChange: (changes: import('../../../core/decks/text/detectLayout').DeckOptions) => void,
 * }} props
 */
export function ColumnPickerRow({ layout, optionName, onChange }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const title = t(`decks.options.${optionName}`);

  function describeColumn(column) {
    return {
      value: column,
      title: t(column === NO_COLUMN ? 'decks.options.noColumn' : 'decks.options.column', {
        number: column,
      }),
      subtitle: getColumnLabel(layout, column),
    };
  }

  async function pickColumn() {
    const options = listChoosableColumns(layout, optionName).map(describeColumn);
    const column = await showModal(MenuModal, {
      title,
      options,
      selectedValue: layout[optionName],
    });
    if (column !== undefined) {
      onChange(assignColumn(layout, optionName, column));
    }
  }

  const current = describeColumn(layout[optionName]);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([current.title, current.subtitle])}
      onPress={pickColumn}
    />
  );
}
