import { loadPersistedStore } from '../../platform/storage/loadPersistedStore';

/**
 * @typedef {object} Settings
 * @property {boolean} hasCompletedOnboarding
 * @property {5 | 15 | 30} defaultUnlockMinutes
 * @property {number} newItemsPerDay
 * @property {number | null} reminderMinute Minutes since midnight; null for no daily reminder.
 * @property {[number, number, number]} minutesByDifficulty
 * @property {import('../blocking/lockPeriods').LockPeriod[]} lockPeriods
 * @property {boolean} isFocusLockEnabled
 * @property {boolean} isStrictModeEnabled Read it through `isStrictModeOn`.
 * @property {number | null} strictModeEndsAt Epoch milliseconds.
 */

/** @type {Settings} */
const DEFAULT_SETTINGS = {
  hasCompletedOnboarding: false,
  defaultUnlockMinutes: 15,
  newItemsPerDay: 20,
  reminderMinute: null,
  minutesByDifficulty: [1, 2, 3],
  lockPeriods: [],
  isFocusLockEnabled: false,
  isStrictModeEnabled: false,
  strictModeEndsAt: null,
};

/**
 * @param {Parameters<typeof loadPersistedStore>[0]} keyValueStorage
 * @returns {Promise<import('../../platform/storage/loadPersistedStore').PersistedStore<Settings>>}
 */
export function loadSettingsStore(keyValueStorage) {
  return loadPersistedStore(keyValueStorage, 'unlatch.settings', DEFAULT_SETTINGS);
}
