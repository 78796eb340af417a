import { rejectOnAbort } from '../../../platform/api/cancellation';
import { subscribeToForeground } from '../../../platform/services/subscribeToForeground';

/** iOS closes the sockets of a suspended app, and fires its overdue timers when it resumes. */
const SUSPENSION_ERROR_CODES = ['offline', 'timeout'];

function waitForForeground(foregroundStore, signal) {
  let unsubscribe;
  const nextForeground = new Promise((resolve) => {
    unsubscribe = subscribeToForeground(foregroundStore, resolve);
  });
  return rejectOnAbort(nextForeground, signal).finally(unsubscribe);
}

/**
 * Calls `sendRequest`. If it gets no response and the app left the foreground meanwhile, it is
 * called again in the foreground, so that the caller does not count a suspension as a failure.
 *
 * @template Response
 * @param {() => Promise<Response>} sendRequest
 * @param {import('zustand').StoreApi<{ isForeground: boolean }>} foregroundStore
 * @param {AbortSignal} signal
 * @returns {Promise<Response>}
 */
export async function resendAfterBackground(sendRequest, foregroundStore, signal) {
  let wasInBackground = !foregroundStore.getState().isForeground;
  const unsubscribe = foregroundStore.subscribe(({ isForeground }) => {
    wasInBackground ||= !isForeground;
  });
  try {
    return await sendRequest();
  } catch (error) {
    if (!wasInBackground || !SUSPENSION_ERROR_CODES.includes(error.code)) {
      throw error;
    }
  } finally {
    unsubscribe();
  }
  if (!foregroundStore.getState().isForeground) {
    await waitForForeground(foregroundStore, signal);
  }
  return resendAfterBackground(sendRequest, foregroundStore, signal);
}
