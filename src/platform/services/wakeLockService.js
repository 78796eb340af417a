import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/**
 * The screen does not lock by itself while any tag is held. On Android both methods reject if the
 * activity has been destroyed.
 *
 * @typedef {Record<'acquireLock' | 'releaseLock', (tag: string) => Promise<void>>} WakeLockService
 */

/** @returns {WakeLockService} */
export function createWakeLockService() {
  return { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake };
}
