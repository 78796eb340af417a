import pLimit from 'p-limit';

import { migrateDatabase } from './migrateDatabase';

/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase,
 *   'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'>} Connection
 */

/**
 * @typedef {object} Database
 * @property {<T>(read: (connection: Connection) => Promise<T>) => Promise<T>} runRead
 * @property {<T>(write: (connection: Connection) => Promise<T>) => Promise<T>} runTransaction
 * @property {(listener: () => void) => () => void} subscribeToCommits
 */

/**
 * Migrates `connection` and serializes all access to it.
 *
 * expo-sqlite lets statements of overlapping transactions interleave on one connection, so every
 * read and transaction waits in one queue. A callback that calls `runRead` or `runTransaction`
 * deadlocks: it must use the connection that it receives.
 *
 * @param {Connection} connection
 * @returns {Promise<Database>}
 */
export async function openDatabase(connection) {
  const enqueue = pLimit(1);
  const commitListeners = new Set();

  async function executeTransaction(write) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await write(connection);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not mask `error`.
      await Promise.allSettled([connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }

  const database = {
    runRead: (read) => enqueue(() => read(connection)),
    async runTransaction(write) {
      const result = await enqueue(() => executeTransaction(write));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateDatabase(database);
  return database;
}
