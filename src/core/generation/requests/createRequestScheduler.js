import pLimit from 'p-limit';

import { resendAfterBackground } from './resendAfterBackground';
import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { rejectOnAbort, waitForDelay } from '../../../platform/api/cancellation';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time/timeUnits';

export const MAX_REQUESTS_IN_FLIGHT = 4;

const THROTTLING_CODES = ['rate_limited', 'server_busy'];
const DEFAULT_RETRY_AFTER_MS = 5 * SECOND_MS;
const MAX_WAIT_WITHOUT_PROGRESS_MS = 5 * MINUTE_MS;

/**
 * Creates the function through which all jobs send their requests, four at a time. It waits out a
 * 429 in its slot, until no request has succeeded for five minutes of waiting.
 *
 * @param {import('../../createRuntime').Dependencies} dependencies
 * @returns {(methodName: string, request: object, signal: AbortSignal) => Promise<object>}
 */
export function createRequestScheduler({ apiClient, connectivityStore, foregroundStore }) {
  const runInSlot = pLimit(MAX_REQUESTS_IN_FLIGHT);
  let successCount = 0;

  async function sendOnce(methodName, request, signal) {
    if (signal.aborted) {
      throw new ApiRequestError('cancelled');
    }
    if (!connectivityStore.getState().isOnline) {
      throw new ApiRequestError('offline');
    }
    const response = await apiClient[methodName](request, { signal });
    successCount++;
    return response;
  }

  async function sendUntilAccepted(sendRequest, signal) {
    // Delays are summed instead of reading the clock, so that time in the background is not counted.
    let remainingWaitMs = MAX_WAIT_WITHOUT_PROGRESS_MS;
    let observedSuccessCount = successCount;
    while (true) {
      try {
        return await resendAfterBackground(sendRequest, foregroundStore, signal);
      } catch (error) {
        if (successCount > observedSuccessCount) {
          observedSuccessCount = successCount;
          remainingWaitMs = MAX_WAIT_WITHOUT_PROGRESS_MS;
        }
        if (!THROTTLING_CODES.includes(error.code) || remainingWaitMs === 0) {
          throw error;
        }
        const delayMs = Math.min(error.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS, remainingWaitMs);
        remainingWaitMs -= delayMs;
        await waitForDelay(delayMs, signal);
      }
    }
  }

  return function scheduleRequest(methodName, request, signal) {
    const sendRequest = () => sendOnce(methodName, request, signal);
    // An aborted job must not wait for a slot that another course holds.
    return rejectOnAbort(runInSlot(sendUntilAccepted, sendRequest, signal), signal);
  };
}
