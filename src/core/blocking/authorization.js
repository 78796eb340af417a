/** @typedef {import('./createBlockingController').BlockingContext} BlockingContext */

/**
 * Probes for Screen Time access, and invalidates the selection if there is none: a revocation
 * invalidates every token that the picker has issued. The shield stays until the apps are chosen
 * again, so that a probe that fails for another reason opens no app.
 *
 * @param {BlockingContext} context
 * @returns {Promise<boolean>} Whether iOS accepts monitors.
 */
export async function verifyAuthorization(context) {
  const { configStore, screenTime } = context;
  const { isSelectionInvalid, selectionToken } = configStore.getState();
  const hasValidSelection = selectionToken !== null && !isSelectionInvalid;
  if (hasValidSelection) {
    await screenTime.waitForAuthorizationStatus();
  }
  const isAuthorized = await screenTime.probeAuthorization();
  if (hasValidSelection && !isAuthorized) {
    await configStore.saveState({ isSelectionInvalid: true });
  }
  return isAuthorized;
}

/**
 * Shows Apple's dialog.
 *
 * @param {BlockingContext} context
 * @returns {Promise<void>}
 */
export async function requestScreenTimeAccess(context) {
  const { configStore, screenTime } = context;
  // Once access is granted again, a revocation can no longer be detected.
  await verifyAuthorization(context);
  const isGranted = await screenTime.requestAuthorization();
  await configStore.saveState({ hasRequestedAuthorization: true });
  if (isGranted) {
    await screenTime.waitForAuthorizationStatus();
  }
}
