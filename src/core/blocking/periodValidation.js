import * as v from 'valibot';

import { hasFreeMinute, MINUTES_PER_DAY } from './lockPeriods';

export const MAX_PERIOD_COUNT = 20;
export const MAX_PERIOD_NAME_LENGTH = 30;

/** The times that a new period of each kind starts with. */
export const PERIOD_PRESETS = {
  bedtime: { weekdays: [0, 1, 2, 3, 4, 5, 6], startMinute: 23 * 60, endMinute: 7 * 60 },
  classes: { weekdays: [1, 2, 3, 4, 5], startMinute: 8 * 60 + 30, endMinute: 15 * 60 },
  custom: { weekdays: [1, 2, 3, 4, 5], startMinute: 17 * 60, endMinute: 19 * 60 },
};

/** @typedef {import('./lockPeriods').LockPeriod} LockPeriod */

/**
 * @param {LockPeriod} period
 * @param {LockPeriod[]} otherPeriods
 * @returns {{ name?: 'emptyName', weekdays?: 'noWeekday', times?: 'equalTimes' | 'noFreeMinute' }}
 *   An error code for each invalid field.
 */
export function validatePeriod(period, otherPeriods) {
  return {
    ...(period.name.trim() === '' && { name: 'emptyName' }),
    ...(period.weekdays.length === 0 && { weekdays: 'noWeekday' }),
    ...(!hasFreeMinute([period, ...otherPeriods]) && { times: 'noFreeMinute' }),
    ...(period.startMinute === period.endMinute && { times: 'equalTimes' }),
  };
}

const createIndexSchema = (count) =>
  v.pipe(v.number(), v.integer(), v.minValue(0), v.ltValue(count));

const PERIOD_SCHEMA = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.maxLength(MAX_PERIOD_NAME_LENGTH)),
  kind: v.picklist(Object.keys(PERIOD_PRESETS)),
  weekdays: v.pipe(v.array(createIndexSchema(7)), v.maxLength(7)),
  startMinute: createIndexSchema(MINUTES_PER_DAY),
  endMinute: createIndexSchema(MINUTES_PER_DAY),
  isEnabled: v.boolean(),
});

/** The valid values of the `lockPeriods` setting. */
export const LOCK_PERIODS_SCHEMA = v.config(
  v.pipe(
    v.array(PERIOD_SCHEMA),
    v.maxLength(MAX_PERIOD_COUNT),
    v.checkItems(
      (period, _, periods) => Object.keys(validatePeriod(period, periods)).length === 0,
      'Each of lockPeriods must pass validatePeriod',
    ),
  ),
  { abortPipeEarly: true },
);
