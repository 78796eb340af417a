import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

/** The first that applies is reported. */
const WAIT_REASONS = ['offline', 'busy', 'in_line'];

/**
 * @typedef {'offline' | 'busy' | 'in_line'} WaitReason
 * @typedef {{ retryReason?: 'offline' | 'busy', isInLine?: boolean }} WaitState
 *
 * @typedef {object} WaitTracker
 * @property {import('zustand').StoreApi<Record<string, WaitReason>>} waitReasonStore By owner.
 * @property {(methodName: string, ownerId: string) =>
 *   { setWaitState: (changes: WaitState) => void, stopTracking: () => void }} trackRequest
 */

/**
 * Derives why each owner of a pending request waits. Requests to one endpoint wait behind one
 * another, so they share their reasons.
 *
 * @returns {WaitTracker}
 */
export function createWaitTracker() {
  const waitReasonStore = createStore(() => ({}));
  const requests = new Set();

  function findWaitReason(methodNames) {
    const reasons = [...requests]
      .filter(({ methodName }) => methodNames.has(methodName))
      .map(({ retryReason, isInLine }) => retryReason ?? (isInLine ? 'in_line' : null));
    return WAIT_REASONS.find((reason) => reasons.includes(reason));
  }

  function publishReasons() {
    const methodNamesByOwner = new Map();
    for (const { ownerId, methodName } of requests) {
      methodNamesByOwner.set(ownerId, new Set(methodNamesByOwner.get(ownerId)).add(methodName));
    }
    const reasonsByOwner = Object.fromEntries(
      [...methodNamesByOwner]
        .map(([ownerId, methodNames]) => [ownerId, findWaitReason(methodNames)])
        .filter(([, reason]) => reason),
    );
    if (!isEqual(reasonsByOwner, waitReasonStore.getState())) {
      waitReasonStore.setState(reasonsByOwner, true);
    }
  }

  function trackRequest(methodName, ownerId) {
    const request = { methodName, ownerId };
    requests.add(request);
    publishReasons();
    return {
      setWaitState(changes) {
        Object.assign(request, changes);
        publishReasons();
      },
      stopTracking() {
        requests.delete(request);
        publishReasons();
      },
    };
  }

  return { waitReasonStore, trackRequest };
}
