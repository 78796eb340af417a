import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { NewerFormatError } from '../errors';

/**
 * @template State
 * @typedef {import('zustand').StoreApi<State> & {
 *   version: number,
 *   upgradeState: (storedValue: { version: number, state: object }) => State,
 *   saveState: (changes: Partial<State>) => Promise<void>,
 *   resetState: () => Promise<void>,
 * }} PersistedStore `upgradeState` is pure, and throws `NewerFormatError` for a later version.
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
 * @param {((state: object) => object)[]} [upgradeSteps] Append only: the first converts version 1
 *   to version 2, so the value's version is one more than their number.
 * @returns {Promise<PersistedStore<State>>}
 */
export async function loadPersistedStore(
  keyValueStorage,
  storageKey,
  defaultState,
  upgradeSteps = [],
) {
  const version = upgradeSteps.length + 1;

  function upgradeState(storedValue) {
    if (storedValue.version > version) {
      throw new NewerFormatError(storageKey, storedValue.version, version);
    }
    const upgradedState = upgradeSteps
      .slice(storedValue.version - 1)
      .reduce((state, applyStep) => applyStep(state), storedValue.state);
    return { ...defaultState, ...upgradedState };
  }

  const json = await keyValueStorage.getItem(storageKey);
  const store = createStore(() => (json ? upgradeState(JSON.parse(json)) : defaultState));
  const enqueueWrite = pLimit(1);

  return {
    ...store,
    version,
    upgradeState,
    saveState: (changes) =>
      enqueueWrite(async () => {
        const state = { ...store.getState(), ...changes };
        await keyValueStorage.setItem(storageKey, JSON.stringify({ version, state }));
        store.setState(state);
      }),
    resetState: () =>
      enqueueWrite(async () => {
        await keyValueStorage.removeItem(storageKey);
        store.setState(defaultState, true);
      }),
  };
}
