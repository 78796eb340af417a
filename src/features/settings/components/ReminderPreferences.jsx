import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { saveSettings } from '../../../core/settings/saveSettings';
import { formatDayMinute } from '../../../platform/i18n/formatters';
import { ToggleSwitch } from '../../../shared/components/forms/ToggleSwitch';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useEnableNotifications } from '../../../shared/hooks/useEnableNotifications';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useTimePicker } from '../../../shared/hooks/useTimePicker';

const DEFAULT_REMINDER_MINUTE = 18 * 60;

/** The switch and the time of the daily reminder. */
export function ReminderPreferences() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { reminderMinute } = useSettings();
  const pickTime = useTimePicker();
  const enableNotifications = useEnableNotifications();
  const permission = useStore(runtime.blocking.store, (state) => state.notificationPermission);
  const isEnabled = reminderMinute !== null;

  const [setEnabled] = useAsyncAction(async (shouldEnable) => {
    if (shouldEnable && permission === 'undetermined') {
      await enableNotifications();
    }
    await saveSettings(runtime, { reminderMinute: shouldEnable ? DEFAULT_REMINDER_MINUTE : null });
  });

  const [editTime] = useAsyncAction(async () => {
    const pickedMinute = await pickTime({ title: t('plan.reminder.label'), value: reminderMinute });
    if (pickedMinute !== undefined) {
      await saveSettings(runtime, { reminderMinute: pickedMinute });
    }
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="notifications"
          tone="streak"
          title={t('plan.reminder.label')}
          subtitle={t('plan.reminder.hint')}
          accessory={
            <ToggleSwitch
              label={t('plan.reminder.label')}
              value={isEnabled}
              onValueChange={setEnabled}
            />
          }
        />
        {isEnabled && (
          <ListRow
            icon="time"
            title={t('plan.reminder.time')}
            accessory={<TonePill label={formatDayMinute(reminderMinute)} />}
            onPress={editTime}
          />
        )}
      </ListGroup>
      {isEnabled && permission !== 'granted' && (
        <ListGroup>
          <ListRow
            icon="notifications-off"
            tone="warning"
            title={t('plan.reminder.allow')}
            subtitle={t('plan.reminder.allowHint')}
            onPress={enableNotifications}
          />
        </ListGroup>
      )}
    </>
  );
}
