import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../errors.js';
import { connectDatabase } from './connectDatabase.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

/**
 * Applies the pending migrations to the connection's current schema. Concurrent calls wait for
 * each other.
 *
 * @param {string} databaseUrl
 * @returns {Promise<string[]>} The names of the applied migrations.
 */
export async function migrateDatabase(databaseUrl) {
  const pool = await connectDatabase(databaseUrl);
  const client = await pool.connect();
  try {
    const { rows } = await client.query('SELECT current_schema() AS name');
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      schema: rows[0].name,
      migrationsTable: MIGRATIONS_TABLE,
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
    await pool.end();
  }
}

async function listAppliedMigrations(pool) {
  const table = await pool.query('SELECT to_regclass($1) AS name', [MIGRATIONS_TABLE]);
  if (table.rows[0].name === null) {
    return [];
  }
  const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map((row) => row.name);
}

/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 * @throws {StartupError} If a migration is pending.
 */
export async function assertMigrated(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingName = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .find((name) => !appliedNames.includes(name));
  if (pendingName) {
    throw new StartupError(`migration ${pendingName} is pending; run "npm run migrate"`);
  }
}
