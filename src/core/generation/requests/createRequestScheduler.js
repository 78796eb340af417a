import { createEndpointQueue } from './createEndpointQueue';
import { createWaitTracker } from './createWaitTracker';
import { computeRetryDelayMs, getRetryRule } from './requestPolicy';
import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { waitForDelay, waitForEvent } from '../../../platform/api/cancellation';
import { subscribeToForeground } from '../../../platform/services/subscribeToForeground';
import { SECOND_MS } from '../../../platform/time/timeUnits';

/** iOS closes the sockets of a suspended app, and fires its overdue timers when it resumes. */
const SUSPENSION_ERROR_CODES = ['offline', 'timeout'];
/** A retry keeps its wait reason this long, so that one that fails again does not flicker. */
const WAIT_REASON_GRACE_MS = 5 * SECOND_MS;

/**
 * @typedef {object} RequestScheduler
 * @property {(
 *   methodName: keyof import('../../../platform/api/createApiClient').ApiClient,
 *   body: object,
 *   options: { signal: AbortSignal, ownerId: string },
 * ) => Promise<object>} sendRequest Waits and retries as `requestPolicy.js` says, and rejects only
 *   with a final error.
 * @property {import('./createWaitTracker').WaitTracker['waitReasonStore']} waitReasonStore
 */

/**
 * Creates the scheduler through which import jobs and oral grading send every request.
 *
 * @param {import('../../../platform/services/createDeviceServices').Services} services
 * @returns {RequestScheduler}
 */
export function createRequestScheduler(services) {
  const { apiClient, connectivityStore, createId, foregroundStore } = services;
  const { waitReasonStore, trackRequest } = createWaitTracker();
  // New at each launch. The server shares its slots by it.
  const clientId = createId();
  const endpointQueues = {};

  async function callApi(methodName, body, options) {
    if (options.signal.aborted) {
      throw new ApiRequestError('cancelled');
    }
    if (!connectivityStore.getState().isOnline) {
      throw new ApiRequestError('offline');
    }
    return apiClient[methodName](body, { ...options, clientId });
  }

  async function attemptRequest(methodName, request) {
    endpointQueues[methodName] ??= createEndpointQueue(methodName, callApi);
    let wasInBackground = !foregroundStore.getState().isForeground;
    let wasOffline = false;
    const unsubscribeFunctions = [
      foregroundStore.subscribe(({ isForeground }) => {
        wasInBackground ||= !isForeground;
      }),
      connectivityStore.subscribe(({ isOnline }) => {
        wasOffline ||= !isOnline;
      }),
    ];
    const graceTimeoutId = setTimeout(request.setRetryReason, WAIT_REASON_GRACE_MS, undefined);
    try {
      return { response: await endpointQueues[methodName](request) };
    } catch (error) {
      return {
        // A lost connection can leave its socket open until the timeout.
        error: wasOffline && error.code === 'timeout' ? new ApiRequestError('offline') : error,
        isSuspension: wasInBackground && SUSPENSION_ERROR_CODES.includes(error.code),
      };
    } finally {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(graceTimeoutId);
    }
  }

  async function waitForForeground(signal) {
    if (!foregroundStore.getState().isForeground) {
      await waitForEvent((listener) => subscribeToForeground(foregroundStore, listener), signal);
    }
  }

  function waitForReconnection(maxDelayMs, signal) {
    return waitForEvent((listener) => {
      const timeoutId = setTimeout(listener, maxDelayMs);
      const unsubscribeFunctions = [
        () => clearTimeout(timeoutId),
        connectivityStore.subscribe(({ isOnline }) => isOnline && listener()),
        subscribeToForeground(foregroundStore, listener),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }, signal);
  }

  async function sendWithRetries(methodName, request) {
    const retryCounts = new Map();
    while (true) {
      const { response, error, isSuspension } = await attemptRequest(methodName, request);
      if (!error) {
        return response;
      }
      if (isSuspension) {
        await waitForForeground(request.signal);
        continue;
      }
      const rule = getRetryRule(methodName, error.code);
      const retryCount = retryCounts.get(rule) ?? 0;
      if (!rule || retryCount === rule.maxRetryCount) {
        throw error;
      }
      retryCounts.set(rule, retryCount + 1);
      request.setRetryReason(rule.waitReason);
      const waitBeforeRetry = error.code === 'offline' ? waitForReconnection : waitForDelay;
      const delayMs = computeRetryDelayMs(rule, retryCount, error.retryAfterMs);
      await waitBeforeRetry(delayMs, request.signal);
    }
  }

  function sendRequest(methodName, body, { signal, ownerId }) {
    const { setWaitState, stopTracking } = trackRequest(methodName, ownerId);
    return sendWithRetries(methodName, {
      body,
      signal,
      setIsInLine: (isInLine) => setWaitState({ isInLine }),
      setRetryReason: (retryReason) => setWaitState({ retryReason }),
    }).finally(stopTracking);
  }

  return { sendRequest, waitReasonStore };
}
