import { createStore } from 'zustand/vanilla';

/** @typedef {Pick<Storage, 'getItem' | 'setItem'>} DeviceStorage */

/**
 * Holds state that the operating system keeps while the app is killed. The preview passes
 * `localStorage`, so that the state survives a reload; a test passes nothing and keeps the fake.
 *
 * @template State
 * @param {DeviceStorage | undefined} deviceStorage
 * @param {string} storeName
 * @param {State} initialState JSON values only.
 * @returns {import('zustand').StoreApi<State>}
 */
export function createDeviceStore(deviceStorage, storeName, initialState) {
  const storageKey = `fakeDevice.${storeName}`;
  const storedState = JSON.parse(deviceStorage?.getItem(storageKey) ?? '{}');
  const store = createStore(() => ({ ...initialState, ...storedState }));
  store.subscribe((state) => deviceStorage?.setItem(storageKey, JSON.stringify(state)));
  return store;
}
