import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RUN_PREFERENCE_RANGES } from '../../../core/pomodoro/runPreferences';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { NumberStepper } from '../../../shared/components/forms/NumberStepper';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { ModalSheet } from '../../../shared/components/overlays/ModalSheet';
import { Callout } from '../../../shared/components/states/Callout';
import { formatRunDuration } from '../formatRunDuration';

const DURATION_PRESETS = {
  short: { workMinutes: 15, breakMinutes: 3 },
  classic: { workMinutes: 25, breakMinutes: 5 },
  long: { workMinutes: 50, breakMinutes: 10 },
};

/** @typedef {import('../../../core/pomodoro/runPreferences').RunPreferences} RunPreferences */

function findPresetName({ workMinutes, breakMinutes }) {
  return Object.keys(DURATION_PRESETS).find((presetName) => {
    const preset = DURATION_PRESETS[presetName];
    return preset.workMinutes === workMinutes && preset.breakMinutes === breakMinutes;
  });
}

/**
 * A form for `showModal`, which resolves to the edited preferences if they are saved.
 *
 * @param {{
 *   preferences: RunPreferences,
 *   isRunActive: boolean,
 *   onClose: (editedPreferences?: RunPreferences) => void,
 * }} props
 */
export function RunPreferencesModal({ preferences, isRunActive, onClose }) {
  const { t } = useTranslation();
  const [editedPreferences, setEditedPreferences] = useState(preferences);
  const mergePreferences = (changes) => setEditedPreferences({ ...editedPreferences, ...changes });

  return (
    <ModalSheet title={t('pomodoro.preferences.title')} onClose={onClose}>
      <SegmentedControl
        label={t('pomodoro.preferences.presets')}
        options={Object.keys(DURATION_PRESETS).map((presetName) => ({
          value: presetName,
          label: t(`pomodoro.preferences.preset.${presetName}`),
        }))}
        value={findPresetName(editedPreferences)}
        onChange={(presetName) => mergePreferences(DURATION_PRESETS[presetName])}
      />
      <ListGroup>
        {Object.entries(RUN_PREFERENCE_RANGES).map(([fieldName, range]) => (
          <ListRow
            key={fieldName}
            title={t(`pomodoro.preferences.${fieldName}`)}
            accessory={
              <NumberStepper
                {...range}
                label={t(`pomodoro.preferences.${fieldName}`)}
                value={editedPreferences[fieldName]}
                onChange={(value) => mergePreferences({ [fieldName]: value })}
              />
            }
          />
        ))}
      </ListGroup>
      <StyledText variant="caption" color="onSurfaceVariant" isCentered>
        {t('pomodoro.preferences.summary', {
          workDuration: formatRunDuration({ ...editedPreferences, breakMinutes: 0 }),
          totalDuration: formatRunDuration(editedPreferences),
        })}
      </StyledText>
      {isRunActive && (
        <Callout icon="information-circle" title={t('pomodoro.preferences.appliesLater')} />
      )}
      <AppButton label={t('common.save')} onPress={() => onClose(editedPreferences)} />
    </ModalSheet>
  );
}
