import * as v from 'valibot';

import {
  MINUTES_PER_ANSWER_RANGE,
  NEW_ITEMS_PER_DAY_RANGE,
  UNLOCK_DURATIONS_MINUTES,
} from './settingsLimits';
import { MINUTES_PER_DAY } from '../blocking/lockPeriods';
import { LOCK_PERIODS_SCHEMA } from '../blocking/periodValidation';

/**
 * @param {{ min: number, max: number }} range
 * @returns {import('valibot').GenericSchema<number>}
 */
export function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** The valid values of the settings, for the form and for a backup. */
export const SETTINGS_SCHEMA = v.object({
  defaultUnlockMinutes: v.picklist(UNLOCK_DURATIONS_MINUTES),
  newItemsPerDay: createIntegerSchema(NEW_ITEMS_PER_DAY_RANGE),
  reminderMinute: v.nullable(createIntegerSchema({ min: 0, max: MINUTES_PER_DAY - 1 })),
  lockPeriods: LOCK_PERIODS_SCHEMA,
  isFocusLockEnabled: v.boolean(),
  minutesByDifficulty: v.pipe(
    v.array(createIntegerSchema(MINUTES_PER_ANSWER_RANGE)),
    v.length(3),
    v.check(([easy, medium, hard]) => easy <= medium && medium <= hard),
  ),
});
