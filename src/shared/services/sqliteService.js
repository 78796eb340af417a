import { openDatabaseAsync } from 'expo-sqlite';

/** @returns {Promise<import('../database/openDatabase').Connection>} */
export function openSqliteConnection() {
  return openDatabaseAsync('unlatch.db');
}
