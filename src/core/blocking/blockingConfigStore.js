import { loadPersistedStore } from '../../platform/storage/loadPersistedStore';

/**
 * @typedef {object} BlockingConfig
 * @property {boolean} hasRequestedAuthorization iOS can report `notDetermined` after a refusal.
 * @property {boolean} isEnabled Never true while `selectionToken` is null.
 * @property {boolean} isSelectionInvalid True from a revocation or a restore until apps are chosen.
 * @property {string | null} selectionToken The opaque selection of Apple's picker; null if empty.
 */

/**
 * @param {Parameters<typeof loadPersistedStore>[0]} keyValueStorage
 * @returns {Promise<import('../../platform/storage/loadPersistedStore').PersistedStore<BlockingConfig>>}
 */
export function loadBlockingConfigStore(keyValueStorage) {
  return loadPersistedStore(keyValueStorage, 'unlatch.blocking', {
    hasRequestedAuthorization: false,
    isEnabled: false,
    isSelectionInvalid: false,
    selectionToken: null,
  });
}
