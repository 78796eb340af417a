import { openDatabaseAsync } from 'expo-sqlite';

import { reuseWriteStatements } from '../database/reuseWriteStatements';

// On Android a second handle shares the native connection, which closes when either is collected.
let connection;

/** @returns {Promise<import('../database/openDatabase').Connection>} */
export async function openSqliteConnection() {
  connection ??= reuseWriteStatements(await openDatabaseAsync('unlatch.db'));
  return connection;
}
