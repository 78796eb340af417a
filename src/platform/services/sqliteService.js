import { openDatabaseAsync } from 'expo-sqlite';

import { reuseStatements } from '../database/reuseStatements';

export const DATABASE_NAME = 'unlatch.db';

// On Android a second handle shares the native connection, which closes when either is collected.
let connection;

/** @returns {Promise<import('../database/openDatabase').Connection>} */
export async function openSqliteConnection() {
  connection ??= reuseStatements(await openDatabaseAsync(DATABASE_NAME));
  return connection;
}
