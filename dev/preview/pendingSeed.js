import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { createRuntime } from '../../src/shared/createRuntime';
import { loadSampleStudent } from '../sampleStudent/loadSampleStudent';
import { applySeed } from '../seeds/applySeed';

const PENDING_SEED_KEY = 'preview.pendingSeed';

/**
 * @typedef {import('../seeds/applySeed').Seed & { hasSampleStudent?: boolean }} PreviewSeed
 *   With `hasSampleStudent`, the sample student first replaces all stored data.
 */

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
 * @param {import('../../src/shared/services/createDeviceServices').Services} services
 * @returns {Promise<void>}
 */
export async function applyPendingSeed(services) {
  const seed = JSON.parse(sessionStorage.getItem(PENDING_SEED_KEY));
  if (!seed) {
    return;
  }
  sessionStorage.removeItem(PENDING_SEED_KEY);
  const runtime = await createRuntime(services);
  if (seed.hasSampleStudent) {
    await deleteAllData(runtime);
    await loadSampleStudent(runtime, Date.now());
  }
  await applySeed(runtime, seed);
}
