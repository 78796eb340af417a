import { ApiRequestError } from './ApiRequestError';

/**
 * Settles as `promise` does, or rejects with `cancelled` as soon as `signal` aborts.
 *
 * @template Result
 * @param {Promise<Result>} promise
 * @param {AbortSignal} signal
 * @returns {Promise<Result>}
 */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new ApiRequestError('cancelled'));
    if (signal.aborted) {
      rejectAsCancelled();
    }
    signal.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}

/**
 * @param {(listener: () => void) => () => void} subscribe Returns the function that unsubscribes.
 * @param {AbortSignal} signal Ends the wait with a `cancelled` rejection.
 * @returns {Promise<void>} Resolves at the first call of `listener`.
 */
export function waitForEvent(subscribe, signal) {
  let unsubscribe;
  const event = new Promise((resolve) => {
    unsubscribe = subscribe(resolve);
  });
  return rejectOnAbort(event, signal).finally(unsubscribe);
}

/**
 * @param {number} delayMs
 * @param {AbortSignal} signal Ends the wait with a `cancelled` rejection.
 * @returns {Promise<void>}
 */
export function waitForDelay(delayMs, signal) {
  return waitForEvent((listener) => {
    const timeoutId = setTimeout(listener, delayMs);
    return () => clearTimeout(timeoutId);
  }, signal);
}
