import { createRuntime } from '../../src/shared/createRuntime';
import { applySeed } from '../seeds/applySeed';

const PENDING_SEED_KEY = 'preview.pendingSeed';

/**
 * Applies, once and before the app opens the database, a seed left in `sessionStorage`.
 *
 * @param {import('../../src/shared/services/createDeviceServices').Services} services
 * @returns {Promise<void>}
 */
export async function applyPendingSeed(services) {
  const seed = JSON.parse(sessionStorage.getItem(PENDING_SEED_KEY));
  if (seed) {
    sessionStorage.removeItem(PENDING_SEED_KEY);
    await applySeed(await createRuntime(services), seed);
  }
}
