import * as v from 'valibot';

import { InvalidBackupError } from './InvalidBackupError';
import { NewerFormatError } from '../../platform/errors';
import { RUN_PREFERENCE_RANGES } from '../pomodoro/runPreferences';
import { createIntegerSchema, SETTINGS_SCHEMA } from '../settings/settingsSchema';

/**
 * The AsyncStorage values of a backup. Every key is saved, whether or not `schemas` validates it,
 * except `deviceKeys`: each phone goes through onboarding for its own permissions, and strict mode
 * starts only after the student has read its terms.
 */
const BACKUP_STORES = [
  {
    name: 'settings',
    getStore: (runtime) => runtime.settingsStore,
    schemas: SETTINGS_SCHEMA.entries,
    deviceKeys: ['hasCompletedOnboarding', 'isStrictModeEnabled', 'strictModeEndsAt'],
  },
  {
    name: 'pomodoro',
    getStore: (runtime) => runtime.pomodoro.preferencesStore,
    schemas: Object.fromEntries(
      Object.entries(RUN_PREFERENCE_RANGES).map(([key, range]) => [
        key,
        createIntegerSchema(range),
      ]),
    ),
    deviceKeys: [],
  },
];

/** @typedef {import('../createRuntime').Runtime} Runtime */
/** @typedef {Record<string, { version: number, state: object }>} StoreValues By store name. */

function omitKeys(state, keys) {
  return Object.fromEntries(Object.entries(state).filter(([key]) => !keys.includes(key)));
}

/**
 * @param {Runtime} runtime
 * @returns {StoreValues}
 */
export function getStoreValues(runtime) {
  return Object.fromEntries(
    BACKUP_STORES.map(({ name, getStore, deviceKeys }) => {
      const { version, getState } = getStore(runtime);
      return [name, { version, state: omitKeys(getState(), deviceKeys) }];
    }),
  );
}

/**
 * Upgrades and validates the values of a backup. A store that the backup lacks is left out.
 *
 * @param {Runtime} runtime
 * @param {StoreValues} storeValues
 * @returns {{ store: import('../../platform/storage/loadPersistedStore').PersistedStore<object>, state: object }[]}
 * @throws {InvalidBackupError}
 */
export function parseStoreValues(runtime, storeValues) {
  try {
    return BACKUP_STORES.filter(({ name }) => storeValues[name]).map(
      ({ name, getStore, schemas, deviceKeys }) => {
        const store = getStore(runtime);
        const state = v.parse(v.looseObject(schemas), store.upgradeState(storeValues[name]));
        return { store, state: omitKeys(state, deviceKeys) };
      },
    );
  } catch (cause) {
    throw new InvalidBackupError(cause instanceof NewerFormatError ? 'newer' : 'altered', {
      cause,
    });
  }
}
