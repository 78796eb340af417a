import { useTranslation } from 'react-i18next';

import { SubdeckModal } from './SubdeckModal';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { useOverlays } from '../../../shared/hooks/useOverlays';

/**
 * @param {{
 *   subdecks: import('../../../core/decks/readDeck').Deck['subdecks'],
 *   selectedIndexes: number[],
 *   onChange: (selectedIndexes: number[]) => void,
 * }} props
 */
export function SubdeckRow({ subdecks, selectedIndexes, onChange }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const isNarrowWindow = useIsNarrowWindow();

  async function chooseSubdecks() {
    const indexes = await showModal(SubdeckModal, { subdecks, selectedIndexes });
    if (indexes) {
      onChange(indexes);
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={isNarrowWindow ? undefined : 'list'}
        title={t('decks.subdecks.title')}
        subtitle={t('decks.subdecks.summary', {
          selected: selectedIndexes.length,
          total: subdecks.length,
        })}
        onPress={chooseSubdecks}
      />
    </ListGroup>
  );
}
