import pLimit from 'p-limit';

import { migrateDatabase } from './migrateDatabase';

/** Without a limit, the write-ahead log keeps the size of the largest transaction. */
const MAX_IDLE_LOG_BYTES = 8 * 1024 * 1024;
/** The default 2 MB cache is smaller than the primary key index of 50,000 items. */
const BULK_CACHE_KIB = 16 * 1024;

/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase,
 *   'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'>} Connection
 */

/**
 * @typedef {object} Database
 * @property {<T>(read: (connection: Connection) => Promise<T>) => Promise<T>} runRead
 * @property {<T>(write: (connection: Connection) => Promise<T>) => Promise<T>} runTransaction
 * @property {<T>(write: (connection: Connection) => Promise<T>) => Promise<T>} runBulkTransaction
 *   A transaction with foreign keys off, in which an unconditional DELETE truncates its table
 *   instead of visiting every row. Nothing cascades, and `write` must keep the references valid.
 * @property {() => Promise<void>} vacuum Removes deleted content from the file and its log.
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

  async function executeBulkTransaction(write) {
    const { cache_size: cacheSize } = await connection.getFirstAsync('PRAGMA cache_size');
    await connection.execAsync(`PRAGMA foreign_keys = OFF; PRAGMA cache_size = -${BULK_CACHE_KIB}`);
    try {
      return await executeTransaction(write);
    } finally {
      await connection.execAsync(`PRAGMA foreign_keys = ON; PRAGMA cache_size = ${cacheSize}`);
    }
  }

  async function enqueueCommit(execute, write) {
    const result = await enqueue(() => execute(write));
    commitListeners.forEach((listener) => listener());
    return result;
  }

  const database = {
    runRead: (read) => enqueue(() => read(connection)),
    runTransaction: (write) => enqueueCommit(executeTransaction, write),
    runBulkTransaction: (write) => enqueueCommit(executeBulkTransaction, write),
    vacuum: () => enqueue(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };

  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = ${MAX_IDLE_LOG_BYTES};
    PRAGMA foreign_keys = ON;
  `);
  await migrateDatabase(database);
  return database;
}
