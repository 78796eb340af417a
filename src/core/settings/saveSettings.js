import * as v from 'valibot';

import { SETTINGS_SCHEMA } from './settingsSchema';
import { freesLockedMinute } from '../blocking/lockPeriods';
import { assertStrictModeOff } from '../blocking/strictMode';

/** For each setting that strict mode protects, whether a change from `value` loosens it. */
const LOOSENING_CHECKS = {
  isFocusLockEnabled: (value, nextValue) => value && !nextValue,
  isStrictModeEnabled: (value, nextValue) => value && !nextValue,
  lockPeriods: freesLockedMinute,
  minutesByDifficulty: (value, nextValue) =>
    nextValue.some((minutes, index) => minutes > value[index]),
  strictModeEndsAt: (_, nextValue) => nextValue !== null,
};

/**
 * Stores a change that the student made. It rejects, and stores nothing, if a value is invalid or
 * if strict mode is on and the change loosens a rule.
 *
 * @param {Pick<import('../createRuntime').Dependencies, 'settingsStore'>} dependencies
 * @param {Partial<import('./settingsStore').Settings>} changes
 * @returns {Promise<void>}
 */
export async function saveSettings({ settingsStore }, changes) {
  const settings = settingsStore.getState();
  v.assert(SETTINGS_SCHEMA, { ...settings, ...changes });
  for (const [key, nextValue] of Object.entries(changes)) {
    if (LOOSENING_CHECKS[key]?.(settings[key], nextValue)) {
      assertStrictModeOff(settings, Date.now(), `Loosening ${key}`);
    }
  }
  await settingsStore.saveState(changes);
}
