/** @returns {import('../../src/platform/services/wakeLockService').WakeLockService & { heldTags: Set<string> }} */
export function createFakeWakeLockService() {
  const heldTags = new Set();
  return {
    heldTags,
    async acquireLock(tag) {
      heldTags.add(tag);
    },
    async releaseLock(tag) {
      heldTags.delete(tag);
    },
  };
}
