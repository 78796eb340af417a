import { useTranslation } from 'react-i18next';

import { formatSelectionCounts } from '../../../core/blocking/formatSelectionCounts';
import { ToggleSwitch } from '../../../shared/components/forms/ToggleSwitch';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { DelayedConfirmationModal } from '../../../shared/components/overlays/DelayedConfirmationModal';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/**
 * @param {{
 *   isEnabled: boolean,
 *   selectionCounts: import('../../../platform/services/screenTime/createSelectionOperations').SelectionCounts,
 *   onChooseApps: () => void,
 * }} props
 */
export function BlockingOptionList({ isEnabled, selectionCounts, onChooseApps }) {
  const { t } = useTranslation();
  const { blocking } = useRuntime();
  const { showModal } = useOverlays();

  function confirmDisabling() {
    return showModal(DelayedConfirmationModal, {
      title: t('blocking.confirmation.turnOffTitle'),
      message: t('blocking.confirmation.turnOffMessage'),
      confirmLabel: t('blocking.confirmation.turnOff'),
    });
  }

  const [setEnabled] = useAsyncAction(async (shouldEnable) => {
    if (shouldEnable || (await confirmDisabling())) {
      await blocking.setEnabled(shouldEnable);
    }
  });

  const enabledSwitch = (
    <ToggleSwitch label={t('blocking.toggle.title')} value={isEnabled} onValueChange={setEnabled} />
  );

  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark"
        title={t('blocking.toggle.title')}
        subtitle={t('blocking.toggle.subtitle')}
        accessory={enabledSwitch}
      />
      <ListRow
        icon="apps"
        tone="streak"
        title={t('blocking.chooseApps')}
        subtitle={formatSelectionCounts(selectionCounts)}
        onPress={onChooseApps}
      />
    </ListGroup>
  );
}
