import { randomBytes } from 'node:crypto';
import { parseConfig, readEnvironment } from '../src/config.js';
import { connectDatabase } from '../src/database/connectDatabase.js';
import { DEVELOPMENT_SETTINGS } from './developmentSettings.js';

/**
 * Creates an empty schema in the development database.
 *
 * @returns {Promise<{ databaseUrl: string, pool: import('pg').Pool, drop: () => Promise<void> }>}
 *   `databaseUrl` and `pool` see only the new schema.
 */
export async function createTemporarySchema() {
  const { DATABASE_URL } = { ...DEVELOPMENT_SETTINGS, ...readEnvironment() };
  const schemaName = `test_${randomBytes(8).toString('hex')}`;
  const url = new URL(parseConfig({ DATABASE_URL }).DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);

  const pool = await connectDatabase(url.href);
  await pool.query(`CREATE SCHEMA ${schemaName}`);

  async function drop() {
    await pool.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await pool.end();
  }

  return { databaseUrl: url.href, pool, drop };
}
