import * as v from 'valibot';

import {
  MINUTES_PER_ANSWER_RANGE,
  NEW_ITEMS_PER_DAY_RANGE,
  UNLOCK_DURATIONS_MINUTES,
} from './settingsLimits';

function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** The settings that the student chooses. Parsing drops every other key. */
export const SETTINGS_SCHEMA = v.object({
  defaultUnlockMinutes: v.picklist(UNLOCK_DURATIONS_MINUTES),
  newItemsPerDay: createIntegerSchema(NEW_ITEMS_PER_DAY_RANGE),
  minutesByDifficulty: v.pipe(
    v.array(createIntegerSchema(MINUTES_PER_ANSWER_RANGE)),
    v.length(3),
    v.check(([easy, medium, hard]) => easy <= medium && medium <= hard),
  ),
});
