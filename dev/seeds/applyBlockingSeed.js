import { createSelectionToken } from '../fakes/deviceActivity/fakeSelections';

/**
 * Grants Screen Time access and notifications, and blocks the first apps of the fake phone.
 *
 * @param {import('../../src/core/createRuntime').Runtime} runtime
 * @param {{ applicationCount: number, isEnabled?: boolean }} blockingSeed With 0 apps, access is
 *   granted and nothing is blocked.
 * @returns {Promise<void>}
 */
export async function applyBlockingSeed(
  { blocking, notifications },
  { applicationCount, isEnabled = true },
) {
  await notifications.requestPermission();
  await blocking.requestAuthorization();
  if (applicationCount > 0) {
    await blocking.saveSelection(createSelectionToken(applicationCount));
  }
  if (!isEnabled) {
    await blocking.setEnabled(false);
  }
}
