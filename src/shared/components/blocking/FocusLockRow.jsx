import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../../core/settings/saveSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { ToggleSwitch } from '../forms/ToggleSwitch';
import { ListRow } from '../layout/ListRow';

/**
 * The switch of the focus rule.
 *
 * @param {{ subtitle: string }} props
 */
export function FocusLockRow({ subtitle }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isFocusLockEnabled } = useSettings();
  const [saveRule] = useAsyncAction((isEnabled) =>
    saveSettings(runtime, { isFocusLockEnabled: isEnabled }),
  );
  const title = t('blocking.focusLock.title');
  return (
    <ListRow
      icon="timer"
      tone="success"
      title={title}
      subtitle={subtitle}
      accessory={<ToggleSwitch label={title} value={isFocusLockEnabled} onValueChange={saveRule} />}
    />
  );
}
