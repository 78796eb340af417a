// Settings are outside SQLite. A restore commits them to `pending_restore` together with its rows,
// and copies them out afterwards, so that a kill at any point leaves all old or all new data.
import { parseStoreValues } from './backupStores';
import { insertRows } from '../../platform/database/insertRows';

/**
 * @param {import('../../platform/database/openDatabase').Connection} connection
 * @param {import('./backupStores').StoreValues} storeValues
 * @returns {Promise<void>}
 */
export function insertPendingRestore(connection, storeValues) {
  return insertRows(connection, 'pending_restore', [{ storeValues: JSON.stringify(storeValues) }]);
}

/**
 * Saves the settings of a committed restore, if there is one. It is idempotent.
 *
 * @param {import('../createRuntime').Runtime} runtime
 * @returns {Promise<void>}
 */
export async function applyPendingRestore(runtime) {
  const { database } = runtime;
  const row = await database.runRead((connection) =>
    connection.getFirstAsync('SELECT storeValues FROM pending_restore'),
  );
  if (!row) {
    return;
  }
  for (const { store, state } of parseStoreValues(runtime, JSON.parse(row.storeValues))) {
    await store.saveState(state);
  }
  await database.runTransaction((connection) => connection.runAsync('DELETE FROM pending_restore'));
}
