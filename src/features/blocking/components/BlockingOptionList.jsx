import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { DelayedConfirmationModal } from '../../../shared/blocking/DelayedConfirmationModal';
import { formatSelectionCounts } from '../../../shared/blocking/formatSelectionCounts';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

/**
 * @param {{
 *   isEnabled: boolean,
 *   selectionCounts: import('../../../shared/services/screenTimeService').SelectionCounts,
 *   onChooseApps: () => void,
 * }} props
 */
export function BlockingOptionList({ isEnabled, selectionCounts, onChooseApps }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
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
    <Switch
      aria-label={t('blocking.toggle.title')}
      value={isEnabled}
      onValueChange={setEnabled}
      trackColor={{ true: palette.primary, false: palette.inputOutline }}
      thumbColor={palette.onBrand}
    />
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
