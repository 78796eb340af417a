import { loadPersistedStore } from '../../platform/storage/loadPersistedStore';

/** @typedef {{ workMinutes: number, breakMinutes: number, cycleCount: number }} RunPreferences */

/** @type {RunPreferences} */
const DEFAULT_RUN_PREFERENCES = { workMinutes: 25, breakMinutes: 5, cycleCount: 4 };

export const RUN_PREFERENCE_RANGES = {
  workMinutes: { min: 5, max: 90, step: 5 },
  breakMinutes: { min: 1, max: 30 },
  // A cycle schedules two notifications, and iOS keeps at most 64 pending per app.
  cycleCount: { min: 1, max: 12 },
};

/**
 * @param {Parameters<typeof loadPersistedStore>[0]} keyValueStorage
 * @returns {Promise<import('../../platform/storage/loadPersistedStore').PersistedStore<RunPreferences>>}
 */
export function loadRunPreferencesStore(keyValueStorage) {
  return loadPersistedStore(keyValueStorage, 'unlatch.pomodoro', DEFAULT_RUN_PREFERENCES);
}
