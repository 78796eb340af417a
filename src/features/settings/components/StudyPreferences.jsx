import { useTranslation } from 'react-i18next';

import { NewItemLimitModal } from './NewItemLimitModal';
import { saveSettings } from '../../../core/settings/saveSettings';
import { setDifficultyMinutes } from '../../../core/settings/setDifficultyMinutes';
import {
  MINUTES_PER_ANSWER_RANGE,
  NEW_ITEMS_PER_DAY_RANGE,
  UNLOCK_DURATIONS_MINUTES,
} from '../../../core/settings/settingsLimits';
import { NumberStepper } from '../../../shared/components/forms/NumberStepper';
import { SegmentedControl } from '../../../shared/components/forms/SegmentedControl';
import { SectionFootnote } from '../../../shared/components/labels/SectionFootnote';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsNarrowWindow } from '../../../shared/hooks/useIsNarrowWindow';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { useSettings } from '../../../shared/hooks/useSettings';

const DIFFICULTY_ROWS = [
  { difficulty: 1, icon: 'leaf', tone: 'success' },
  { difficulty: 2, icon: 'flash', tone: 'streak' },
  { difficulty: 3, icon: 'barbell', tone: 'error' },
];
const NEW_ITEM_STEP = 5;

/** The default unlock length, the minutes per difficulty and the daily new-item limit. */
export function StudyPreferences() {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const { defaultUnlockMinutes, minutesByDifficulty, newItemsPerDay } = useSettings();
  const runtime = useRuntime();
  // In a narrow window, a row has no room for both an icon and a stepper.
  const hasIcons = !useIsNarrowWindow();
  const [saveChanges] = useAsyncAction((changes) => saveSettings(runtime, changes));

  function saveMinutes(difficulty, minutes) {
    saveChanges({
      minutesByDifficulty: setDifficultyMinutes(minutesByDifficulty, difficulty, minutes),
    });
  }

  return (
    <>
      <SectionHeading title={t('settings.defaultUnlock')} />
      <SegmentedControl
        label={t('settings.defaultUnlock')}
        options={UNLOCK_DURATIONS_MINUTES.map((count) => ({
          value: count,
          label: t('common.minutes', { count }),
        }))}
        value={defaultUnlockMinutes}
        onChange={(minutes) => saveChanges({ defaultUnlockMinutes: minutes })}
      />

      <SectionHeading title={t('settings.minutes.heading')} />
      <ListGroup>
        {DIFFICULTY_ROWS.map(({ difficulty, icon, tone }) => (
          <ListRow
            key={difficulty}
            icon={hasIcons ? icon : undefined}
            tone={tone}
            title={t(`common.difficulty.${difficulty}`)}
            accessory={
              <NumberStepper
                label={t(`settings.minutes.label.${difficulty}`)}
                value={minutesByDifficulty[difficulty - 1]}
                {...MINUTES_PER_ANSWER_RANGE}
                onChange={(minutes) => saveMinutes(difficulty, minutes)}
              />
            }
          />
        ))}
      </ListGroup>
      <SectionFootnote text={t('settings.minutes.footnote')} />

      <SectionHeading title={t('settings.newItems.heading')} />
      <ListGroup>
        <ListRow
          icon={hasIcons ? 'sparkles' : undefined}
          title={t('settings.newItems.title')}
          accessory={
            <NumberStepper
              label={t('settings.newItems.title')}
              value={newItemsPerDay}
              {...NEW_ITEMS_PER_DAY_RANGE}
              step={NEW_ITEM_STEP}
              onChange={(limit) => saveChanges({ newItemsPerDay: limit })}
              onValuePress={() => showModal(NewItemLimitModal)}
            />
          }
        />
      </ListGroup>
      <SectionFootnote text={t('settings.newItems.footnote')} />
    </>
  );
}
