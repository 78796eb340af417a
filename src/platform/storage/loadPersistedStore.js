import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { NewerFormatError } from '../errors';

const FORMAT_VERSION = 1;

/**
 * @template State
 * @typedef {import('zustand').StoreApi<State> & {
 *   saveState: (changes: Partial<State>) => Promise<void>,
 *   resetState: () => Promise<void>,
 * }} PersistedStore
 */

/**
 * Loads a store from `storageKey`. `saveState` writes before it changes the state, so a failed
 * write rejects and no screen shows a value that was not stored.
 *
 * @template State
 * @param {Pick<import('@react-native-async-storage/async-storage').AsyncStorageStatic,
 *   'getItem' | 'setItem' | 'removeItem'>} keyValueStorage
 * @param {string} storageKey
 * @param {State} defaultState Also fills the keys that an earlier release did not store.
 * @returns {Promise<PersistedStore<State>>}
 */
export async function loadPersistedStore(keyValueStorage, storageKey, defaultState) {
  const stored = JSON.parse(await keyValueStorage.getItem(storageKey));
  if (stored?.version > FORMAT_VERSION) {
    throw new NewerFormatError(storageKey, stored.version, FORMAT_VERSION);
  }
  const store = createStore(() => ({ ...defaultState, ...stored?.state }));
  const enqueueWrite = pLimit(1);

  return {
    ...store,
    saveState: (changes) =>
      enqueueWrite(async () => {
        const state = { ...store.getState(), ...changes };
        await keyValueStorage.setItem(
          storageKey,
          JSON.stringify({ version: FORMAT_VERSION, state }),
        );
        store.setState(state);
      }),
    resetState: () =>
      enqueueWrite(async () => {
        await keyValueStorage.removeItem(storageKey);
        store.setState(defaultState, true);
      }),
  };
}
