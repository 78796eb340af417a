import { openDatabaseAsync } from 'expo-sqlite';

import { reuseWriteStatements } from '../database/reuseWriteStatements';

export const DATABASE_NAME = 'unlatch.db';

// On Android a second handle shares the native connection, which closes when either is collected.
let connection;

/** @returns {Promise<import('../database/openDatabase').Connection>} */
export async function openSqliteConnection() {
  connection ??= reuseWriteStatements(await openDatabaseAsync(DATABASE_NAME));
  return connection;
}
