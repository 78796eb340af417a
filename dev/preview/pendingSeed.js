import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { deleteAllData } from '../../src/core/backup/deleteAllData';
import { createRuntime } from '../../src/core/createRuntime';
import { DATABASE_NAME } from '../../src/platform/services/sqliteService';
import { loadSampleStudent } from '../sampleStudent/loadSampleStudent';
import { applySeed } from '../seeds/applySeed';

const PENDING_SEED_KEY = 'preview.pendingSeed';

/**
 * @typedef {import('../seeds/applySeed').Seed & {
 *   hasSampleStudent?: boolean,
 *   databaseUrl?: string,
 * }} PreviewSeed The sample student, or the SQLite file at `databaseUrl`, first replaces all rows.
 */

async function replaceDatabase(databaseUrl) {
  const response = await fetch(databaseUrl);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await backupDatabaseAsync({
    sourceDatabase,
    destDatabase: await openDatabaseAsync(DATABASE_NAME),
  });
  await sourceDatabase.closeAsync();
}

/**
 * @param {PreviewSeed} seed
 * @returns {void}
 */
export function reloadWithSeed(seed) {
  sessionStorage.setItem(PENDING_SEED_KEY, JSON.stringify(seed));
  location.reload();
}

/**
 * Applies, once and before the app opens the database, a seed left in `sessionStorage`.
 *
 * @param {import('../../src/platform/services/createDeviceServices').Services} services
 * @returns {Promise<void>}
 */
export async function applyPendingSeed(services) {
  const seed = JSON.parse(sessionStorage.getItem(PENDING_SEED_KEY));
  if (!seed) {
    return;
  }
  sessionStorage.removeItem(PENDING_SEED_KEY);
  if (seed.databaseUrl) {
    await replaceDatabase(seed.databaseUrl);
  }
  const runtime = await createRuntime(services);
  if (seed.hasSampleStudent) {
    await deleteAllData(runtime);
    await loadSampleStudent(runtime, Date.now());
  }
  await applySeed(runtime, seed);
}
